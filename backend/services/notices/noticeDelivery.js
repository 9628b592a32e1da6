import { isStillDue } from "@docktally/rules/notices";
import { MINUTE } from "@docktally/rules/units";
import { Refusal } from "../../errors.js";
import { enqueue } from "../../jobs/enqueue.js";
import { afterLoadChange, announceLoads } from "../loads/loadChanges.js";
import { findLoad, lockLoad } from "../loads/loadReader.js";
import { loadThread } from "../loads/loadThread.js";
import { deliverMail } from "../mailService.js";
import { noticeText } from "./noticeText.js";
import { replyAddress } from "./replyAddress.js";

// The queue waits e^n seconds after the nth try. Four take half a minute, so a failure shows while there is
// still time to phone. Ten more then cover a mail server that is away for over three hours.
const TRIES = { queued: 4, failed: 10 };

export const enqueueNotice = (tx, { id, status }, runAt) =>
	enqueue(tx, [
		{ task: "sendNotice", payload: { id }, key: `notice:${id}`, maxAttempts: TRIES[status], runAt },
	]);

async function recipientsOf(scope, load) {
	const { noticeEmail, email } = await scope.customers.find(load.customerId);
	return [...new Set([noticeEmail ?? email, load.contactEmail].filter(Boolean))].join(", ");
}

/** Logs a notice and queues its mail, in place of any earlier one of the stop that has not gone. */
export async function queueNotice(tx, load, { stopId, kind }) {
	await tx.notices.destroy({ loadId: load.id, stopId, sentAt: null });
	const recipient = await recipientsOf(tx, load);
	await enqueueNotice(
		tx,
		await tx.notices.create({
			loadId: load.id,
			customerId: load.customerId,
			stopId,
			kind,
			status: "queued",
			recipient,
		}),
	);
	announceLoads(tx, [load]);
}

async function mailNotice(scope, load, { stopId, kind }, to) {
	const company = await scope.companies.find(load.companyId);
	const replyTo = await replyAddress(scope, load.id);
	const stop = load.stops.find(({ id }) => id === stopId);
	await deliverMail(scope, {
		...loadThread(load, company.name, `${kind}.${stopId}`),
		to,
		replyTo,
		text: noticeText({ kind, load, stop, company, dispatcherName: replyTo?.name }),
	});
}

function reasonFor(error) {
	if (error instanceof Refusal) return error.message;
	return error.code === "EENVELOPE"
		? "The mail server refused the address."
		: "The mail server did not take it.";
}

const showFailure = (scope, load, id, error) =>
	scope.transaction(async tx => {
		const failed = await tx.notices.update(
			{ status: "failed", note: reasonFor(error) },
			{ id, status: "queued" },
		);
		for (const notice of failed) await enqueueNotice(tx, notice, Date.now() + MINUTE);
		announceLoads(tx, [load]);
	});

// What is due next depends on what has gone, and the record may have moved on meanwhile.
const changeLog = (scope, loadId, change) =>
	scope.transaction(async tx => {
		await lockLoad(tx, loadId);
		await change(tx.notices);
		await afterLoadChange(tx, await findLoad(tx, loadId));
	});

/** Writes the mail from the record as it stands, so a retry never sends what has stopped being true. */
export async function sendNotice(scope, { id }, { lastTry }) {
	const notice = await scope.notices.findOne({ where: { id, sentAt: null } });
	if (!notice) return;
	const load = await findLoad(scope, notice.loadId);
	if (!isStillDue(load, notice, Date.now())) {
		return changeLog(scope, load.id, notices => notices.destroy({ id, sentAt: null }));
	}

	const recipient = await recipientsOf(scope, load);
	try {
		await mailNotice(scope, load, notice, recipient);
	} catch (error) {
		if (lastTry) return showFailure(scope, load, id, error);
		throw error;
	}
	// A later notice may have taken this one's place while it was on its way.
	const sent = { status: "sent", sentAt: new Date(), recipient, note: null };
	await changeLog(scope, load.id, notices =>
		notices.bulkCreate([{ ...notice.get(), ...sent }], { updateOnDuplicate: Object.keys(sent) }),
	);
}
