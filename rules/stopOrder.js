import { withTotals } from "./detention.js";
import { MAX } from "./limits.js";
import { isOnSite, loadStatus } from "./loadStatus.js";
import { latest, toMs } from "./units.js";

const EVENTS = {
	arrive: {
		allowed: stop => stop.status === "pending",
		refusal: "The arrival at this stop is already recorded.",
		changes: ({ at, source, estimated = false }) => ({
			status: "arrived",
			arrivedAt: at,
			arrivalSource: source,
			arrivalEstimated: estimated,
		}),
	},
	checkIn: {
		allowed: stop => stop.status === "arrived",
		refusal: "Check In comes once, right after the arrival.",
		changes: ({ at }) => ({ status: "checkedIn", checkedInAt: at }),
	},
	atDoor: {
		allowed: stop => stop.status === "checkedIn",
		refusal: "At Door comes once, right after Check In.",
		changes: ({ at }) => ({ status: "atDoor", atDoorAt: at, offSiteAt: null }),
	},
	depart: {
		allowed: isOnSite,
		refusal: "A departure comes once, after the arrival.",
		changes: ({ at, source, estimated = false }) => ({
			status: "departed",
			departedAt: at,
			departureSource: source,
			departureEstimated: estimated,
			offSiteAt: null,
		}),
	},
	waitOffSite: {
		allowed: stop => isOnSite(stop) && !stop.offSiteAt,
		refusal: "Only a truck that is on site can be sent to wait off site.",
		changes: ({ at }) => ({ offSiteAt: at }),
	},
	backOnSite: {
		allowed: stop => Boolean(stop.offSiteAt),
		refusal: "The truck is not waiting off site.",
		changes: () => ({ offSiteAt: null }),
	},
};

export const EVENT_KINDS = Object.keys(EVENTS);

const allowsEvent = (stop, kind) => EVENTS[kind].allowed(stop);

/** When the step before this stop's next one happened, in epoch ms: -Infinity before a load's first. */
export function previousStepAt(load, stopId) {
	const index = load.stops.findIndex(stop => stop.id === stopId);
	const { arrivedAt, checkedInAt, atDoorAt, offSiteAt } = load.stops[index];
	return latest(load.stops[index - 1]?.departedAt, arrivedAt, checkedInAt, atDoorAt, offSiteAt);
}

export function hasReachedWaitLimit({ events }, stopId) {
	const waits = events.filter(event => event.stopId === stopId && event.kind === "waitOffSite");
	return waits.length >= MAX.offSiteWaitsPerStop;
}

/** Why this event can't be recorded on this load, or null if it can. */
export function eventRefusal(load, { stopId, kind, at }) {
	const index = load.stops.findIndex(stop => stop.id === stopId);
	if (index < 0) return "This stop is no longer on the load.";
	if (load.cancelledAt && toMs(at) > toMs(load.cancelledAt))
		return "The load was cancelled before this step.";
	if (index > 0 && load.stops[index - 1].status !== "departed") return "An earlier stop is still open.";
	if (!allowsEvent(load.stops[index], kind)) return EVENTS[kind].refusal;
	if (kind === "waitOffSite" && hasReachedWaitLimit(load, stopId))
		return `A stop can have at most ${MAX.offSiteWaitsPerStop} waits off site.`;
	if (toMs(at) < previousStepAt(load, stopId)) return "This step is dated before the one that it follows.";
	return null;
}

/** The load after an event that `eventRefusal` lets through. */
export function applyEvent(load, event) {
	const stops = load.stops.map(stop =>
		stop.id === event.stopId ? { ...stop, ...EVENTS[event.kind].changes(event) } : stop,
	);
	const status = loadStatus({ ...load, stops });
	return withTotals({ ...load, stops, status, completedAt: status === "completed" ? event.at : null });
}
