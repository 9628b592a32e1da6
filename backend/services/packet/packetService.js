import { randomUUID } from "node:crypto";
import { packetName } from "@docktally/rules/claimLedger";
import pLimit from "p-limit";
import { logger } from "../../config/logger.js";
import { runtime } from "../../config/runtime.js";
import { unavailable } from "../../errors.js";
import { offThread } from "../../workers/pools.js";
import { packetPhotos } from "./packetPhotos.js";

// However many are asked for at once, a process holds the photos of only two packets.
const inTurn = pLimit(2);

const storageFault = message => err => {
	logger.error({ err }, message);
	throw unavailable(`${message} Try again in a moment.`);
};

async function buildPacket(scope, claim) {
	const attributes = ["name", "email"];
	const contact = await scope.users.findOne({ where: { id: scope.actor.id ?? null }, attributes, raw: true });
	return inTurn(async () => {
		const photos = await packetPhotos(claim.load.documents);
		return Buffer.from(await offThread("packet", { claim, contact, photos, at: claim.sentAt ?? Date.now() }));
	});
}

/** A claim's PDF as `{filename, content}`: the bytes that were sent, or else what would be sent now. */
export const packetOf = async (scope, claim) => ({
	filename: packetName(claim),
	content: claim.packetKey
		? await runtime.photoStore.read(claim.packetKey).catch(storageFault("The packet could not be read."))
		: await buildPacket(scope, claim),
});

/** Builds a draft's PDF and keeps it. Each try has a key of its own, so the loser of a race overwrites nothing. */
export async function storePacket(scope, claim) {
	const packetKey = `${claim.companyId}/claims/${claim.number}-${randomUUID()}.pdf`;
	const content = await buildPacket(scope, claim);
	await runtime.photoStore.write(packetKey, content).catch(storageFault("The packet could not be saved."));
	return { packetKey, packetBytes: content.length };
}
