import { formatMoney } from "./format.js";
import { DAY, toMs } from "./units.js";

export const CLAIM_STATUS_LABELS = {
	draft: "Draft",
	sent: "Sent",
	approved: "Approved",
	disputed: "Disputed",
	partlyPaid: "Partly paid",
	paid: "Paid",
	writtenOff: "Written off",
	void: "Void",
};

export const UNPAID_STATUSES = ["sent", "approved", "disputed", "partlyPaid"];

/** The statuses that a dispatcher sets by hand. The rest follow from sending and from payments. */
export const MARKED_STATUSES = ["approved", "disputed", "writtenOff", "void"];

/** Unpaid claims by whole days since they were sent. */
export const AGE_BANDS = {
	current: { label: "0 to 30 days", from: 0, to: 30 },
	over30: { label: "31 to 60 days", from: 31, to: 60 },
	over60: { label: "61 to 90 days", from: 61, to: 90 },
	over90: { label: "Over 90 days", from: 91 },
};

export const packetName = claim => `detention-claim-${claim.number}.pdf`;

export const isDraft = claim => claim.status === "draft";

export const isUnpaid = claim => UNPAID_STATUSES.includes(claim.status);

export const balanceCents = claim => claim.cents - claim.paidCents;

export const owedCents = claim => (isUnpaid(claim) ? balanceCents(claim) : 0);

/** Whole days that a claim has gone unpaid, or null where nothing is owed. */
export const daysUnpaid = (claim, now) =>
	isUnpaid(claim) ? Math.max(0, Math.floor((toMs(now) - toMs(claim.sentAt)) / DAY)) : null;

function applyPayment(claim, { cents, at }) {
	const paidCents = claim.paidCents + cents;
	if (paidCents === claim.cents) return { status: "paid", paidCents, paidAt: at };
	return { status: "partlyPaid", paidCents, paidAt: null };
}

/** The payments among a claim's `entries` that have not been undone, oldest first. */
function getEffectivePayments(entries) {
	const payments = [];
	for (const entry of entries.filter(({ kind }) => kind === "payment")) {
		if (entry.cents > 0) payments.push(entry);
		else payments.pop();
	}
	return payments;
}

// Replays the ledger without the last payment, so that an approval, dispute or write-off is restored.
function revertLastPayment({ cents, entries }) {
	const keptPayments = getEffectivePayments(entries).slice(0, -1);
	const replayed = { status: "draft", cents, paidCents: 0, paidAt: null };
	for (const entry of entries) {
		if (entry.kind === "payment" && !keptPayments.includes(entry)) continue;
		Object.assign(replayed, MOVES[entry.kind]?.changes?.(replayed, entry));
	}
	const { status, paidCents, paidAt } = replayed;
	return { status, paidCents, paidAt };
}

const sending = {
	allowed: claim => isDraft(claim) || (isUnpaid(claim) && claim.mailFailed),
	changes: (claim, { at }) => (isDraft(claim) ? { status: "sent", sentAt: at } : {}),
	done: "sent",
};

const MOVES = {
	corrected: { allowed: isDraft, done: "corrected" },
	photoAsked: { allowed: isDraft, done: "added to" },
	sent: sending,
	markedSent: sending,
	followUp: { allowed: isUnpaid, done: "followed up" },
	approved: {
		allowed: ({ status }) => status === "sent" || status === "disputed",
		changes: claim => ({ status: claim.paidCents ? "partlyPaid" : "approved" }),
		done: "marked approved",
	},
	disputed: {
		allowed: claim => isUnpaid(claim) && claim.status !== "disputed",
		changes: () => ({ status: "disputed" }),
		done: "marked disputed",
	},
	payment: {
		// Money sometimes comes after it was given up on.
		allowed: claim => isUnpaid(claim) || (claim.status === "writtenOff" && Boolean(claim.sentAt)),
		changes: applyPayment,
		done: "paid",
	},
	paymentUndone: { allowed: claim => claim.paidCents > 0, changes: revertLastPayment, done: "marked unpaid" },
	writtenOff: {
		allowed: claim => isDraft(claim) || isUnpaid(claim),
		changes: () => ({ status: "writtenOff" }),
		done: "written off",
	},
	void: {
		allowed: claim => claim.status !== "void" && !claim.paidCents,
		changes: () => ({ status: "void" }),
		done: "voided",
	},
};

export const allowsMove = (claim, kind) => MOVES[kind].allowed(claim);

/** Why this move can't be made on this claim, or null if it can. */
export function moveRefusal(claim, { kind, cents }) {
	if (kind === "void" && claim.paidCents)
		return "A claim with a payment can't be voided. Undo the payment first.";
	if (!allowsMove(claim, kind)) {
		const status = CLAIM_STATUS_LABELS[claim.status].toLowerCase();
		const standing = isDraft(claim) ? "still a draft" : `already ${status}`;
		return `This claim is ${standing}, so it can't be ${MOVES[kind].done} now.`;
	}
	if (MOVES[kind] === sending && !claim.cents)
		return "There is nothing to claim. Correct the times or the terms first.";
	if (kind === "payment" && cents > balanceCents(claim))
		return `Only ${formatMoney(balanceCents(claim))} is still owed.`;
	return null;
}

/** What a move that `moveRefusal` lets through changes on the claim. Any move settles a failed mail. */
export const moveChanges = (claim, move) => ({
	...MOVES[move.kind].changes?.(claim, move),
	mailFailed: false,
});

/** The latest payment among a claim's entries that has not been undone. */
export const getLastEffectivePayment = entries => getEffectivePayments(entries).at(-1);
