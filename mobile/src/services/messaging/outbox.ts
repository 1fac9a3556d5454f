import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import type { CoreServices } from "../core-services";
import type { Photo } from "../gateways/photos-gateway";
import {
  deleteOutbox,
  EMPTY_OUTBOX,
  type OutboxState,
  type QueuedMessage,
  readOutbox,
  type StoredPhoto,
  writeOutbox,
} from "./outbox-storage";

/**
 * The draft and the unsent messages of the signed-in account. A change shows in `store` at once;
 * if its write fails, the next write stores it.
 */
export interface Outbox {
  store: StoreApi<OutboxState>;
  openOutbox(accountId: string): Promise<void>;
  /** Resolves, once the changes so far have been written, to whether the write succeeded. */
  waitForWrite(): Promise<boolean>;
  setDraftText(text: string): void;
  /** Rejects if `photo` cannot be copied out of temporary storage. */
  setDraftPhoto(photo: Photo | null): Promise<void>;
  enqueueDraft(): void;
  markFailed(clientId: string, failureReason: string | null): void;
  retryMessage(clientId: string): void;
  removeMessage(clientId: string): void;
}

export function createOutbox({ gateways: { files }, session }: CoreServices): Outbox {
  const store = createStore<OutboxState>(() => EMPTY_OUTBOX);
  let openAccountId: string | null = null;
  let isLoaded = false;
  let lastWrite = Promise.resolve(true);

  session.onErase((accountId) => {
    openAccountId = null;
    store.setState(EMPTY_OUTBOX);
    return deleteOutbox(accountId);
  });

  async function openOutbox(accountId: string): Promise<void> {
    if (accountId === openAccountId) {
      return;
    }
    openAccountId = accountId;
    isLoaded = false;
    store.setState(EMPTY_OUTBOX);
    const stored = await readOutbox(accountId);
    // The account can sign out during the read.
    if (accountId === openAccountId) {
      restoreState(stored);
    }
  }

  function restoreState(stored: OutboxState): void {
    isLoaded = true;
    const current = store.getState();
    if (current.draft === EMPTY_OUTBOX.draft && current.messages.length === 0) {
      store.setState(stored);
    } else {
      // The user typed before the read finished.
      saveState({ messages: [...stored.messages, ...current.messages] });
    }
  }

  function saveState(change: Partial<OutboxState>): void {
    const state = { ...store.getState(), ...change };
    // The write starts first, because the sender reacts to the store and then waits for it.
    lastWrite = writeState(state);
    store.setState(state);
  }

  async function writeState(state: OutboxState): Promise<boolean> {
    // A write before the read would replace the stored queue.
    if (openAccountId === null || !isLoaded) {
      return false;
    }
    const [result] = await Promise.allSettled([writeOutbox(openAccountId, state)]);
    return result.status === "fulfilled";
  }

  /** Deletes the file once no stored message refers to it. Sign-out deletes any that remain. */
  async function releasePhoto(photo: StoredPhoto | null): Promise<void> {
    if (photo && (await lastWrite)) {
      await files.deleteFile(photo.fileKey).catch(() => undefined);
    }
  }

  async function setDraftPhoto(photo: Photo | null): Promise<void> {
    // The session can end while the picker is open.
    if (openAccountId === null) {
      return;
    }
    const storedPhoto = photo && {
      fileKey: await files.storeFile(photo.uri),
      width: photo.width,
      height: photo.height,
    };
    const { draft } = store.getState();
    saveState({ draft: { ...draft, photo: storedPhoto } });
    await releasePhoto(draft.photo);
  }

  function enqueueDraft(): void {
    const { draft, messages } = store.getState();
    const message: QueuedMessage = {
      clientId: randomUUID(),
      text: draft.text.trim(),
      photo: draft.photo,
      localState: "queued",
      failureReason: null,
    };
    // The second tap of a double tap finds the draft empty.
    if (message.text || message.photo) {
      saveState({ draft: EMPTY_OUTBOX.draft, messages: [...messages, message] });
    }
  }

  function updateMessage(clientId: string, change: Partial<QueuedMessage>): void {
    const messages = store
      .getState()
      .messages.map((other) => (other.clientId === clientId ? { ...other, ...change } : other));
    saveState({ messages });
  }

  function removeMessage(clientId: string): void {
    const { messages } = store.getState();
    const message = messages.find((other) => other.clientId === clientId);
    if (message) {
      saveState({ messages: messages.filter((other) => other !== message) });
      void releasePhoto(message.photo);
    }
  }

  return {
    store,
    openOutbox,
    waitForWrite: () => lastWrite,
    setDraftText: (text) => saveState({ draft: { ...store.getState().draft, text } }),
    setDraftPhoto,
    enqueueDraft,
    markFailed: (clientId, failureReason) =>
      updateMessage(clientId, { localState: "failed", failureReason }),
    retryMessage: (clientId) =>
      updateMessage(clientId, { localState: "queued", failureReason: null }),
    removeMessage,
  };
}
