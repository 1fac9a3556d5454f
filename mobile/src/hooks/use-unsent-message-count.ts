import { useUnsentMessages } from "./use-outbox";

/** Counts the queued and the failed messages, which a sign-out would erase. */
export function useUnsentMessageCount(): number {
  return useUnsentMessages().length;
}
