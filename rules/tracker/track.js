import { MINUTE } from "../units.js";
import { isUsable } from "./fixes.js";
import { NO_TRAIL, weighFix } from "./trail.js";
import { visitAfter, visitAfterCue } from "./visit.js";

// Batches come late, so this many sightings stay open to be put in order. It covers a whole debounce.
const RECENT_SIGHTINGS = 120;
// A receiver's clock and the phone's may differ by this much.
const CLOCK_SLACK_MS = MINUTE;
// A fix this soon after "I've arrived" shows where the truck stood.
const STOOD_WITHIN_MS = 10 * MINUTE;

/** The tracker's whole state, as plain data. `trail` and `visits` stand as they did before `recent`. */
export const NO_TRACK = { at: 0, recent: [], trail: NO_TRAIL, visits: {}, watchedFrom: {}, stoodAt: {} };

const isCue = sighting => "stopId" in sighting;

const byWatch = (watches, valueOf) => Object.fromEntries(watches.map(watch => [watch.key, valueOf(watch)]));

/** The circle that a stop is watched by: its facility's, or where the truck stood if the pin is a guess. */
export const fenceIn = (track, { fence, stop }) => fence ?? track.stoodAt[stop.id];

function visitThrough(track, watch, visit, sightings) {
	const fenced = { ...watch, fence: fenceIn(track, watch) };
	const from = watch.from ?? track.watchedFrom[watch.key];
	for (const sighting of sightings.filter(({ at }) => fenced.fence && at >= from)) {
		if (!isCue(sighting)) visit = visitAfter(visit, sighting, fenced);
		else if (sighting.stopId === watch.stop.id) visit = visitAfterCue(visit, sighting);
	}
	return visit;
}

function fold(track, sightings, watches) {
	let { trail } = track;
	const believed = sightings.flatMap(sighting => {
		if (isCue(sighting)) return trail.doubted.length ? [] : [sighting];
		const weighed = weighFix(trail, sighting);
		trail = weighed.trail;
		return weighed.believed;
	});
	const visits = byWatch(watches, watch =>
		visitThrough(track, watch, track.visits[watch.key] ?? {}, believed),
	);
	return { trail, visits };
}

function placesStood(track, fixes, watches) {
	const places = watches
		.filter(watch => !watch.fence)
		.map(({ stop, arrivedAt }) => {
			const fix = fixes.find(
				({ at }) => at >= arrivedAt - CLOCK_SLACK_MS && at <= arrivedAt + STOOD_WITHIN_MS,
			);
			const here = fix && { lat: fix.lat, lon: fix.lon, radiusM: stop.facility.radiusM };
			return [stop.id, track.stoodAt[stop.id] ?? here];
		});
	return Object.fromEntries(places);
}

/**
 * The reducer. A sighting is a fix, or a fence event as `{at, stopId, inside}`, and they may come in any
 * order. With nothing to watch, all is forgotten.
 */
export function observe(before, sightings, watches, now) {
	if (!watches.length) return NO_TRACK;
	// After the phone's clock is put back, what is kept would outrank every new fix.
	const track = before.at > now + CLOCK_SLACK_MS ? NO_TRACK : before;
	const overflow = Math.max(0, track.recent.length - RECENT_SIGHTINGS);
	const fresh = sightings.filter(one => one.at <= now + CLOCK_SLACK_MS && (isCue(one) || isUsable(one)));
	return {
		...fold(track, track.recent.slice(0, overflow), watches),
		at: now,
		recent: [...track.recent.slice(overflow), ...fresh].sort((one, other) => one.at - other.at),
		watchedFrom: byWatch(watches, ({ key }) => track.watchedFrom[key] ?? now - CLOCK_SLACK_MS),
		stoodAt: placesStood(track, fresh.filter(isUsable), watches),
	};
}

/** The track with its `trail` and `visits` brought up to the last sighting. Steps and plans are read from this. */
export const present = (track, watches) => ({ ...track, ...fold(track, track.recent, watches), recent: [] });

/** The visits as they will stand if a jump that is still in doubt proves real. */
export const likelyVisits = (state, watches) =>
	byWatch(watches, watch => visitThrough(state, watch, state.visits[watch.key], state.trail.doubted));
