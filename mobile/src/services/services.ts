import { type CoreServices, createCoreServices } from "./core-services";
import type { Gateways } from "./gateways/gateways";
import { createMessagingServices, type MessagingServices } from "./messaging/messaging-services";
import { setUpNotifications } from "./notifications/set-up-notifications";

export interface Services extends CoreServices {
  messaging: MessagingServices;
}

/** One call per app launch. */
export function createServices(gateways: Gateways): Services {
  const core = createCoreServices(gateways);
  setUpNotifications(core);
  return { ...core, messaging: createMessagingServices(core) };
}
