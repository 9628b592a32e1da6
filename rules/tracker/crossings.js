import { MINUTE, SECOND } from "../units.js";
import { metersBetween, TOP_SPEED_MPS } from "./fixes.js";

// A crossing is `{at, fix, estimated}`: when it is dated, the fix that backs it, and whether it went unseen.

// Even a phone in the background reports more often than this, so it was off or the app was stopped.
const SILENCE_MS = 30 * MINUTE;
// Nearer than this, the truck can only just have left.
const FAR_M = 5000;
// With no fence event, it takes a fix outside this recently to say that the entry was seen.
const JUST_OUTSIDE_MS = 5 * MINUTE;

/** Dates an entry at its first fix, or at the system's Enter if no fix could be had then. */
export function dateEntry(fix, { cue, lastOutside }) {
	const wasCued = cue?.inside && fix.at - cue.at < SILENCE_MS;
	const at = wasCued ? cue.at : fix.at;
	const maxGapMs = wasCued ? SILENCE_MS : JUST_OUTSIDE_MS;
	return { at, fix, estimated: !lastOutside || at - lastOutside.at > maxGapMs };
}

/** Dates an exit at its first fix. For a truck long gone, at the system's Exit or the last sign of it. */
export function dateExit(fix, { cue, stay }, { fence, lastStepAt }) {
	const beyondM = metersBetween(fix, fence) - fence.radiusM;
	if (beyondM + fence.radiusM <= FAR_M) return { at: fix.at, fix, estimated: false };
	const latestExitAt = fix.at - Math.round(beyondM / TOP_SPEED_MPS) * SECOND;
	// Every launch replays an Exit, so one counts only if the truck could have come from the fence since.
	if (cue && !cue.inside && cue.at <= latestExitAt) return { at: cue.at, fix, estimated: false };
	const lastSignAt = Math.max(stay?.last.at ?? 0, lastStepAt ?? 0);
	if (fix.at - lastSignAt >= SILENCE_MS) return { at: lastSignAt, fix: stay?.last ?? fix, estimated: true };
	// The shortest possible drive to `fix` is not billed. A jump has no drive to subtract.
	return latestExitAt > lastSignAt
		? { at: latestExitAt, fix, estimated: true }
		: { at: fix.at, fix, estimated: false };
}
