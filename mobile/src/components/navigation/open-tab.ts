import { router } from "expo-router";

import type { TabName } from "@/services/features";

/** Opens a tab from any signed-in screen. */
export function openTab(path: `/${TabName}`): void {
  // From a detail screen, navigate alone would push a second Home. On a tab, dismissTo is a no-op.
  router.dismissTo(path);
  router.navigate(path);
}
