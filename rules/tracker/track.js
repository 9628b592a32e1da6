import { MINUTE } from "../units.js";
import { updateAnchor } from "./anchor.js";
import { isUsable } from "./fixes.js";
import { filterFix, INITIAL_FILTER } from "./outliers.js";
import { applyFix, visitAfterCue } from "./visit.js";

// Batches come late, so this many observations are buffered to be sorted. It covers a whole debounce.
const BUFFER_SIZE = 120;
// A receiver's clock and the phone's may differ by this much.
const CLOCK_SLACK_MS = MINUTE;

/** The tracker's whole state, as plain data. `filter` and `visits` stand as they did before `buffer`. */
export const NO_TRACK = {
	at: 0,
	buffer: [],
	filter: INITIAL_FILTER,
	visits: {},
	watchedFrom: {},
	anchors: {},
};

const isCue = observation => "stopId" in observation;

const mapByKey = (watches, getValue) =>
	Object.fromEntries(watches.map(watch => [watch.key, getValue(watch)]));

/** The circle that a stop is watched by: its facility's, or its anchor's if the pin is a guess. */
export const getFence = (track, { fence, stop }) => fence ?? track.anchors[stop.id]?.fence;

function reduceVisit(track, watch, observations) {
	const fencedWatch = { ...watch, fence: getFence(track, watch) };
	const from = watch.from ?? track.watchedFrom[watch.key];
	let visit = track.visits[watch.key] ?? {};
	for (const observation of observations.filter(({ at }) => fencedWatch.fence && at >= from)) {
		if (!isCue(observation)) visit = applyFix(visit, observation, fencedWatch);
		else if (observation.stopId === watch.stop.id) visit = visitAfterCue(visit, observation);
	}
	return visit;
}

function reduceObservations(track, observations, watches) {
	let { filter } = track;
	const accepted = observations.flatMap(observation => {
		if (isCue(observation)) return filter.pending.length ? [] : [observation];
		const result = filterFix(filter, observation);
		filter = result.filter;
		return result.accepted;
	});
	return { filter, visits: mapByKey(watches, watch => reduceVisit(track, watch, accepted)) };
}

function updateAnchors(track, fixes, watches) {
	const anchors = {};
	for (const watch of watches.filter(({ fence }) => !fence)) {
		const { id } = watch.stop;
		anchors[id] = fixes.reduce((anchor, fix) => updateAnchor(anchor, fix, watch), track.anchors[id] ?? {});
	}
	return anchors;
}

/**
 * The reducer. An observation is a fix, or a fence event as `{at, stopId, inside}`, and they may come in
 * any order. With no `watches`, the state is cleared.
 */
export function addObservations(storedTrack, observations, watches, now) {
	if (!watches.length) return NO_TRACK;
	// After the phone's clock is put back, the stored fixes would be later than every new one.
	const track = storedTrack.at > now + CLOCK_SLACK_MS ? NO_TRACK : storedTrack;
	const overflowCount = Math.max(0, track.buffer.length - BUFFER_SIZE);
	const validObservations = observations.filter(
		observation => observation.at <= now + CLOCK_SLACK_MS && (isCue(observation) || isUsable(observation)),
	);
	return {
		...reduceObservations(track, track.buffer.slice(0, overflowCount), watches),
		at: now,
		buffer: [...track.buffer.slice(overflowCount), ...validObservations].sort(
			(one, other) => one.at - other.at,
		),
		watchedFrom: mapByKey(watches, ({ key }) => track.watchedFrom[key] ?? now - CLOCK_SLACK_MS),
		anchors: updateAnchors(track, validObservations.filter(isUsable), watches),
	};
}

/** The track with its buffer applied to `filter` and `visits`. Steps and plans are read from this. */
export const flushBuffer = (track, watches) => ({
	...track,
	...reduceObservations(track, track.buffer, watches),
	buffer: [],
});

/** The visits as they will stand if the pending jump is confirmed. */
export const predictVisits = (state, watches) =>
	mapByKey(watches, watch => reduceVisit(state, watch, state.filter.pending));
