import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";

import { readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import { isRouteAvailable } from "@/services/features";
import type { Center, Feature, Me } from "@/types/api";

import { useServices } from "./use-services";

/** Provided by the signed-in layout, which renders no screen until `/me` has data. */
export const MeContext = createContext<Me | null>(null);

export function useMeQuery(): UseQueryResult<Me> {
  const { api, stores } = useServices();
  return useQuery({
    queryKey: [queryRoots.me],
    queryFn: async () => {
      const me = await readData(api.GET("/me"));
      // Keeps the branding of the Sign-in screen current.
      stores.center.setState({ center: me.center });
      return me;
    },
  });
}

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) {
    throw new Error("useMe requires a MeContext provider, which only signed-in routes have.");
  }
  return me;
}

export function useCenter(): Center {
  return useMe().center;
}

export function useFeature(feature: Feature): boolean {
  return useCenter().features.includes(feature);
}

/** For hiding a link whose target the feature guard would refuse. */
export function useRouteAvailable(routeName: string): boolean {
  return isRouteAvailable(routeName, useCenter().features);
}
