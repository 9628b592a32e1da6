import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isUnpaid, lastStandingPayment, moveChanges, moveRefusal } from "../claimLedger.js";

const KINDS = [
	"sent",
	"markedSent",
	"approved",
	"disputed",
	"payment",
	"paymentUndone",
	"writtenOff",
	"void",
];

const anyMove = fc.record({
	kind: fc.oneof(fc.constantFrom(...KINDS), fc.constantFrom("sent", "payment", "paymentUndone")),
	cents: fc.integer({ min: 1, max: 4 }),
});

const createDraft = cents => ({ status: "draft", cents, paidCents: 0, entries: [] });

function applyMove(claim, move) {
	const entry =
		move.kind === "paymentUndone"
			? { kind: "payment", cents: -lastStandingPayment(claim.entries).cents }
			: { ...move, at: "now" };
	return {
		...claim,
		...moveChanges(claim, { ...entry, kind: move.kind }),
		entries: [...claim.entries, entry],
	};
}

test("no sequence of moves overpays a claim, pays an unsent one, or loses a payment", () => {
	const property = fc.property(
		fc.nat(6),
		fc.array(anyMove, { maxLength: 30, size: "max" }),
		(cents, moves) => {
			let claim = createDraft(cents);
			for (const move of moves) {
				if (moveRefusal(claim, move)) continue;
				assert.notEqual(claim.status, "void");
				claim = applyMove(claim, move);

				const payments = claim.entries.filter(({ kind }) => kind === "payment");
				assert.equal(
					claim.paidCents,
					payments.reduce((sum, entry) => sum + entry.cents, 0),
				);
				assert.ok(claim.paidCents >= 0 && claim.paidCents <= cents);
				assert.equal(claim.status === "paid", cents > 0 && claim.paidCents === cents);
				assert.equal(claim.status === "paid", Boolean(claim.paidAt));
				if (isUnpaid(claim) || claim.paidCents) assert.ok(claim.sentAt && cents);
			}
		},
	);
	fc.assert(property, { seed: 5, numRuns: 1000 });
});
