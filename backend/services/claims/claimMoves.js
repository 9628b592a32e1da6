import { getLastEffectivePayment, moveChanges, moveRefusal } from "@docktally/rules/claimLedger";
import { conflict } from "../../errors.js";
import { afterLoadChange } from "../loads/loadChanges.js";
import { findLoad, lockLoad } from "../loads/loadReader.js";
import { findClaim } from "./claimReader.js";

export function checkMove(claim, move) {
	const refusal = moveRefusal(claim, move);
	if (refusal) throw conflict(refusal);
	if (move.revision !== undefined && move.revision !== claim.revision)
		throw conflict("This claim has just changed. Go back to it and look it over first.");
}

/** A claim is locked by its load, so that a late step and a move take turns. */
export async function lockClaim(tx, id) {
	const { loadId } = await tx.claims.find(id, { attributes: ["loadId"] });
	await lockLoad(tx, loadId);
	return findClaim(tx, id);
}

/**
 * Makes a move `{kind, revision?, note?, cents?, at?}` and enters it in the ledger. Returns the claim.
 * `work(tx, claim)` does the rest of the move, and may give more `changes` to the claim and more of the `entry`.
 */
export const moveClaim = (scope, id, move, work) =>
	scope.transaction(async tx => {
		const claim = await lockClaim(tx, id);
		checkMove(claim, move);
		const { changes, entry } = (await work?.(tx, claim)) ?? {};
		const datedMove = { at: new Date(), ...move };
		await tx.claims.update(
			{ ...moveChanges(claim, datedMove), ...changes, revision: claim.revision + 1 },
			{ id },
		);
		await tx.claimEntries.create({ ...datedMove, ...entry, claimId: id, userId: tx.actor.id });
		await afterLoadChange(tx, await findLoad(tx, claim.loadId));
		return findClaim(tx, id);
	});

// Dated as the payment was, so that the two cancel out in any period.
export const undoPayment = (scope, id, move) =>
	moveClaim(scope, id, { ...move, kind: "paymentUndone" }, (tx, claim) => {
		const { cents, at } = getLastEffectivePayment(claim.entries);
		return { entry: { kind: "payment", cents: -cents, at } };
	});
