import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

export async function prefetchBilling(_services: Services, _me: Me): Promise<void> {}
