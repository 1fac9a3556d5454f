import type { Route } from "../route";

export const messagingRoutes: Route[] = [];
