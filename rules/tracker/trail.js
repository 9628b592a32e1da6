import { MINUTE, SECOND } from "../units.js";
import { errorOf, metersBetween, TOP_SPEED_MPS } from "./fixes.js";

/** How far a standing receiver's fixes wander between buildings and trailers. */
export const DRIFT_M = 100;

// A burst of bad fixes is short in number or in time. A jump that outlasts either pair is real.
const BEARS_OUT = [
	{ fixes: 7, ms: 15 * SECOND },
	{ fixes: 2, ms: 3 * MINUTE },
];
// A jump that ends within this share of its length from the truck's previous place is a jump back.
const BACK_WITHIN = 1 / 4;

export const isSamePlace = (one, other) => Boolean(one) && metersBetween(one, other) <= DRIFT_M;

export const couldReach = (from, to) =>
	metersBetween(from, to) - errorOf(from) - errorOf(to) <= (TOP_SPEED_MPS * (to.at - from.at)) / SECOND;

function backsJump({ last, doubted }, fix) {
	const jump = doubted.at(-1);
	if (!jump || !couldReach(jump, fix) || metersBetween(jump, fix) >= metersBetween(last, fix)) return false;
	return metersBetween(jump, fix) <= errorOf(jump) + errorOf(fix) || !couldReach(last, fix);
}

function believe({ last, place, cameFrom }, fixes) {
	const believed = fixes.map(fix => {
		if (!isSamePlace(place, fix)) [cameFrom, place] = [last, fix];
		last = fix;
		return { ...fix, stillMs: fix.at - place.at };
	});
	return { trail: { last, place, cameFrom, doubted: [] }, believed };
}

const doubt = (trail, doubted) => ({ trail: { ...trail, doubted }, believed: [] });

export const NO_TRAIL = { doubted: [] };

/**
 * Where the truck is. Takes the next fix and gives `{trail, believed}`: the fixes now believed, each
 * with how long it has been at that place. One that no truck could have reached waits to be borne out.
 */
export function weighFix(trail, fix) {
	const { last, cameFrom, doubted } = trail;
	if (!last) return believe(trail, [fix]);
	if (fix.at <= (doubted.at(-1) ?? last).at) return doubt(trail, doubted);
	if (backsJump(trail, fix)) {
		const run = [...doubted, fix];
		const isReal = BEARS_OUT.some(({ fixes, ms }) => run.length >= fixes && fix.at - run[0].at >= ms);
		return isReal ? believe(trail, run) : doubt(trail, run);
	}
	// A jump straight back shows that the move before it was the fault.
	const isBack = cameFrom && metersBetween(cameFrom, fix) < metersBetween(last, fix) * BACK_WITHIN;
	return couldReach(last, fix) || isBack ? believe(trail, [fix]) : doubt(trail, [fix]);
}
