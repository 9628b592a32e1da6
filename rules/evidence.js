import { dotted, formatDistance, formatMinutes } from "./format.js";
import { MINUTE } from "./units.js";

const CLOCK_TOLERANCE_MS = 2 * MINUTE;

const NOUNS = { arrive: "arrival", checkIn: "check-in", atDoor: "at-door time", depart: "departure" };

const hasFix = event => Number.isFinite(event.distanceM);

/** GPS, Manual, Estimated or Corrected. */
export function sourceLabel({ source, estimated, corrected }) {
	if (corrected) return "Corrected";
	if (estimated) return "Estimated";
	return source === "gps" ? "GPS" : "Manual";
}

/** Why a step's time is an estimate. */
export const estimateNote = ({ kind }) =>
	kind === "depart"
		? "Estimated, since the phone missed the exit"
		: "Estimated from the first GPS fix on site";

/** "85 m from the pin · ±8 m · 300 m fence", or "" for a step with no fix. */
export function evidenceLine(event) {
	if (!hasFix(event)) return "";
	return dotted(
		`${formatDistance(event.distanceM)} from the pin`,
		event.accuracyM && `±${formatDistance(event.accuracyM)}`,
		event.fence && `${event.fence.radiusM} m fence`,
	);
}

/** Whether the fix puts the truck outside the fence even after allowing for its accuracy. */
export const isFarFromDock = event =>
	hasFix(event) &&
	Boolean(event.fence) &&
	!event.fence.approximate &&
	event.distanceM - (event.accuracyM ?? 0) > event.fence.radiusM;

/** What a broker would question about a recorded step, in sentences. */
export function eventDoubts(event) {
	const noun = NOUNS[event.kind] ?? "step";
	const skewMs = Math.abs(event.clockSkewMs ?? 0);
	return [
		event.source === "manual" &&
			isFarFromDock(event) &&
			`The ${noun} was tapped ${formatDistance(event.distanceM)} from the dock.`,
		event.mocked && `The phone reported a mock location at the ${noun}.`,
		skewMs > CLOCK_TOLERANCE_MS &&
			`The phone's clock was ${formatMinutes(Math.round(skewMs / MINUTE))} ${event.clockSkewMs > 0 ? "fast" : "slow"} when it sent the ${noun}.`,
	].filter(Boolean);
}
