import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { Center } from "@/types/api";

import { useServices } from "./use-services";

export function useCenters(): UseQueryResult<Center[]> {
  const { publicApi } = useServices();
  return useQuery({
    queryKey: [queryRoots.centers],
    queryFn: () => readData(publicApi.GET("/centers")),
  });
}

/** The center saved by the picker. Signed-in screens use `useCenter`. */
export function useSelectedCenter(): Center | null {
  return useStore(useServices().stores.center, (state) => state.center);
}
