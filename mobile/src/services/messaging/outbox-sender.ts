import { combineCleanups } from "@/lib/cleanups";

import { ApiError, hasErrorCode } from "../api/api-error";
import { getErrorMessage } from "../api/error-message";
import type { CoreServices } from "../core-services";
import { getBackoffDelay, MAX_BACKOFF_MS } from "../socket/backoff";
import type { SocketClient } from "../socket/socket-client";
import type { Outbox } from "./outbox";
import type { QueuedMessage } from "./outbox-storage";
import { sendMessage } from "./send-message";
import { uploadPhoto } from "./upload-photo";

const MAX_ATTEMPT_COUNT = 3;

/** Sends the queued messages one at a time, oldest first, until the returned function is called. */
export function startOutboxSender(
  core: CoreServices,
  socket: SocketClient,
  outbox: Outbox,
): () => void {
  const failureCounts = new Map<string, number>();
  const attachmentUrls = new Map<string, string>();
  // Aborted with its connection, so that a stalled upload cannot delay the next connection.
  let activeFlush: AbortController | null = null;

  function findNextMessage(): QueuedMessage | undefined {
    return outbox.store.getState().messages.find(({ localState }) => localState === "queued");
  }

  async function flushOutbox(): Promise<void> {
    if (activeFlush || socket.store.getState().status !== "connected") {
      return;
    }
    activeFlush = new AbortController();
    const { signal } = activeFlush;
    for (let message = findNextMessage(); message; message = findNextMessage()) {
      try {
        await deliverMessage(message, signal);
      } catch (error) {
        await handleFailure(message.clientId, error);
      }
      if (signal.aborted) {
        return;
      }
    }
    activeFlush = null;
  }

  function abortFlush(): void {
    activeFlush?.abort();
    activeFlush = null;
  }

  async function deliverMessage(message: QueuedMessage, signal: AbortSignal): Promise<void> {
    const { clientId, text } = message;
    const [preparation] = await Promise.allSettled([prepareMessage(message)]);
    if (signal.aborted) {
      return;
    }
    if (preparation.status === "rejected") {
      throw preparation.reason;
    }
    const attachmentUrl = attachmentUrls.get(clientId);
    const result = await sendMessage(socket, {
      type: "message.send",
      clientId,
      text,
      attachmentUrl,
    });
    if (result === "stored") {
      outbox.removeMessage(clientId);
    }
  }

  async function prepareMessage({ clientId, photo }: QueuedMessage): Promise<void> {
    await outbox.waitForWrite();
    if (photo && !attachmentUrls.has(clientId)) {
      attachmentUrls.set(clientId, await uploadPhoto(core, photo.fileKey));
    }
  }

  async function handleFailure(clientId: string, error: unknown): Promise<void> {
    // A long queue reaches the frame rate limit, which must use no attempt.
    if (isFrameThrottled(error)) {
      return waitForDelay(MAX_BACKOFF_MS);
    }
    // The server has deleted an upload that stayed unused, so the next attempt repeats it.
    if (hasErrorCode(error, "not_found")) {
      attachmentUrls.delete(clientId);
    }
    const failureCount = (failureCounts.get(clientId) ?? 0) + 1;
    const isPhotoRefused = hasErrorCode(error, "too_large", "unsupported_media");
    const isRefused = isPhotoRefused || hasErrorCode(error, "invalid", "feature_disabled");
    if (!isRefused && failureCount < MAX_ATTEMPT_COUNT) {
      failureCounts.set(clientId, failureCount);
      return waitForDelay(getBackoffDelay(failureCount));
    }
    failureCounts.delete(clientId);
    outbox.markFailed(clientId, isPhotoRefused ? getErrorMessage(error).title : null);
  }

  return combineCleanups([
    abortFlush,
    outbox.store.subscribe(() => void flushOutbox()),
    socket.store.subscribe(() => {
      abortFlush();
      void flushOutbox();
    }),
    // A request fails before the system reports the lost network, and that must use no attempt.
    core.gateways.network.subscribe(() => failureCounts.clear()),
  ]);
}

function isFrameThrottled(error: unknown): boolean {
  return error instanceof ApiError && error.code === "throttled" && error.status === 0;
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
