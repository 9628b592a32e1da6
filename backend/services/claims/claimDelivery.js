import { randomUUID } from "node:crypto";
import { isUnpaid } from "@docktally/rules/claimLedger";
import { logger } from "../../config/logger.js";
import { enqueue } from "../../jobs/enqueue.js";
import { announceLoads } from "../loads/loadChanges.js";
import { loadThread } from "../loads/loadThread.js";
import { deliverMail } from "../mailService.js";
import { packetOf } from "../packet/packetService.js";
import { claimLetter } from "./claimLetter.js";
import { lockClaim } from "./claimMoves.js";
import { findClaim } from "./claimReader.js";

// The queue waits longer after each try. Eight span about half an hour, so a deadline can still be met.
const MAIL_TRIES = 8;

/** Queues a claim's mail, and gives the part of its ledger entry that follows the delivery. */
export async function queueClaimMail(tx, recipient) {
	const id = randomUUID();
	await enqueue(tx, [{ task: "mailClaim", payload: { entryId: id }, maxAttempts: MAIL_TRIES }]);
	return { id, recipient, mailStatus: "queued" };
}

const settle = (scope, { id, claimId }, mailStatus) =>
	scope.transaction(async tx => {
		const claim = await lockClaim(tx, claimId);
		await tx.claimEntries.update({ mailStatus }, { id });
		await tx.claims.update({ mailFailed: mailStatus === "failed" && isUnpaid(claim) }, { id: claimId });
		announceLoads(tx, [claim.load]);
	});

async function deliver(scope, claim, entry) {
	const sender = await scope.users.find(entry.userId);
	const { contactEmail } = claim.load;
	await deliverMail(scope, {
		...loadThread(claim.load, claim.company.name, `claim.${entry.id}`),
		to: entry.recipient,
		cc: contactEmail === entry.recipient ? null : contactEmail,
		replyTo: sender.email && { name: sender.name, address: sender.email },
		text: claimLetter(claim, entry, sender),
		attachments: [await packetOf(scope, claim)],
	});
}

export async function mailClaim(scope, { entryId }, { lastTry }) {
	const entry = await scope.claimEntries.find(entryId, { raw: true });
	if (entry.mailStatus !== "queued") return;
	const claim = await findClaim(scope, entry.claimId);
	// It was voided, or settled before its reminder, while the mail waited.
	if (claim.status === "void" || (entry.kind === "followUp" && !isUnpaid(claim)))
		return settle(scope, entry, "failed");
	try {
		await deliver(scope, claim, entry);
	} catch (err) {
		const refusedForGood = err.responseCode >= 500;
		if (!lastTry && !refusedForGood) throw err;
		logger.warn({ err }, "A claim's mail failed");
		return settle(scope, entry, "failed");
	}
	await settle(scope, entry, "sent");
}
