import type { Services } from "@/services/services";

import { createDeletionRequestQueryOptions } from "../use-deletion-request";
import { createNotificationsQueryOptions } from "../use-notifications";
import { createNotifyPrefsQueryOptions } from "../use-notify-prefs";

export async function prefetchAccount({ api, queryClient }: Services): Promise<void> {
  await Promise.all([
    queryClient.prefetchInfiniteQuery(createNotificationsQueryOptions(api)),
    queryClient.prefetchQuery(createNotifyPrefsQueryOptions(api)),
    queryClient.prefetchQuery(createDeletionRequestQueryOptions(api)),
  ]);
}
