import { type CoreServices, createCoreServices } from "./core-services";
import type { Gateways } from "./gateways/gateways";
import { createMessagingServices, type MessagingServices } from "./messaging/messaging-services";
import {
  createNotificationServices,
  type NotificationServices,
} from "./notifications/notification-services";

export interface Services extends CoreServices {
  messaging: MessagingServices;
  notifications: NotificationServices;
}

/** One call per app launch. */
export function createServices(gateways: Gateways): Services {
  const core = createCoreServices(gateways);
  return {
    ...core,
    messaging: createMessagingServices(core),
    notifications: createNotificationServices(core),
  };
}
