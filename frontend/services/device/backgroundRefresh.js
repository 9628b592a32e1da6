import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

// The system remembers this name across updates, so it never changes.
const TASK = "docktally-refresh";
const SHORTEST_INTERVAL_MINUTES = 15;

/** The system's occasional wake-up of a closed app. A browser has none. */
export const backgroundRefresh = {
	/** Call as the app's code loads: a wake-up that finds no task unregisters it. */
	onWake: work =>
		defineTask(TASK, async ({ error }) => {
			if (error) return BackgroundTask.BackgroundTaskResult.Failed;
			await work();
			return BackgroundTask.BackgroundTaskResult.Success;
		}),

	async setEnabled(enabled) {
		if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available) return;
		if (enabled) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
		else await BackgroundTask.unregisterTaskAsync(TASK);
	},
};
