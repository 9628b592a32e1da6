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

test("no run of moves overpays a claim, pays an unsent one, or loses track of a payment", () => {
	const property = fc.property(
		fc.nat(6),
		fc.array(anyMove, { maxLength: 30, size: "max" }),
		(cents, moves) => {
			const claim = { status: "draft", cents, paidCents: 0 };
			const entries = [];
			for (const move of moves) {
				if (moveRefusal(claim, move)) continue;
				assert.notEqual(claim.status, "void");
				const moved = move.kind === "paymentUndone" ? -lastStandingPayment(entries).cents : move.cents;
				Object.assign(claim, moveChanges(claim, { ...move, cents: moved, at: "now" }));
				if (move.kind.startsWith("payment")) entries.push({ kind: "payment", cents: moved });

				assert.equal(
					claim.paidCents,
					entries.reduce((sum, entry) => sum + entry.cents, 0),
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
