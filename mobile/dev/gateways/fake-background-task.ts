import type { BackgroundTaskGateway } from "@/services/gateways/background-task-gateway";

export interface FakeBackgroundTask extends BackgroundTaskGateway {
  isRegistered(): boolean;
  /** Runs the task as the operating system would: only while it is registered. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let definedTask: (() => Promise<void>) | undefined;
  let isRegistered = false;
  return {
    defineTask(runTask) {
      definedTask = runTask;
    },
    async registerTask() {
      isRegistered = true;
    },
    async unregisterTask() {
      isRegistered = false;
    },
    isRegistered: () => isRegistered,
    async runTask() {
      if (!definedTask) throw new Error("runTask was called before defineTask.");
      if (isRegistered) await definedTask();
    },
  };
}
