import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getLastEffectivePayment, isUnpaid, moveChanges, moveRefusal } from "../claimLedger.js";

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
			? { kind: "payment", cents: -getLastEffectivePayment(claim.entries).cents }
			: { ...move, at: "now" };
	return {
		...claim,
		...moveChanges(claim, { ...entry, kind: move.kind }),
		entries: [...claim.entries, entry],
	};
}

/** Calls `checkClaim(claim, previousClaim)` after each accepted move of random sequences. */
function assertAfterEachMove(checkClaim) {
	const anyMoves = fc.array(anyMove, { maxLength: 30, size: "max" });
	const property = fc.property(fc.nat(6), anyMoves, (cents, moves) => {
		let claim = createDraft(cents);
		for (const move of moves) {
			if (moveRefusal(claim, move)) continue;
			const previousClaim = claim;
			claim = applyMove(claim, move);
			checkClaim(claim, previousClaim);
		}
	});
	fc.assert(property, { seed: 5, numRuns: 1000 });
}

test("a void claim accepts no move", () => {
	assertAfterEachMove((claim, previousClaim) => assert.notEqual(previousClaim.status, "void"));
});

test("no move changes the claimed amount", () => {
	assertAfterEachMove((claim, previousClaim) => assert.equal(claim.cents, previousClaim.cents));
});

test("paidCents is the sum of the payment entries", () => {
	assertAfterEachMove(({ paidCents, entries }) => {
		const payments = entries.filter(({ kind }) => kind === "payment");
		const expectedCents = payments.reduce((sum, entry) => sum + entry.cents, 0);
		assert.equal(paidCents, expectedCents);
	});
});

test("paidCents stays between 0 and the claimed amount", () => {
	assertAfterEachMove(({ paidCents, cents }) => assert.ok(paidCents >= 0 && paidCents <= cents));
});

test("a claim is paid exactly when its whole amount has been received", () => {
	assertAfterEachMove(({ status, paidCents, cents }) => {
		assert.equal(status === "paid", cents > 0 && paidCents === cents);
	});
});

test("paidAt is set exactly when a claim is paid", () => {
	assertAfterEachMove(({ status, paidAt }) => assert.equal(status === "paid", Boolean(paidAt)));
});

test("only a sent claim with an amount can be owed or paid", () => {
	assertAfterEachMove(claim => {
		if (isUnpaid(claim) || claim.paidCents) assert.ok(claim.sentAt && claim.cents);
	});
});
