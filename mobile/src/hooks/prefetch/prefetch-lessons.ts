import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

export async function prefetchLessons(_services: Services, _me: Me): Promise<void> {}
