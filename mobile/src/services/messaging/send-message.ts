import { combineCleanups } from "@/lib/cleanups";
import type { MessageSendEvent } from "@/types/api";

import { ApiError } from "../api/api-error";
import { REQUEST_TIMEOUT_MS } from "../api/send-request";
import type { SocketClient } from "../socket/socket-client";

/**
 * Resolves to `stored` once the server has the message, or to `interrupted` after an expected
 * close. Rejects with an `ApiError` after a refusal, a timeout or a connection failure.
 */
export async function sendMessage(
  socket: SocketClient,
  event: MessageSendEvent,
): Promise<"stored" | "interrupted"> {
  let stopWaiting: (() => void) | undefined;
  try {
    return await new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new ApiError("timeout", `No message.ack within ${REQUEST_TIMEOUT_MS} ms.`)),
        REQUEST_TIMEOUT_MS,
      );
      const confirmMessage = (clientId: string | null): void => {
        if (clientId === event.clientId) {
          resolve("stored");
        }
      };
      stopWaiting = combineCleanups([
        () => clearTimeout(timer),
        socket.subscribe("message.ack", ({ clientId }) => confirmMessage(clientId)),
        socket.subscribe("message.new", ({ message }) => confirmMessage(message.clientId)),
        socket.subscribe("error", ({ clientId, code, detail }) => {
          if (clientId === event.clientId) {
            reject(new ApiError(code, detail));
          }
        }),
        socket.store.subscribe(({ status }) =>
          status === "failed"
            ? reject(new ApiError("network_error", "The socket closed before the message.ack."))
            : resolve("interrupted"),
        ),
      ]);
      socket.sendEvent(event);
    });
  } finally {
    stopWaiting?.();
  }
}
