import { combineCleanups } from "@/lib/cleanups";

import type { CoreServices } from "../core-services";
import type { SocketClient } from "../socket/socket-client";
import { createOutbox, type Outbox } from "./outbox";
import { startOutboxSender } from "./outbox-sender";
import { startThreadSync } from "./thread-sync";

export interface MessagingServices {
  outbox: Outbox;
  /** Runs the socket and the queue for `accountId`, until the returned function is called. */
  startMessaging(accountId: string): () => void;
}

export function createMessagingServices(
  core: CoreServices,
  socket: SocketClient,
): MessagingServices {
  const outbox = createOutbox(core);

  function startMessaging(accountId: string): () => void {
    void outbox.openOutbox(accountId);
    return combineCleanups([
      startThreadSync(core.queryClient, socket, outbox),
      startOutboxSender(core, socket, outbox),
      socket.maintainConnection(),
    ]);
  }

  return { outbox, startMessaging };
}
