import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';
// The shortest that the systems allow. Without it they wait half a day or more.
const INTERVAL_MINUTES = 15;

/**
 * Lets the system run `work`, which says whether it succeeded, while the app is closed. Call it
 * as the bundle loads: a start in the background draws no component.
 */
export function runInBackground(work) {
  defineTask(TASK, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
