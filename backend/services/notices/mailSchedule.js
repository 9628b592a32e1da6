import { isDeepStrictEqual } from "node:util";
import { noticePlan } from "@docktally/rules/notices";
import { reminderPlan } from "@docktally/rules/officeReminders";
import { SECOND } from "@docktally/rules/units";
import { runtime } from "../../config/runtime.js";
import { enqueue } from "../../jobs/enqueue.js";

// A phone that regains signal sends a whole stop in a burst, and only the end of it is news.
const SETTLE_MS = 10 * SECOND;

// A load has one such job at a time, dated when its next mail is due.
const review = ({ id }, runAt) => ({
	task: "reviewLoadMail",
	payload: { loadId: id },
	key: `loadMail:${id}`,
	runAt,
});

const dueTimes = ({ notices, reminders }) => [...notices, ...reminders].map(({ at }) => at);

/** With no mail server, a notice is still tried so that its failure shows. A reminder is not. */
export const mailPlan = (load, now) => ({
	notices: noticePlan(load, now),
	reminders: runtime.mailer ? reminderPlan(load, now) : [],
});

export async function scheduleMail(tx, load, before) {
	const now = Date.now();
	const plan = mailPlan(load, now);
	const times = dueTimes(plan);
	if (!times.length || (before && isDeepStrictEqual(plan, mailPlan(before, now)))) return;
	await enqueue(tx, [review(load, Math.max(Math.min(...times), now + SETTLE_MS))]);
}

/** Dates the next review, once all that was due by `now` has been queued. */
export async function scheduleRest(tx, load, plan, now) {
	const times = dueTimes(plan).filter(at => at > now);
	if (times.length) await enqueue(tx, [review(load, Math.min(...times))]);
}

export const reviewMailSoon = (tx, loads) =>
	enqueue(
		tx,
		loads.map(load => review(load, Date.now() + SETTLE_MS)),
	);
