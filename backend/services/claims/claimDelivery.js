import { randomUUID } from "node:crypto";
import { isUnpaid } from "@docktally/rules/claimLedger";
import { logger } from "../../config/logger.js";
import { enqueue } from "../../jobs/enqueue.js";
import { deliverCustomerMail } from "../loads/customerMail.js";
import { announceLoads } from "../loads/loadChanges.js";
import { getThreadHeaders } from "../loads/loadThread.js";
import { packetOf } from "../packet/packetService.js";
import { claimLetter } from "./claimLetter.js";
import { lockClaim } from "./claimMoves.js";
import { findClaim } from "./claimReader.js";

// With the queue's exponential backoff these span about half an hour, so a deadline can still be met.
// The job's own limit is higher, so that a crash during the last attempt doesn't leave the entry "queued".
const MAX_ATTEMPTS = 8;

/** Queues a claim's mail, and gives the part of its ledger entry that follows the delivery. */
export async function queueClaimMail(tx, recipient) {
	const id = randomUUID();
	await enqueue(tx, [{ task: "mailClaim", payload: { entryId: id } }]);
	return { id, recipient, mailStatus: "queued" };
}

const settle = (scope, { id, claimId }, mailStatus) =>
	scope.transaction(async tx => {
		const claim = await lockClaim(tx, claimId);
		await tx.claimEntries.update({ mailStatus }, { id });
		await tx.claims.update({ mailFailed: mailStatus === "failed" && isUnpaid(claim) }, { id: claimId });
		announceLoads(tx, [claim.load]);
	});

async function deliverEntry(scope, claim, entry) {
	const sender = await scope.users.find(entry.userId);
	const message = {
		...getThreadHeaders(claim.load, claim.company.name, `claim.${entry.id}`),
		to: entry.recipient,
		replyTo: sender.email && { name: sender.name, address: sender.email },
		text: claimLetter(claim, entry, sender),
		attachments: [await packetOf(scope, claim)],
	};
	await deliverCustomerMail(scope, message, {
		contactEmail: claim.load.contactEmail,
		copiedTo: entry.copiedTo,
		saveCopiedTo: copiedTo => scope.claimEntries.update({ copiedTo }, { id: entry.id }),
	});
}

export async function mailClaim(scope, { entryId }, { attempt }) {
	const entry = await scope.claimEntries.find(entryId, { raw: true });
	if (entry.mailStatus !== "queued") return;
	const claim = await findClaim(scope, entry.claimId);
	// It was voided, or settled before its reminder, while the mail waited.
	if (claim.status === "void" || (entry.kind === "followUp" && !isUnpaid(claim)))
		return settle(scope, entry, "failed");
	try {
		await deliverEntry(scope, claim, entry);
	} catch (err) {
		const isPermanentFailure = err.responseCode >= 500;
		if (attempt < MAX_ATTEMPTS && !isPermanentFailure) throw err;
		logger.warn({ err }, "A claim's mail failed");
		return settle(scope, entry, "failed");
	}
	await settle(scope, entry, "sent");
}
