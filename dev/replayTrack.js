import { RADIUS_M } from "@docktally/rules/limits";
import { addObservations, flushBuffer, NO_TRACK } from "@docktally/rules/tracker/track";
import { DAY, toIso, toMs } from "@docktally/rules/units";
import { thinTrack } from "./thinTrack.js";

// A phone drops misdated fixes by its own clock. A file has none, so its clock spans this much around its median.
const CLOCK_RANGE_MS = 7 * DAY;

function getMedianTime(fixes) {
	const times = fixes.map(({ at }) => at).filter(Number.isFinite);
	return times.sort((one, other) => one - other)[Math.floor(times.length / 2)];
}

/** Runs the tracker over one track. With `eventDelayMs`, the fixes are first thinned to a background Android's. */
export function replayTrack({ id, facility, fixes: rawFixes }, eventDelayMs) {
	const fixes = rawFixes.map(fix => ({ ...fix, at: toMs(fix.at) }));
	const medianAt = getMedianTime(fixes);
	const fence = { radiusM: RADIUS_M.default, ...facility };
	const watch = { key: "stop", stop: { id }, fence, from: medianAt - CLOCK_RANGE_MS };
	const batch = eventDelayMs === undefined ? fixes : thinTrack(fixes, watch, eventDelayMs);
	// A file does not say when each fix reached the phone, so they come as one late batch.
	const track = addObservations(NO_TRACK, batch, [watch], medianAt + CLOCK_RANGE_MS);
	const { entry, stayed, exit, gone } = flushBuffer(track, [watch]).visits.stop;
	return { id, arrivedAt: stayed ? toIso(entry.at) : null, departedAt: gone ? toIso(exit.at) : null };
}
