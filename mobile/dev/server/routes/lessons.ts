import type { Route } from "../route";

export const lessonsRoutes: Route[] = [];
