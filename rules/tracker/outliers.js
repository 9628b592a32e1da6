import { MINUTE, SECOND } from "../units.js";
import { errorOf, isDegraded, metersBetween, TOP_SPEED_MPS } from "./fixes.js";

/** How far a stationary receiver's fixes drift between buildings and trailers. */
export const DRIFT_M = 100;
// Above this speed a truck is on a road.
const YARD_SPEED_MPS = 4;

// A burst of outliers is short in count or in duration, so a jump is confirmed by a run that exceeds both.
const MOVING_RUN = { fixCount: 3, durationMs: 3 * MINUTE };
const STATIONARY_RUN = { fixCount: 2, durationMs: 3 * MINUTE };
// Applies only if the truck was not driving before the jump, since only then can those fixes have been stale.
const DENSE_RUN = { fixCount: 7, durationMs: 15 * SECOND };
/** A truck that has not covered DRIFT_M in this time is not driving. */
export const DRIVING_WINDOW_MS = 30 * SECOND;
// A jump that ends within this fraction of its length from the previous position reverses the last move.
const REVERSAL_FRACTION = 1 / 4;
// Holds 3 minutes at one fix a second, and bounds a run that is never confirmed.
const MAX_PENDING_COUNT = 200;

/**
 * `last` is the last accepted fix, `origin` the first at its position, and `previous` the last at the
 * position before. `pending` holds the fixes since an unconfirmed jump.
 */
export const INITIAL_FILTER = { pending: [] };

export const isSamePosition = (one, other) => Boolean(one) && metersBetween(one, other) <= DRIFT_M;

export const couldReach = (from, to) =>
	metersBetween(from, to) - errorOf(from) - errorOf(to) <= (TOP_SPEED_MPS * (to.at - from.at)) / SECOND;

export const isAtRoadSpeed = (from, to) =>
	metersBetween(from, to) > (YARD_SPEED_MPS * (to.at - from.at)) / SECOND;

// A receiver that loses its lock can repeat its last position and speed under new timestamps.
const isFrozen = (fix, last) => fix.lat === last.lat && fix.lon === last.lon && fix.speedMps > YARD_SPEED_MPS;

const hasMoved = run => !isSamePosition(run[0], run.at(-1));

function extendsPendingRun({ last, pending }, fix) {
	const tail = pending.at(-1);
	if (!tail || !couldReach(tail, fix)) return false;
	if (hasMoved(pending) && !isSamePosition(last, fix)) return true;
	if (metersBetween(tail, fix) >= metersBetween(last, fix)) return false;
	return metersBetween(tail, fix) <= errorOf(tail) + errorOf(fix) || !couldReach(last, fix);
}

function confirmsJump({ last, isDriving }, run) {
	// A misplaced Wi-Fi access point gives one wrong position for as long as the satellites are hidden.
	if (!hasMoved(run) && isDegraded(run.at(-1), last)) return false;
	const meetsThreshold = ({ fixCount, durationMs }) =>
		run.length >= fixCount && run.at(-1).at - run[0].at >= durationMs;
	if (!isDriving && meetsThreshold(DENSE_RUN)) return true;
	return meetsThreshold(hasMoved(run) ? MOVING_RUN : STATIONARY_RUN);
}

function advanceFilter({ last, origin, previous }, fix) {
	const position = isSamePosition(origin, fix) ? { origin, previous } : { origin: fix, previous: last };
	const isDriving =
		Boolean(last) && isAtRoadSpeed(last, fix) && fix.at - position.origin.at < DRIVING_WINDOW_MS;
	return { ...position, last: fix, isDriving, pending: [] };
}

function acceptFixes(initialFilter, fixes) {
	let filter = initialFilter;
	const accepted = [];
	for (const fix of fixes) {
		filter = advanceFilter(filter, fix);
		accepted.push({ ...fix, stationaryMs: fix.at - filter.origin.at });
	}
	return { filter, accepted };
}

const deferFixes = (filter, pending) => ({ filter: { ...filter, pending }, accepted: [] });

/**
 * The outlier filter. Returns its next state and the fixes now `accepted`, each with its `stationaryMs`.
 * A `fix` that no truck could have reached is a jump, and stays pending until later fixes confirm it.
 */
export function filterFix(filter, fix) {
	const { last, previous, pending } = filter;
	if (!last) return acceptFixes(filter, [fix]);
	if (fix.at <= (pending.at(-1) ?? last).at || isFrozen(fix, last)) return { filter, accepted: [] };
	if (extendsPendingRun(filter, fix)) {
		const run = [...pending.slice(0, MAX_PENDING_COUNT), fix];
		return confirmsJump(filter, run) ? acceptFixes(filter, run) : deferFixes(filter, run);
	}
	const isReversal = previous && metersBetween(previous, fix) < metersBetween(last, fix) * REVERSAL_FRACTION;
	return couldReach(last, fix) || isReversal ? acceptFixes(filter, [fix]) : deferFixes(filter, [fix]);
}
