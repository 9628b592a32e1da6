import { createPersistedStore } from "./persistedStore";

/**
 * The PendingEvent queue, oldest first: `{userId, place, event, refusal?}`. It outlives a session,
 * so each entry names its owner. One that the server refused stays until the driver dismisses it.
 */
export const outboxStore = createPersistedStore("outbox", { entries: [] });

export const waitingEntries = (entries, user) =>
	entries.filter(entry => entry.userId === user?.id && !entry.refusal);

export const refusedEntries = (entries, user) =>
	entries.filter(entry => entry.userId === user?.id && entry.refusal);
