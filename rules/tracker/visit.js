import { entryAt, exitAt } from "./crossings.js";
import { metersBetween } from "./fixes.js";
import { sideOf } from "./side.js";
import { hasStopped, isEarly, SETTLED_MS, stayAfter } from "./stay.js";
import { couldReach, DRIFT_M, isSamePlace } from "./trail.js";

// One misplaced Wi-Fi hotspot gives the same wrong place twice. A truck that left keeps going.
const FIXES_TO_STAY_AWAY = 3;

const forget = ({ outsideAt, cue, wentToWait }) => ({ outsideAt, cue, wentToWait });

const isThere = (visit, fix, watch) => visit.stayed || (!visit.wentToWait && fix.at >= watch.seenOnSiteAt);

const isFurther = (fix, earlier, { fence }) =>
	metersBetween(fix, fence) > metersBetween(earlier, fence) + DRIFT_M;

/** Whether the truck leapt out and is back too fast, or exactly where it stood, and so never left. */
function neverLeft({ entry, stay, exit: { first, last } }, fix) {
	const leapt = metersBetween(stay.last, first) > 2 * DRIFT_M && isSamePlace(first, last);
	return !couldReach(last, fix) || (leapt && !entry.estimated && isSamePlace(stay.last, fix));
}

function inside(before, fix, watch) {
	const wasThere = isThere(before, fix, watch);
	const wasOut = before.exit && before.stay && !neverLeft(before, fix);
	const wasPassing = wasOut && !wasThere && (!before.stay.ms || fix.at - before.exit.first.at >= SETTLED_MS);
	const visit = wasPassing ? forget(before) : before;
	const isHereForAnother = isEarly(fix.at, watch) && watch.sharedUntil > (visit.outsideAt ?? 0);
	if (isHereForAnother && !visit.entry) return visit;

	const next = {
		...visit,
		entry: visit.entry ?? entryAt(fix, visit),
		stay: stayAfter(visit.stay, fix, watch, !wasOut),
		exit: undefined,
		brokenExit: visit.exit,
	};
	// A tap vouches for the stay, unless the truck has been seen outside since.
	const wasTapped = fix.at >= watch.arrivedAt && !(visit.outsideAt >= watch.arrivedAt);
	if (!wasThere && !wasTapped && !hasStopped(next, watch)) return next;
	const isSettled = !visit.parked || fix.stillMs >= SETTLED_MS;
	const parksHere = isSettled && metersBetween(fix, watch.fence) <= watch.fence.radiusM;
	return { ...next, stayed: true, parked: parksHere ? fix : visit.parked };
}

function absenceWith(visit, fix, watch) {
	const { exit, brokenExit, stay } = visit;
	// A receiver may repeat the dock's position once, while the truck drives on.
	const resumes =
		brokenExit && stay && fix.at - stay.last.at < SETTLED_MS && isFurther(fix, brokenExit.last, watch);
	const begun = exit ?? (resumes ? brokenExit : { ...exitAt(fix, visit, watch), first: fix, fixes: 0 });
	return { ...begun, last: fix, fixes: begun.fixes + 1 };
}

function outside(before, fix, watch, isSure) {
	const fellSilent = before.stay && !before.exit && hasStopped(before, watch, fix.at - before.stay.last.at);
	const stayed = isThere(before, fix, watch) || fellSilent;
	if (!stayed && !before.entry) return { ...before, outsideAt: fix.at };

	const exit = absenceWith(before, fix, watch);
	const visit = { ...before, outsideAt: fix.at, stayed, exit };
	if (fix.at - exit.first.at < SETTLED_MS) return visit;
	if (!stayed || fix.at < watch.arrivedAt) return forget(visit);
	if (!isSure || (exit.fixes < FIXES_TO_STAY_AWAY && !isFurther(fix, exit.first, watch))) return visit;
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
