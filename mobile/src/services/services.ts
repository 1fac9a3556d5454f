import { type BookingServices, createBookingServices } from "./booking/booking-services";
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
  booking: BookingServices;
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
    booking: createBookingServices(core),
    messaging: createMessagingServices(core, socket),
    notifications: createNotificationServices(core),
  };
}
