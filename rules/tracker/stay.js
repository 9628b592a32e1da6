import { HOUR, MINUTE, SECOND } from "../units.js";
import { metersBetween } from "./fixes.js";

/** Longer than a red light, and than a receiver's usual lapse. */
export const SETTLED_MS = 3 * MINUTE;

// Few public roads run this near a dock, so a short stand here is a visit.
const STAND = { nearPinM: 75, ms: 15 * SECOND, withinM: 10, underMps: 1.5 };
// A truck that appears at the pin, unseen on its way in, may be a burst of bad fixes.
const FIXES_TO_APPEAR = 7;
// Crossing a large fence takes minutes, but at more than a yard's speed.
const YARD_SPEED_MPS = 4;
// A truck this early is often turned away at the gate, which takes less than this stay.
const EARLY = { ms: 2 * HOUR, stayMs: 20 * MINUTE };

export const isEarly = (at, { appointmentAt }) => appointmentAt - at > EARLY.ms;

/** Adds a fix to the time spent inside a fence. `unbroken` says that the truck has not been out since the last. */
export function stayAfter({ last, ms = 0, fixes, droveIn, stand } = {}, fix, { fence }, unbroken) {
	const isNearPin = metersBetween(fix, fence) <= STAND.nearPinM;
	if (!last || !unbroken) return { last: fix, ms, fixes: 1, droveIn: !isNearPin, stand: fix };
	const stands = metersBetween(stand, fix) <= STAND.withinM && !(fix.speedMps > STAND.underMps);
	return {
		last: fix,
		ms: ms + fix.at - last.at,
		fixes: fixes + 1,
		droveIn: droveIn || !isNearPin,
		stand: stands ? stand : fix,
		standsAtPin: stands && isNearPin && fix.at - stand.at >= STAND.ms,
	};
}

/** Whether the truck has evidently stopped here, where nothing more was heard of it for `silentMs`. */
export function hasStopped({ entry, stay }, watch, silentMs = 0) {
	if (isEarly(entry.at, watch)) return stay.ms >= EARLY.stayMs;
	const isSlow = metersBetween(entry.fix, stay.last) <= (YARD_SPEED_MPS * stay.ms) / SECOND;
	if (stay.ms >= SETTLED_MS && isSlow) return true;
	return stay.standsAtPin && (stay.droveIn || stay.fixes >= FIXES_TO_APPEAR || silentMs >= SETTLED_MS);
}
