import { billedStops, stepAt } from "./claimChecks.js";
import { claimedLoad } from "./corrections.js";
import { eventDoubts, isFarFromDock } from "./evidence.js";
import { formatDistance, formatMinutes } from "./format.js";
import { latest, MINUTE, toMs } from "./units.js";

// Closing up and queueing at the gate take less. A truck that stays longer was probably parked.
const LEAVING_MS = 45 * MINUTE;

// A GPS departure is always seen from outside the fence. This far out, the truck had been driving for minutes.
const SEEN_LATE_M = 2000;

function afterPaperwork(load, stop) {
	const takenAt = latest(
		...load.documents.filter(({ stopId }) => stopId === stop.id).map(photo => photo.takenAt),
	);
	const stayedMs = toMs(stop.departedAt ?? load.cancelledAt) - takenAt;
	return (
		takenAt >= latest(stop.arrivedAt, stop.atDoorAt) &&
		stayedMs > LEAVING_MS &&
		`The clock ran for ${formatMinutes(stayedMs / MINUTE)} after the paperwork was photographed.`
	);
}

function seenLate(load, stop) {
	const event = stepAt(load, stop, "depart");
	return (
		event?.source === "gps" &&
		!event.estimated &&
		isFarFromDock(event) &&
		event.distanceM - event.fence.radiusM > SEEN_LATE_M &&
		`The departure was recorded ${formatDistance(event.distanceM)} from the dock.`
	);
}

const byCancellation = (load, stop) =>
	!stop.departedAt && "No departure was recorded, so the clock ran until the load was cancelled.";

/** What makes a claim's billed stops look overbilled, as `{label, place}`. */
export function overbillingWarnings(claim) {
	const load = claimedLoad(claim);
	return billedStops(load).flatMap(stop =>
		[
			...[afterPaperwork, seenLate, byCancellation].map(sign => sign(load, stop)),
			...load.events.filter(event => event.stopId === stop.id).flatMap(eventDoubts),
		]
			.filter(Boolean)
			.map(label => ({ label, place: stop.facility.name })),
	);
}
