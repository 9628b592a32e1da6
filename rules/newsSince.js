import { loadNews } from "./loadNews.js";
import { isOpen } from "./loadStatus.js";

/** As much of a load as `newsSince` needs to have been remembered. */
export const loadSummary = ({ id, reference, revision, status }) => ({ id, reference, revision, status });

function changeTo(load, known) {
	const before = known?.find(({ id }) => id === load.id);
	if (!before) return isOpen(load) && (known || !load.deliveredAt) ? "assigned" : null;
	if (load.revision === before.revision) return null;
	return load.status === "cancelled" ? "cancelled" : "changed";
}

/**
 * The notifications for what happened between the `known` summaries and these loads. Just after signing in
 * `known` is null, and only a load that no phone has fetched before is news.
 */
export function newsSince(known, loads) {
	const gone = (known ?? []).filter(before => isOpen(before) && !loads.some(({ id }) => id === before.id));
	return [...loads.map(load => [changeTo(load, known), load]), ...gone.map(load => ["removed", load])]
		.filter(([change]) => change)
		.map(([change, load]) => loadNews(change, load));
}
