import { REQUEST_TIMEOUT_MS } from "../api/send-request";
import type { ServerGateway } from "../gateways/server-gateway";
import { type ClientEvent, closeCodes, parseServerEvent, type ServerEvent } from "./socket-events";

export const PING_INTERVAL_MS = 25_000;

export interface Connection {
  sendEvent(event: ClientEvent): void;
  /** No listener is called after this. */
  close(): void;
}

interface ConnectionListeners {
  /** The first event proves that the server accepted the token. Opening alone does not. */
  onEvent(event: ServerEvent): void;
  onClose(code: number): void;
}

/**
 * Opens one socket and pings it while it is idle. On a weak signal a socket can stay open for
 * minutes after it has stopped carrying data, so a missing reply counts as an abnormal close.
 */
export function openConnection(
  server: ServerGateway,
  accessToken: string,
  { onEvent, onClose }: ConnectionListeners,
): Connection {
  let pingTimer: ReturnType<typeof setTimeout> | undefined;
  let replyTimer: ReturnType<typeof setTimeout> | undefined;

  const url = `${server.baseUrl.replace(/^http/, "ws")}/chat?token=${encodeURIComponent(accessToken)}`;
  const socket = server.openSocket(url, {
    onOpen: sendPing,
    onMessage: handleFrame,
    onClose: handleClose,
  });
  startReplyTimer();

  function startReplyTimer(): void {
    replyTimer ??= setTimeout(() => handleClose(closeCodes.abnormal), REQUEST_TIMEOUT_MS);
  }

  function clearTimers(): void {
    clearTimeout(pingTimer);
    clearTimeout(replyTimer);
    replyTimer = undefined;
  }

  function sendEvent(event: ClientEvent): void {
    startReplyTimer();
    socket.send(JSON.stringify(event));
  }

  function sendPing(): void {
    sendEvent({ type: "ping" });
  }

  function handleFrame(frame: string): void {
    const event = parseServerEvent(frame);
    if (event) {
      clearTimers();
      pingTimer = setTimeout(sendPing, PING_INTERVAL_MS);
      onEvent(event);
    }
  }

  function handleClose(code: number): void {
    close();
    onClose(code);
  }

  function close(): void {
    clearTimers();
    socket.close();
  }

  return { sendEvent, close };
}
