import { MINUTE } from "../units.js";
import { metersBetween } from "./fixes.js";
import { getFence } from "./track.js";

// A crossing settles in three minutes. One that has not by now is not helped by more fixes.
const SETTLING_MS = 5 * MINUTE;
// A quarter of an hour's drive, which is the gap between fixes when further off.
const NEAR_M = 25_000;
// All that iOS allows.
const MOST_FENCES = 20;

const unsettledSince = ({ entry, stayed, exit, cue }) => [
	exit ? stayed && exit.first.at : !stayed && entry?.fix.at,
	cue && cue.inside !== Boolean(entry) && cue.at,
];

/** What to ask of the phone: its `fences`, and a `pace` of fixes that is "settling", "near", "far" or null. */
export function trackingPlan(state, watches, now) {
	if (!watches.length) return { fences: [], pace: null };
	const { filter, visits } = state;
	const fences = watches
		.filter(watch => getFence(state, watch))
		.slice(0, MOST_FENCES)
		.map(watch => ({ stopId: watch.stop.id, ...getFence(state, watch) }));
	const unanchoredArrivalTimes = watches
		.filter(watch => !getFence(state, watch))
		.map(watch => watch.arrivedAt);
	const unconfirmedTimes = [
		filter.pending[0]?.at,
		...unanchoredArrivalTimes,
		...Object.values(visits).flatMap(unsettledSince),
	];
	if (unconfirmedTimes.some(at => at && now - at < SETTLING_MS)) return { fences, pace: "settling" };
	const isFar = ({ fence, arrivedAt }) =>
		!arrivedAt && filter.last && metersBetween(filter.last, fence) > NEAR_M;
	return { fences, pace: watches.every(isFar) ? "far" : "near" };
}
