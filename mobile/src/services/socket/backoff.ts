const FIRST_BACKOFF_MS = 1000;
export const MAX_BACKOFF_MS = 10_000;

/** Doubles with each failure. The jitter spreads the phones' retries after a server restart. */
export function getBackoffDelay(failureCount: number): number {
  const maxDelay = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return maxDelay * (1 - Math.random() / 4);
}
