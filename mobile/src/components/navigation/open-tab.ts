import { router } from "expo-router";

import type { TabName } from "@/services/features";

/** Works from any signed-in screen. From a detail screen, `navigate` would push a second Home. */
export function openTab(path: `/${TabName}`): void {
  if (router.canDismiss()) {
    router.dismissTo(path);
  } else {
    router.navigate(path);
  }
}
