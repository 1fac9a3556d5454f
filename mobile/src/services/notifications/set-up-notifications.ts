import type { CoreServices } from "../core-services";

/** Runs while the entry point loads, also on a background launch that mounts no component. */
export function setUpNotifications({ gateways, session }: CoreServices): void {
  gateways.backgroundTask.defineTask(() => session.restoreSession());
}
