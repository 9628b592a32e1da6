import { HOUR, MINUTE, SECOND } from "../units.js";
import { metersBetween } from "./fixes.js";
import { isAtRoadSpeed, isSamePosition } from "./outliers.js";

/** Longer than a red light, and than a receiver's usual lapse. */
export const SETTLED_MS = 3 * MINUTE;

// Few public roads run this near a dock, so a short stand here is a visit.
const STAND = { nearPinM: 75, ms: 15 * SECOND, withinM: 10, underMps: 1.5 };
// A truck that appears at the pin, unseen on its way in, may be a burst of bad fixes.
const FIXES_TO_APPEAR = 7;
/** A parked device often reports nothing. No traffic holds a truck this long within these distances. */
export const SILENT_STAY = { minMs: 10 * MINUTE, maxRadiusFraction: 2 / 3, maxBeyondFenceM: 1500 };
// A truck this early is often turned away at the gate, which takes less than this stay.
const EARLY = { ms: 2 * HOUR, stayMs: 20 * MINUTE };

export const isEarly = (at, { appointmentAt }) => appointmentAt - at > EARLY.ms;

const isNearPin = (fix, { fence }) => metersBetween(fix, fence) <= STAND.nearPinM;

/** A stay is the time inside a fence. `durationMs` carries over what came before a drift across the edge. */
export const startStay = (fix, watch, durationMs = 0) => ({
	first: fix,
	last: fix,
	stand: fix,
	durationMs,
	fixCount: 1,
	droveIn: !isNearPin(fix, watch),
});

export function extendStay(stay, fix, watch) {
	const reportsMotion = fix.speedMps > STAND.underMps;
	const isStationary = metersBetween(stay.stand, fix) <= STAND.withinM && !reportsMotion;
	return {
		first: stay.first,
		last: fix,
		stand: isStationary ? stay.stand : fix,
		durationMs: stay.durationMs + fix.at - stay.last.at,
		fixCount: stay.fixCount + 1,
		droveIn: stay.droveIn || !isNearPin(fix, watch),
		standsAtPin: isStationary && isNearPin(fix, watch) && fix.at - stay.stand.at >= STAND.ms,
	};
}

/** Whether the fixes inside the fence show that the truck stopped. */
export function hasStopped({ entry, stay }, watch) {
	if (isEarly(entry.at, watch)) return stay.durationMs >= EARLY.stayMs;
	if (stay.durationMs >= SETTLED_MS && !isAtRoadSpeed(stay.first, stay.last)) return true;
	return stay.standsAtPin && (stay.droveIn || stay.fixCount >= FIXES_TO_APPEAR);
}

/** Whether the receiver went silent while the truck stood at the pin. `outsideFix` ends the silence. */
export function wentSilentAtPin({ entry, stay }, outsideFix, watch) {
	const minGapMs = entry.estimated ? SILENT_STAY.minMs : SETTLED_MS;
	return stay.standsAtPin && outsideFix.at - stay.last.at >= minGapMs && !isEarly(entry.at, watch);
}

/** Whether the truck drove well inside the fence, went silent, and reappeared just outside at `outsideFix`. */
export function wentSilentInside({ entry, stay, lastOutside }, outsideFix, watch) {
	const { fence } = watch;
	const isOutlier = isSamePosition(stay.first, stay.last) && isSamePosition(lastOutside, outsideFix);
	if (isOutlier || entry.estimated || isEarly(entry.at, watch)) return false;
	return (
		outsideFix.at - stay.last.at >= SILENT_STAY.minMs &&
		metersBetween(stay.last, fence) <= fence.radiusM * SILENT_STAY.maxRadiusFraction &&
		metersBetween(outsideFix, fence) <= fence.radiusM + SILENT_STAY.maxBeyondFenceM
	);
}
