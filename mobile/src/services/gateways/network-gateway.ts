export interface NetworkGateway {
  /**
   * Calls `listener` with the current state as soon as it is known, then with each change.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
