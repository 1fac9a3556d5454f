import { usePathname } from "expo-router";
import { useEffect } from "react";

import { prefetchCurrentData } from "@/hooks/prefetch/prefetch-current";
import { prefetchHistory } from "@/hooks/prefetch/prefetch-history";
import { prefetchSlots } from "@/hooks/prefetch/prefetch-slots";
import { useOptionalActiveStudent } from "@/hooks/use-active-student";
import { useFeature, useMe } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";
import { isScreenQuery } from "@/services/cache/screen-queries";

/**
 * Mounted while an account is signed in. `meUpdatedAt` is the time of the last `/me` response, so
 * the prefetch repeats whenever the network or the app returns.
 */
export function QueryEffects({ meUpdatedAt }: { meUpdatedAt: number }): null {
  const services = useServices();
  const me = useMe();
  const student = useOptionalActiveStudent();
  const canBook = useFeature("booking");
  const pathname = usePathname();

  useEffect(() => {
    void prefetchCurrentData(services, me).then(() => prefetchHistory(services, me));
  }, [services, me, meUpdatedAt]);

  useEffect(() => {
    if (student && canBook) void prefetchSlots(services, student);
  }, [services, student, canBook, meUpdatedAt]);

  // A tab stays mounted, so returning to it would otherwise never refetch its data.
  useEffect(() => {
    void services.queryClient.refetchQueries(
      { stale: true, predicate: (query) => isScreenQuery(query, pathname) },
      { cancelRefetch: false },
    );
  }, [services, pathname]);

  return null;
}
