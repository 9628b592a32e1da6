import { dateExit } from "./crossings.js";
import { isDegraded, metersBetween } from "./fixes.js";
import { couldReach, DRIFT_M, DRIVING_WINDOW_MS, isAtRoadSpeed, isSamePosition } from "./outliers.js";
import { SETTLED_MS, SILENT_STAY, wentSilentAtPin, wentSilentInside } from "./stay.js";

// An exit is a crossing with the run of fixes outside since: its `first`, `last` and `fixCount`.

// Outliers come in pairs: as a receiver loses and regains its lock, or from one misplaced access point.
const MIN_OUTSIDE_FIX_COUNT = 3;

const isFartherFromPin = (fix, earlier, { fence }) =>
	metersBetween(fix, fence) > metersBetween(earlier, fence) + DRIFT_M;

const endsStationary = stay => stay.last.stationaryMs >= DRIVING_WINDOW_MS;

const isStationaryRun = ({ first, last }) => last.stationaryMs >= last.at - first.at;

const startsWithJump = ({ stay, exit }) => metersBetween(stay.last, exit.first) > 2 * DRIFT_M;

/** Whether a stationary truck jumped out of the fence, with too few fixes since to show a drive. */
export const isUnprovenExit = visit =>
	endsStationary(visit.stay) && startsWithJump(visit) && visit.exit.fixCount < MIN_OUTSIDE_FIX_COUNT;

/** Whether `fix`, which is inside again, shows that the fixes of the exit were outliers. */
export function isFalseExit(visit, fix) {
	const { entry, stay, exit } = visit;
	if (!couldReach(exit.last, fix)) return true;
	if (entry.estimated) return false;
	const isRoundTrip = startsWithJump(visit) && isStationaryRun(exit) && isSamePosition(stay.last, fix);
	if (isRoundTrip && endsStationary(stay)) return true;
	const spansSilence = fix.at - stay.last.at >= SILENT_STAY.minMs;
	return spansSilence && (isUnprovenExit(visit) || (isRoundTrip && exit.fixCount === 1));
}

/** Whether the entry stands after a real exit that ends at `fix`, as for a truck that circles the block. */
export const keepsEntry = ({ entry, stay, exit }, fix) =>
	stay.durationMs > 0 && fix.at - exit.first.at < SETTLED_MS && !(entry.estimated && exit.isCertain);

/** Whether the fixes since `previousExit` were stale repeats of the dock's position, while the truck drove on. */
function resumesExit({ previousExit, stay }, fix, watch) {
	if (!previousExit || fix.at - previousExit.last.at > SETTLED_MS) return false;
	const wasOutbound = isFartherFromPin(previousExit.last, previousExit.first, watch);
	const hadOneFixInside = stay.last.at === previousExit.returnedAt;
	return (wasOutbound || hadOneFixInside) && isFartherFromPin(fix, previousExit.last, watch);
}

function startExit(visit, fix, watch) {
	if (resumesExit(visit, fix, watch)) return visit.previousExit;
	const endsSilence = Boolean(visit.stay) && wentSilentInside(visit, fix, watch);
	return { ...dateExit(fix, visit, watch), first: fix, fixCount: 0, endsSilence };
}

/** The visit's exit with `fix` added. `isCertain` says that the fix is outside by more than its error. */
export function extendExit(visit, fix, watch, isCertain) {
	const exit = visit.exit ?? startExit(visit, fix, watch);
	return { ...exit, last: fix, fixCount: exit.fixCount + 1, isCertain: exit.isCertain || isCertain };
}

/** A truck that left keeps moving, or else keeps reporting from outside with its usual accuracy. */
export function confirmsDeparture(visit, watch) {
	const { entry, exit } = visit;
	const spansSilence = exit.last.at - exit.first.at >= SILENT_STAY.minMs;
	if (entry && isUnprovenExit(visit) && spansSilence && !isAtRoadSpeed(exit.first, exit.last)) return false;
	if (isFartherFromPin(exit.last, exit.first, watch)) return true;
	const isAccessPoint = entry && isStationaryRun(exit) && isDegraded(exit.last, entry.fix);
	return exit.fixCount >= MIN_OUTSIDE_FIX_COUNT && !isAccessPoint;
}

/** Whether `fix`, which is outside, shows that a gap in the fixes was a stay. */
export function confirmsSilentStay(visit, fix, watch) {
	const { stay, exit } = visit;
	if (!exit) return Boolean(stay) && wentSilentAtPin(visit, fix, watch);
	// A receiver that reports this often while driving was silent because the truck was parked.
	return exit.endsSilence && fix.at - exit.first.at < SETTLED_MS && isFartherFromPin(fix, exit.first, watch);
}
