import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK = "fetch-notices";
// The least that either system allows. Each decides for itself how much rarer to make it.
const MINUTES_APART = 15;

/** Has the system do `work` now and then, also while the app is closed. Call it on start. */
export function workInBackground(work) {
	const { Failed, Success } = BackgroundTask.BackgroundTaskResult;

	TaskManager.defineTask(TASK, () =>
		work().then(
			() => Success,
			() => Failed,
		),
	);
	// A phone may forbid it, and the Inbox fills all the same.
	BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_APART }).catch(() => {});
}
