import { laneLabel } from "./labels.js";

const NEWS = {
	assigned: load => [`New load ${load.reference}`, laneLabel(load)],
	changed: load => [`Load ${load.reference} changed`, `Check its stops and times: ${laneLabel(load)}.`],
	removed: load => [`Load ${load.reference} was reassigned`, "It is no longer yours, and is not tracked."],
	cancelled: load => [`Load ${load.reference} was cancelled`, "Tracking has stopped for it."],
};

/**
 * The notification for a load that was assigned, changed, removed or cancelled. Server and phone
 * both raise it under one `key`, so it shows once. For "removed", pass the load as the driver last had it.
 */
export function loadNews(change, load) {
	const [title, body] = NEWS[change](load);
	const key = `load:${load.id}:${load.revision}`;
	return { title, body, data: change === "removed" ? { key: `${key}:removed` } : { key, loadId: load.id } };
}
