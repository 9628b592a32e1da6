import { HOUR, MINUTE, SECOND } from "../units.js";
import { entryAt, exitAt } from "./crossings.js";
import { metersBetween } from "./fixes.js";
import { sideOf } from "./side.js";
import { DRIFT_M } from "./trail.js";

// Longer than a red light, and than a receiver's usual lapse.
const SETTLED_MS = 3 * MINUTE;
// No public road runs this near a dock, so a short stand here is a visit.
const STAND = { nearPinM: 75, ms: 15 * SECOND, withinM: 10, underMps: 1.5 };
// A truck that appears at the pin, unseen on its way in, may be a burst of bad fixes.
const FIXES_TO_APPEAR = 6;
// Crossing a large fence takes minutes, but at more than a yard's speed.
const YARD_SPEED_MPS = 4;
// A truck this early is often turned away at the gate, which takes less than this stay.
const EARLY = { ms: 2 * HOUR, stayMs: 20 * MINUTE };
// One misplaced Wi-Fi hotspot gives the same wrong place twice. A truck that left keeps going.
const FIXES_TO_STAY_AWAY = 3;

const isEarly = (at, { appointmentAt }) => appointmentAt - at > EARLY.ms;

function hasStopped({ entry, insideMs, insideFixes, stand }, fix, watch) {
	if (isEarly(entry.at, watch)) return insideMs >= EARLY.stayMs;
	const isSlow = metersBetween(entry.fix, fix) <= (YARD_SPEED_MPS * insideMs) / SECOND;
	if (insideMs >= SETTLED_MS && isSlow) return true;
	const isNearPin = position => metersBetween(position, watch.fence) <= STAND.nearPinM;
	const isReal = !isNearPin(entry.fix) || insideFixes >= FIXES_TO_APPEAR;
	return isNearPin(fix) && isReal && fix.at - stand.at >= STAND.ms;
}

const forget = ({ outsideAt, cue, wentToWait }) => ({ outsideAt, cue, wentToWait });

const isThere = (visit, fix, watch) => visit.stayed || (!visit.wentToWait && fix.at >= watch.seenOnSiteAt);

function inside(before, fix, watch) {
	const wasThere = isThere(before, fix, watch);
	const visit = !wasThere && fix.at - before.exit?.firstFix.at >= SETTLED_MS ? forget(before) : before;
	const isHereForAnother = isEarly(fix.at, watch) && watch.sharedUntil > (visit.outsideAt ?? 0);
	if (isHereForAnother && !visit.entry) return visit;

	const { lastInside, exit, stand, insideMs = 0, insideFixes = 0 } = visit;
	const stands = stand && metersBetween(stand, fix) <= STAND.withinM && !(fix.speedMps > STAND.underMps);
	const next = {
		...visit,
		entry: visit.entry ?? entryAt(fix, visit),
		exit: undefined,
		lastInside: fix,
		insideMs: insideMs + (lastInside && !exit ? fix.at - lastInside.at : 0),
		insideFixes: insideFixes + 1,
		stand: stands ? stand : fix,
	};
	const wasTapped = !visit.wentToWait && fix.at >= watch.arrivedAt;
	if (!wasThere && !wasTapped && !hasStopped(next, fix, watch)) return next;
	const parksHere =
		(!visit.parked || fix.stillMs >= SETTLED_MS) && metersBetween(fix, watch.fence) <= watch.fence.radiusM;
	return { ...next, stayed: true, parked: parksHere ? fix : visit.parked };
}

function outside(before, fix, watch, isSure) {
	const stayed = isThere(before, fix, watch);
	if (!stayed && !before.entry) return { ...before, outsideAt: fix.at };

	const begun = before.exit ?? { ...exitAt(fix, before, watch), firstFix: fix, fixes: 0 };
	const exit = { ...begun, fixes: begun.fixes + 1 };
	const visit = { ...before, outsideAt: fix.at, stayed, exit };
	if (fix.at - exit.firstFix.at < SETTLED_MS) return visit;
	if (!stayed || fix.at < watch.arrivedAt) return forget(visit);

	const keptGoing = metersBetween(fix, watch.fence) > metersBetween(exit.firstFix, watch.fence) + DRIFT_M;
	if (!isSure || !(keptGoing || exit.fixes >= FIXES_TO_STAY_AWAY)) return visit;
	if (watch.waitsOffSite && !visit.wentToWait) return { ...forget(visit), wentToWait: true };
	return { ...visit, gone: true };
}

/**
 * What has happened at one watched stop, after the next believed fix. A visit gains an `entry`, then
 * `stayed`, an `exit`, and at last `gone`. An entry that is left without a stay is forgotten.
 */
export function visitAfter(visit, fix, watch) {
	if (visit.gone) return visit;
	const neighbour = isThere(visit, fix, watch) ? watch.nextFence : watch.previousFence;
	const side = sideOf(fix, { fence: watch.fence, parked: visit.parked, neighbour });
	if (side === "unsure") return visit;
	const next = side === "inside" ? inside(visit, fix, watch) : outside(visit, fix, watch, side === "away");
	return { ...next, cue: undefined };
}

/** A fence event proves nothing, but the first of its kind may date what the next fix shows. */
export const visitAfterCue = (visit, cue) => (visit.cue?.inside === cue.inside ? visit : { ...visit, cue });
