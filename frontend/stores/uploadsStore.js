import { createStore } from "zustand/vanilla";
import { createPersistedStore } from "./persistedStore";

/**
 * Photos that the server does not have yet, oldest first: `{userId, place, document, failure?}`. Like the
 * outbox it outlives a session. `picking` is the entry that waits for its photo while the camera is open.
 * In a browser only the tab that took a photo has its bytes.
 */
export const uploadsStore = createPersistedStore(
	"uploads",
	{ entries: [], picking: null },
	{ isPerTab: true },
);

/** The document that is being sent now, and how much of it has gone, from 0 to 1. */
export const uploadProgressStore = createStore(() => ({ id: null, fraction: 0 }));

export const uploadsOf = (entries, user) => entries.filter(entry => entry.userId === user?.id);

/** A load's stored documents, and then those of these uploads that belong to it, each with its `failure`. */
export const documentsOf = (load, uploads) => [
	...load.documents,
	...uploads
		.filter(({ failure }) => !failure?.isLost)
		.map(({ document, failure }) => ({ ...document, uploadState: failure ? "failed" : "queued", failure }))
		.filter(({ id, loadId }) => loadId === load.id && !load.documents.some(stored => stored.id === id)),
];
