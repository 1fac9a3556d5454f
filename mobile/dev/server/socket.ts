import type { ServerGateway } from "@/services/gateways/server-gateway";
import { closeCodes } from "@/services/socket/socket-events";
import type { AttachmentKind, Message } from "@/types/api";

import type { FakeNetwork } from "../gateways/fake-network";
import { createServerConnection, type ServerConnection } from "./messaging/connection";
import { addAttachment, addMessage, listMessages, markMessagesRead } from "./messaging/thread";
import { accountIds } from "./state/accounts";
import type { ServerState } from "./state/server-state";

/** The /chat socket, and what staff do to the guardian's thread in the back office. */
export interface SocketServer extends Pick<ServerGateway, "openSocket"> {
  sendStaffMessage(text: string, attachmentKind?: AttachmentKind): Message;
  markReadByStaff(): void;
  /** Makes every socket recheck its token, its account and the chat flag. */
  checkAccess(): void;
  closeSockets(code?: number): void;
}

export function createSocketServer(state: ServerState, network: FakeNetwork): SocketServer {
  const connections = new Set<ServerConnection>();
  const { guardian } = accountIds;

  function closeSockets(code: number = closeCodes.abnormal): void {
    connections.forEach((connection) => connection.closeWithCode(code));
  }

  network.subscribe((isOnline) => !isOnline && closeSockets());
  state.messaging.events.subscribe(({ accountId, event }) =>
    connections.forEach((connection) => connection.forwardEvent(accountId, event)),
  );

  return {
    closeSockets,
    checkAccess: () => connections.forEach((connection) => connection.checkAccess()),
    openSocket(url, listeners) {
      const accessToken = new URL(url).searchParams.get("token") ?? "";
      const connection = createServerConnection(state, connections, accessToken, listeners);
      if (network.isOnline()) {
        connection.acceptConnection();
      } else {
        connection.closeWithCode(closeCodes.abnormal);
      }
      return connection;
    },
    sendStaffMessage(text, attachmentKind) {
      const attachment = attachmentKind ? addAttachment(state, guardian, attachmentKind) : null;
      return addMessage(state, guardian, { fromStaff: true, text, attachment });
    },
    markReadByStaff() {
      const upToSequence = listMessages(state, guardian).length;
      markMessagesRead(state, guardian, { fromStaff: false, upToSequence });
    },
  };
}
