import { dateEntry } from "./crossings.js";
import {
	confirmsDeparture,
	confirmsSilentStay,
	extendExit,
	isFalseExit,
	isUnprovenExit,
	keepsEntry,
} from "./exit.js";
import { metersBetween } from "./fixes.js";
import { sideOf } from "./side.js";
import { extendStay, hasStopped, isEarly, SETTLED_MS, startStay } from "./stay.js";

const resetVisit = ({ lastOutside, cue, wentToWait }) => ({ lastOutside, cue, wentToWait });

const isStayConfirmed = (visit, fix, watch) =>
	visit.stayed || (!visit.wentToWait && fix.at >= watch.seenOnSiteAt);

/** The visit with `fix` added to its stay. A return after a real exit starts a new stay. */
function updateStay(visit, fix, watch) {
	const { stay, exit } = visit;
	if (!stay) return { ...visit, stay: startStay(fix, watch) };
	if (!exit || isFalseExit(visit, fix)) return { ...visit, stay: extendStay(stay, fix, watch) };
	if (!keepsEntry(visit, fix) && !isStayConfirmed(visit, fix, watch))
		return { ...resetVisit(visit), stay: startStay(fix, watch) };
	return { ...visit, stay: startStay(fix, watch, exit.isCertain ? 0 : stay.durationMs) };
}

function applyInsideFix(previousVisit, fix, watch) {
	const visit = updateStay(previousVisit, fix, watch);
	const outsideAt = visit.lastOutside?.at ?? 0;
	const isHereForAnother = isEarly(fix.at, watch) && watch.sharedUntil > outsideAt;
	if (isHereForAnother && !visit.entry) return resetVisit(visit);

	const next = {
		...visit,
		entry: visit.entry ?? dateEntry(fix, visit),
		exit: undefined,
		previousExit: visit.exit ? { ...visit.exit, returnedAt: fix.at } : visit.previousExit,
	};
	// A tap confirms the stay, unless a later fix was outside.
	const wasTapped = fix.at >= watch.arrivedAt && outsideAt < watch.arrivedAt;
	if (!isStayConfirmed(previousVisit, fix, watch) && !wasTapped && !hasStopped(next, watch)) return next;
	const isSettled = !visit.parked || fix.stationaryMs >= SETTLED_MS;
	const parksHere = isSettled && metersBetween(fix, watch.fence) <= watch.fence.radiusM;
	return { ...next, stayed: true, parked: parksHere ? fix : visit.parked };
}

function applyOutsideFix(previousVisit, fix, watch, isCertain) {
	const stayed = isStayConfirmed(previousVisit, fix, watch) || confirmsSilentStay(previousVisit, fix, watch);
	if (!stayed && !previousVisit.entry) return { ...previousVisit, lastOutside: fix };

	const exit = extendExit(previousVisit, fix, watch, isCertain);
	const visit = { ...previousVisit, lastOutside: fix, stayed, exit };
	if (fix.at - exit.first.at < SETTLED_MS) return visit;
	if (!stayed) return isUnprovenExit(visit) ? visit : resetVisit(visit);
	if (fix.at < watch.arrivedAt) return resetVisit(visit);
	if (!isCertain || !confirmsDeparture(visit, watch)) return visit;
	if (watch.waitsOffSite && !visit.wentToWait) return { ...resetVisit(visit), wentToWait: true };
	return { ...visit, gone: true };
}

/**
 * The visit to one watched stop after the next accepted `fix`. A visit gains an `entry`, then `stayed`,
 * an `exit`, and at last `gone`. An entry that is left without a stay is discarded.
 */
export function applyFix(visit, fix, watch) {
	if (visit.gone) return visit;
	const neighbour = isStayConfirmed(visit, fix, watch) ? watch.nextFence : watch.previousFence;
	const side = sideOf(fix, { fence: watch.fence, parked: visit.parked, neighbour });
	if (side === "unsure") return visit;
	const next =
		side === "inside"
			? applyInsideFix(visit, fix, watch)
			: applyOutsideFix(visit, fix, watch, side === "away");
	return { ...next, cue: undefined };
}

/** A fence event proves nothing, but the first of its kind may date what the next fix shows. */
export const visitAfterCue = (visit, cue) => (visit.cue?.inside === cue.inside ? visit : { ...visit, cue });
