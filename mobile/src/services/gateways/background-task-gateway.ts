/** The app's one periodic background task. The operating system decides when it runs. */
export interface BackgroundTaskGateway {
  /** Call this while the entry point loads: a background launch mounts no component. */
  defineTask(runTask: () => Promise<void>): void;
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}
