import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'quiltday-pacing-check';

/** A lower bound. The system chooses when the task runs, and runs it only with a network connection. */
const MINIMUM_INTERVAL_MINUTES = 30;

/**
 * Runs `checkPacing` periodically while the app is in the background. Call it at module scope: a headless
 * launch mounts no component, and the task must be defined by the time that the bundle has loaded.
 */
export function registerPacingTask(checkPacing: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await checkPacing();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
