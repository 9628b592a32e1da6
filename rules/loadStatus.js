export const OPEN_STATUSES = ["assigned", "active"];

export const isOpen = load => OPEN_STATUSES.includes(load.status);

export const isEditable = load => load.status === "assigned";

export const isOnSite = stop => stop.status !== "pending" && stop.status !== "departed";

/** The one stop of an open load that is monitored. */
export const currentStop = load =>
	isOpen(load) ? load.stops.find(stop => stop.status !== "departed") : undefined;

export function loadStatus({ stops, cancelledAt }) {
	if (cancelledAt) return "cancelled";
	if (stops.at(-1).status === "departed") return "completed";
	return stops[0].status === "pending" ? "assigned" : "active";
}
