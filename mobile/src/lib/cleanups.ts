/** Returns one function that runs each of `cleanups`, in order. */
export function combineCleanups(cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach((runCleanup) => runCleanup());
}
