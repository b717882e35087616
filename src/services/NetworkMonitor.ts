/** Online means that the API's health route answers, not only that a network is connected. */
export interface NetworkMonitor {
  /** Calls `listener` with the current state and each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the API now. Listeners receive the result. */
  checkConnection(): void;
}
