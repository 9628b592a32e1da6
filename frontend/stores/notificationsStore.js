import { createPersistedStore } from "./persistedStore";

/**
 * `shown` holds the keys of the latest notifications, `reminders` the time of each standing reminder by
 * its key, and `known` the loads that the driver has been told of: `{userId, loads}`.
 */
export const notificationsStore = createPersistedStore("notifications", {
	shown: [],
	reminders: {},
	known: null,
});
