import { priceLoad } from "./detention.js";
import { MINUTE, toMs } from "./units.js";

const WARNING_MS = 15 * MINUTE;

function phaseOf(forfeited, freeLeftMs) {
	if (forfeited) return "forfeited";
	if (freeLeftMs < 0) return "detention";
	return freeLeftMs <= WARNING_MS ? "warning" : "free";
}

/**
 * What the timers of an arrived stop read at `now`: its price, its `phase`
 * (free, warning, detention or forfeited), and its time on site split into early, free and over.
 */
export function stopClock(load, stop, now) {
	const price = priceLoad(load, now).stops[load.stops.findIndex(({ id }) => id === stop.id)];
	const arrivedAt = toMs(stop.arrivedAt);
	const endAt = Math.max(arrivedAt, toMs(stop.departedAt ?? load.cancelledAt ?? now));
	const onSiteMs = endAt - arrivedAt;
	const earlyMs = Math.min(onSiteMs, price.startAt - arrivedAt);
	const overMs = Math.max(0, endAt - price.freeEndsAt);
	return {
		...price,
		phase: phaseOf(price.forfeited, price.freeEndsAt - endAt),
		onSiteMs,
		earlyMs,
		freeUsedMs: onSiteMs - earlyMs - overMs,
		freeLeftMs: Math.max(0, price.freeEndsAt - endAt),
		overMs,
	};
}
