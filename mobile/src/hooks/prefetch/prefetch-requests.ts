import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

export async function prefetchRequests(_services: Services, _me: Me): Promise<void> {}
