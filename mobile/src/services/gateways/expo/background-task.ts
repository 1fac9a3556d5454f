import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTaskGateway } from "../background-task-gateway";

const TASK_NAME = "background-refresh";
const MINIMUM_INTERVAL_MINUTES = 60;

export const backgroundTaskGateway: BackgroundTaskGateway = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
