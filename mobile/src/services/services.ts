import { type CoreServices, createCoreServices } from "./core-services";
import type { Gateways } from "./gateways/gateways";
import { createMessagingServices, type MessagingServices } from "./messaging/messaging-services";
import {
  createNotificationServices,
  type NotificationServices,
} from "./notifications/notification-services";
import { createSocketClient, type SocketClient } from "./socket/socket-client";

export interface Services extends CoreServices {
  socket: SocketClient;
  messaging: MessagingServices;
  notifications: NotificationServices;
}

/** One call per app launch. */
export function createServices(gateways: Gateways): Services {
  const core = createCoreServices(gateways);
  const socket = createSocketClient(core);
  return {
    ...core,
    socket,
    messaging: createMessagingServices(core, socket),
    notifications: createNotificationServices(core),
  };
}
