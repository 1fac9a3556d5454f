import type { SocketListeners } from "@/services/gateways/server-gateway";
import { type ClientEvent, closeCodes, type ServerEvent } from "@/services/socket/socket-events";

import type { InMemoryServer } from "../../dev/server/in-memory-server";

type EventType = (ClientEvent | ServerEvent)["type"];

export type FakeSocket = ReturnType<typeof installFakeSocket>;

/** Sits between the app and the in-memory server's socket, to record, drop and replay events. */
export function installFakeSocket(server: InMemoryServer) {
  const sentEvents: ClientEvent[] = [];
  const connectTimes: number[] = [];
  let droppedTypes: EventType[] = [];
  let isRefusing = false;
  let currentListeners: SocketListeners | null = null;

  const isDropped = (frame: string) => droppedTypes.includes(JSON.parse(frame).type);

  server.openSocket = (url, listeners) => {
    connectTimes.push(Date.now());
    currentListeners = listeners;
    const connection = server.sockets.openSocket(url, {
      onOpen: () => (isRefusing ? listeners.onClose(closeCodes.abnormal) : listeners.onOpen()),
      onMessage: (frame) => !isDropped(frame) && listeners.onMessage(frame),
      onClose: (code) => listeners.onClose(code),
    });
    return {
      close: () => connection.close(),
      send(frame) {
        sentEvents.push(JSON.parse(frame));
        if (!isDropped(frame)) {
          connection.send(frame);
        }
      },
    };
  };

  return {
    /** When each connection was attempted. */
    connectTimes,
    /** The text of each `message.send` that left the app, dropped ones included. */
    getSentTexts: () => sentEvents.flatMap((event) => (event.type === "ping" ? [] : [event.text])),
    /** Loses these events, in either direction, from now on. With none, all arrive again. */
    dropEvents: (...types: EventType[]) => void (droppedTypes = types),
    setRefusing: (value: boolean) => void (isRefusing = value),
    replayEvent: (event: ServerEvent) => currentListeners?.onMessage(JSON.stringify(event)),
  };
}
