import { isStillDue } from "@docktally/rules/notices";
import { MINUTE } from "@docktally/rules/units";
import { Refusal } from "../../errors.js";
import { enqueue } from "../../jobs/enqueue.js";
import { deliverCustomerMail } from "../loads/customerMail.js";
import { afterLoadChange, announceLoads } from "../loads/loadChanges.js";
import { findLoad, lockLoad } from "../loads/loadReader.js";
import { getThreadHeaders } from "../loads/loadThread.js";
import { noticeText } from "./noticeText.js";
import { replyAddress } from "./replyAddress.js";

// The backoff is e^n seconds after attempt n. Four take half a minute, so a failure shows while there is still
// time to phone. Ten more cover an SMTP outage of over three hours. The job's own limit is higher, so that a
// crash during the last attempt doesn't leave the notice "queued".
const MAX_ATTEMPTS_BY_STATUS = { queued: 4, failed: 10 };

export const enqueueNotice = (tx, { id }, runAt) =>
	enqueue(tx, [{ task: "sendNotice", payload: { id }, key: `notice:${id}`, runAt }]);

async function findNoticeAddress(scope, customerId) {
	const { noticeEmail, email } = await scope.customers.find(customerId);
	return noticeEmail ?? email;
}

/** Logs a notice and queues its mail, replacing any unsent notice of the stop. */
export async function queueNotice(tx, load, { stopId, kind }) {
	const { id: loadId, customerId } = load;
	await tx.notices.destroy({ loadId, stopId, sentAt: null });
	const recipient = await findNoticeAddress(tx, customerId);
	const notice = await tx.notices.create({ loadId, customerId, stopId, kind, status: "queued", recipient });
	await enqueueNotice(tx, notice);
	announceLoads(tx, [load]);
}

/** Resolves to the notice's `recipient`, the addresses that were accepted, and a `note` if the copy was rejected. */
async function mailNotice(scope, load, { id, stopId, kind, copiedTo }) {
	const company = await scope.companies.find(load.companyId);
	const replyTo = await replyAddress(scope, load.id);
	const to = await findNoticeAddress(scope, load.customerId);
	const stop = load.stops.find(stop => stop.id === stopId);
	const message = {
		...getThreadHeaders(load, company.name, `${kind}.${id}`),
		to,
		replyTo,
		text: noticeText({ kind, load, stop, company, dispatcherName: replyTo?.name }),
	};
	const rejectedCopy = await deliverCustomerMail(scope, message, {
		contactEmail: load.contactEmail,
		copiedTo,
		saveCopiedTo: address => scope.notices.update({ copiedTo: address }, { id }),
	});
	if (rejectedCopy) return { recipient: to, note: `The mail server refused the copy to ${rejectedCopy}.` };
	const hasCopy = load.contactEmail && load.contactEmail !== to;
	return { recipient: hasCopy ? `${to}, ${load.contactEmail}` : to, note: null };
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
export async function sendNotice(scope, { id }, { attempt }) {
	const notice = await scope.notices.findOne({ where: { id, sentAt: null } });
	if (!notice) return;
	const load = await findLoad(scope, notice.loadId);
	if (!isStillDue(load, notice, Date.now())) {
		return changeLog(scope, load.id, notices => notices.destroy({ id, sentAt: null }));
	}

	let delivery;
	try {
		delivery = await mailNotice(scope, load, notice);
	} catch (error) {
		if (attempt < MAX_ATTEMPTS_BY_STATUS[notice.status]) throw error;
		return showFailure(scope, load, id, error);
	}
	// An upsert, because a later notice may have replaced this row during the send.
	const sent = { status: "sent", sentAt: new Date(), ...delivery };
	await changeLog(scope, load.id, notices =>
		notices.bulkCreate([{ ...notice.get(), ...sent }], { updateOnDuplicate: Object.keys(sent) }),
	);
}
