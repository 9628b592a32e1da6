import { MINUTE } from "../units.js";
import { metersBetween } from "./fixes.js";
import { SETTLED_MS } from "./stay.js";

// Only a fix this close in time to "I've arrived" shows where the dock is.
const TAP_WINDOW = { beforeMs: MINUTE, afterMs: 10 * MINUTE };

/**
 * Locates a stop whose pin is only a guess. An anchor is `{candidate}`, a fix taken near the tap, until a
 * later `fix` agrees with it, and from then `{fence}`. One outlier therefore cannot position the fence.
 */
export function updateAnchor(anchor, fix, { arrivedAt, stop }) {
	const { candidate, fence } = anchor;
	const { radiusM } = stop.facility;
	if (fence) return anchor;
	if (candidate && metersBetween(candidate, fix) <= radiusM) {
		const isConfirmed = fix.at - candidate.at >= SETTLED_MS;
		return isConfirmed ? { fence: { lat: fix.lat, lon: fix.lon, radiusM } } : anchor;
	}
	const isNearTap = fix.at >= arrivedAt - TAP_WINDOW.beforeMs && fix.at <= arrivedAt + TAP_WINDOW.afterMs;
	return isNearTap ? { candidate: fix } : anchor;
}
