import { priceLoad } from "./detention.js";
import { DAY, latest, MINUTE, toMs } from "./units.js";

/** How long a notice is worth sending: enough for a phone that was off over a weekend. */
export const NOTICE_LIFE_MS = 3 * DAY;

/** The mails about one stop, in the only order in which they go. */
const MAILED_KINDS = ["warning", "started", "departed"];

export const NOTICE_LABELS = {
	warning: "Free time ending",
	started: "Detention started",
	departed: "Final times",
	call: "Phone call",
};

export const noticesAt = (load, stop) => load.notices.filter(notice => notice.stopId === stop.id);

const isForCustomer = (load, { customerId }) => !customerId || customerId === load.customer?.id;

/** The stop's calls, and its mails to the load's current customer. Mails to a previous customer are excluded. */
export const getCustomerNotices = (load, stop) =>
	noticesAt(load, stop).filter(notice => isForCustomer(load, notice));

/** When the customer first heard about this stop, by mail or by phone. */
export const getFirstNoticeTime = (load, stop) =>
	getCustomerNotices(load, stop).find(notice => notice.sentAt)?.sentAt;

function isOwedFinalTimes(load, stop, cents) {
	const departure = load.events.find(({ stopId, kind }) => stopId === stop.id && kind === "depart");
	const knownAt = stop.departedAt ? departure?.receivedAt : load.cancelledAt;
	if (knownAt && toMs(knownAt) < toMs(load.customer.noticesSince)) return false;
	// Whoever heard that detention had begun also hears that it came to nothing.
	return cents > 0 || getCustomerNotices(load, stop).some(({ kind, sentAt }) => kind === "started" && sentAt);
}

// Each mail that the stop's record calls for, with the moment from which it is true.
function milestones(load, stop, { freeEndsAt, forfeited, cents }) {
	if (!load.customer?.noticesOn || !stop.arrivedAt || forfeited) return [];
	const endedAt = stop.departedAt ?? load.cancelledAt;
	if (endedAt) return isOwedFinalTimes(load, stop, cents) ? [{ kind: "departed", at: toMs(endedAt) }] : [];
	const warnAt = latest(stop.arrivedAt, freeEndsAt - load.customer.noticeLeadMinutes * MINUTE);
	const started = { kind: "started", at: freeEndsAt };
	return warnAt < freeEndsAt ? [{ kind: "warning", at: warnAt }, started] : [started];
}

/**
 * The mails that the customer has yet to get, as `{stopId, kind, at}`. One dated up to `now` is due, and
 * a stop has at most one such: the latest that is true. The rest come due unless the record changes.
 */
export function noticePlan(load, now) {
	const prices = priceLoad(load).stops;
	return load.stops.flatMap((stop, index) => {
		const reached = Math.max(...getCustomerNotices(load, stop).map(({ kind }) => MAILED_KINDS.indexOf(kind)));
		const mails = milestones(load, stop, prices[index]);
		const current = mails.findLast(({ at }) => at <= now);
		return mails
			.filter(mail => mail.at > now || (mail === current && now - mail.at < NOTICE_LIFE_MS))
			.filter(({ kind }) => MAILED_KINDS.indexOf(kind) > reached)
			.map(mail => ({ stopId: stop.id, ...mail }));
	});
}

/** Whether a mail that has waited, as for a mail server that was down, is still the one to send. */
export function isStillDue(load, notice, now) {
	if (!isForCustomer(load, notice)) return false;
	const others = load.notices.filter(({ id }) => id !== notice.id);
	return noticePlan({ ...load, notices: others }, now).some(
		({ stopId, kind, at }) => stopId === notice.stopId && kind === notice.kind && at <= now,
	);
}
