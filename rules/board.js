import { priceLoad } from "./detention.js";
import { currentStop } from "./loadStatus.js";
import { getCustomerNotices, getFirstNoticeTime, noticePlan } from "./notices.js";
import { untoldDetention } from "./officeReminders.js";

/** The most loads that one request for the board's changed trucks can name. */
export const MOST_TRUCKS_BY_ID = 100;

const priceOnSite = (load, now) => priceLoad(load, now).stops[load.stops.indexOf(currentStop(load))];

/** Loads on site by when free time ends, with forfeited stops last. Time passing never changes this order. */
export const mostUrgentFirst = loads =>
	loads
		.map(load => ({ load, forfeited: false, ...priceOnSite(load) }))
		.sort(
			(a, b) => a.forfeited - b.forfeited || a.freeEndsAt - b.freeEndsAt || (a.load.id < b.load.id ? -1 : 1),
		)
		.map(({ load }) => load);

/** The detention that has built up at the open stops of these loads, and at how many of them. */
export function runningDetention(loads, now) {
	const amounts = loads.map(load => priceOnSite(load, now).cents).filter(Boolean);
	return { count: amounts.length, cents: amounts.reduce((sum, cents) => sum + cents, 0) };
}

/** What the customer knows of a truck on site, as `{state, at?}`: told, failed, sending, due, toCall or untold. */
export function brokerState(load, now) {
	const stop = currentStop(load);
	const unsent = getCustomerNotices(load, stop).find(notice => !notice.sentAt);
	const firstNoticeAt = getFirstNoticeTime(load, stop);
	if (firstNoticeAt) return { state: "told", at: firstNoticeAt };
	if (unsent) return { state: unsent.status === "failed" ? "failed" : "sending" };
	const [next] = noticePlan({ ...load, stops: [stop] }, now);
	if (!next) return { state: untoldDetention(load)?.from <= now ? "toCall" : "untold" };
	return next.at > now ? { state: "due", at: next.at } : { state: "sending" };
}
