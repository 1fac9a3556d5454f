import type { CoreServices } from "../core-services";

export type MessagingServices = Record<string, never>;

export function createMessagingServices(_core: CoreServices): MessagingServices {
  return {};
}
