import { z } from "zod";

import type {
  MessageAckEvent,
  MessageNewEvent,
  MessageReadEvent,
  MessageSendEvent,
  NotificationNewEvent,
  PingEvent,
  PongEvent,
  SocketErrorEvent,
} from "@/types/api";

import { parseJson } from "../parse-json";

export type ClientEvent = MessageSendEvent | PingEvent;

export type ServerEvent =
  | MessageAckEvent
  | MessageNewEvent
  | MessageReadEvent
  | NotificationNewEvent
  | PongEvent
  | SocketErrorEvent;

export type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

export const closeCodes = {
  abnormal: 1006,
  notAuthenticated: 4401,
  inactive: 4403,
  chatDisabled: 4409,
} as const;

const envelopeSchema = z.object({ type: z.string() });
const serverEventSchema = z.custom<ServerEvent>((value) => envelopeSchema.safeParse(value).success);

export function parseServerEvent(frame: string): ServerEvent | null {
  return parseJson(frame, serverEventSchema);
}

export function hasEventType<Type extends ServerEvent["type"]>(
  event: ServerEvent,
  type: Type,
): event is EventOfType<Type> {
  return event.type === type;
}
