import { isRunningInExpoGo } from "expo";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { collectInBackground } from "./local-push";

const TASK = "collect-inbox";
/** The least that the systems allow. They choose the time, and may leave hours between. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads, since the system runs the task without drawing the app. Expo Go runs no tasks. */
export function collectWhileClosed(): void {
  if (isRunningInExpoGo()) return;
  defineTask(TASK, () => collectInBackground().then(() => BackgroundTaskResult.Success));
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
}
