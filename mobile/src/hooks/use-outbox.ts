import { useStore } from "zustand";

import type { Outbox } from "@/services/messaging/outbox";
import type { Draft, QueuedMessage } from "@/services/messaging/outbox-storage";

import { useServices } from "./use-services";

export function useOutbox(): Outbox {
  return useServices().messaging.outbox;
}

export function useDraft(): Draft {
  return useStore(useOutbox().store, (state) => state.draft);
}

/** The queued and the failed messages, oldest first. */
export function useUnsentMessages(): QueuedMessage[] {
  return useStore(useOutbox().store, (state) => state.messages);
}
