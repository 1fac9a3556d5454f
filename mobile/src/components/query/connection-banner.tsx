import type { ReactElement } from "react";

import { OfflineBanner } from "@/components/ui/offline-banner";
import { useOfflineUpdatedAt } from "@/hooks/use-connection";
import { useCenter } from "@/hooks/use-me";
import { useToday } from "@/hooks/use-today";
import { toOffsetDateTime } from "@/lib/datetime";
import { formatTimestamp } from "@/lib/format-datetime";

/** "Offline, updated hh:mm" in the center's zone, while screens fall back to the cache. */
export function ConnectionBanner(): ReactElement | null {
  const { utcOffsetMinutes } = useCenter();
  const today = useToday();
  const updatedAt = useOfflineUpdatedAt();
  if (updatedAt === null) {
    return null;
  }
  const datetime = toOffsetDateTime(updatedAt, utcOffsetMinutes);
  return <OfflineBanner updatedAt={formatTimestamp(datetime, today)} />;
}
