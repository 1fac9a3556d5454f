import { useEffect } from "react";

import type { Me } from "@/types/api";

import { useServices } from "../use-services";
import { prefetchAccount } from "./prefetch-account";
import { prefetchBilling } from "./prefetch-billing";
import { prefetchLessons } from "./prefetch-lessons";
import { prefetchRequests } from "./prefetch-requests";

/**
 * Caches every linked student's data for use with no signal. `updatedAt` is the time of the
 * last `/me` response, so this repeats whenever the network or the app returns.
 */
export function useOfflinePrefetch(me: Me | undefined, updatedAt: number): void {
  const services = useServices();
  useEffect(() => {
    if (!me) {
      return;
    }
    for (const prefetch of [prefetchLessons, prefetchRequests, prefetchBilling, prefetchAccount]) {
      void prefetch(services, me);
    }
  }, [services, me, updatedAt]);
}
