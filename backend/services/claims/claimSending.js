import { isDraft } from "@docktally/rules/claimLedger";
import { runtime } from "../../config/runtime.js";
import { conflict, isRollbackCertain } from "../../errors.js";
import { requireMail } from "../mailService.js";
import { storePacket } from "../packet/packetService.js";
import { queueClaimMail } from "./claimDelivery.js";
import { checkMove, moveClaim } from "./claimMoves.js";
import { findClaim } from "./claimReader.js";

// The packet is built before the claim is locked, so that a slow one holds up neither the load nor a connection.
async function freezeAndMove(scope, draft, move, work) {
	const { id, revision, load, company, customer } = draft;
	const changes = { frozen: { load, company, customer }, ...(await storePacket(scope, draft)) };
	try {
		return await moveClaim(scope, id, { ...move, revision }, async tx => ({
			...(await work?.(tx)),
			changes,
		}));
	} catch (error) {
		if (isRollbackCertain(error)) await runtime.photoStore.remove(changes.packetKey);
		throw error;
	}
}

const issue = (scope, claim, move, work) =>
	isDraft(claim) ? freezeAndMove(scope, claim, move, work) : moveClaim(scope, claim.id, move, work);

async function findMovable(scope, id, move) {
	const claim = await findClaim(scope, id);
	checkMove(claim, move);
	return claim;
}

async function mailCustomer(scope, id, { to, ...move }) {
	const claim = await findMovable(scope, id, move);
	await requireMail(scope);
	const recipient = to ?? claim.recipient;
	if (!recipient) throw conflict("There is no address to send this to. Set who is billed, or enter one.");
	return issue(scope, claim, move, async tx => ({ entry: await queueClaimMail(tx, recipient) }));
}

export const sendClaim = (scope, id, input) => mailCustomer(scope, id, { ...input, kind: "sent" });

export const followUpClaim = (scope, id, input) => mailCustomer(scope, id, { ...input, kind: "followUp" });

export async function markClaimSent(scope, id, input) {
	const move = { ...input, kind: "markedSent" };
	return issue(scope, await findMovable(scope, id, move), move);
}
