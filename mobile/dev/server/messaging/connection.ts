import type { SocketConnection, SocketListeners } from "@/services/gateways/server-gateway";
import { closeCodes, type ServerEvent } from "@/services/socket/socket-events";

import { authenticateToken } from "../authentication";
import { HttpError } from "../http";
import type { ServerState } from "../state/server-state";
import { answerEvent, isChatEnabled } from "./frames";

export interface ServerConnection extends SocketConnection {
  acceptConnection(): void;
  forwardEvent(accountId: string, event: ServerEvent): void;
  /** Returns the account's id, or closes the socket and returns null. */
  checkAccess(): string | null;
  closeWithCode(code: number): void;
}

/** Registers a socket in `connections` until it closes. Its listeners are called asynchronously. */
export function createServerConnection(
  state: ServerState,
  connections: Set<ServerConnection>,
  accessToken: string,
  listeners: SocketListeners,
): ServerConnection {
  let access: { accountId: string; hasChat: boolean } | null = null;

  function deliverIfOpen(deliver: () => void): void {
    void Promise.resolve().then(() => connections.has(connection) && deliver());
  }

  function sendEvent(event: ServerEvent): void {
    const frame = JSON.stringify(event);
    deliverIfOpen(() => listeners.onMessage(frame));
  }

  function closeWithCode(code: number): void {
    access = null;
    deliverIfOpen(() => {
      connection.close();
      listeners.onClose(code);
    });
  }

  function checkAccess(): string | null {
    const hadChat = access?.hasChat;
    try {
      const { id } = authenticateToken(state, accessToken);
      access = { accountId: id, hasChat: isChatEnabled(state, id) };
      if (hadChat && !access.hasChat) {
        closeWithCode(closeCodes.chatDisabled);
      }
    } catch (error) {
      const isInactive = error instanceof HttpError && error.code === "inactive";
      closeWithCode(isInactive ? closeCodes.inactive : closeCodes.notAuthenticated);
    }
    return access?.accountId ?? null;
  }

  const connection: ServerConnection = {
    checkAccess,
    closeWithCode,
    close: () => void connections.delete(connection),
    acceptConnection() {
      deliverIfOpen(() => listeners.onOpen());
      checkAccess();
    },
    send(frame) {
      const accountId = access && connections.has(connection) && checkAccess();
      if (accountId) {
        sendEvent(answerEvent(state, accountId, JSON.parse(frame)));
      }
    },
    forwardEvent(accountId, event) {
      if (
        accountId === access?.accountId &&
        (access.hasChat || !event.type.startsWith("message."))
      ) {
        sendEvent(event);
      }
    },
  };
  connections.add(connection);
  return connection;
}
