import { randomUUID } from "node:crypto";
import { packetName } from "@docktally/rules/claimLedger";
import pLimit from "p-limit";
import { runtime } from "../../config/runtime.js";
import { offThread } from "../../workers/pools.js";
import { storageFault } from "../documents/photoFiles.js";
import { packetPhotos } from "./packetPhotos.js";

const UNREADABLE = "The server can't read this PDF right now. Try again later.";
const UNSAVED = "The server can't store the PDF, so the claim was not sent. Its disk may be full.";

// However many are asked for at once, a process holds the photos of only one packet.
const inTurn = pLimit(1);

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
		? await runtime.photoStore.read(claim.packetKey).catch(storageFault(UNREADABLE))
		: await buildPacket(scope, claim),
});

/** Builds a draft's PDF and keeps it. Each try has a key of its own, so the loser of a race overwrites nothing. */
export async function storePacket(scope, claim) {
	const packetKey = `${claim.companyId}/claims/${claim.number}-${randomUUID()}.pdf`;
	const content = await buildPacket(scope, claim);
	await runtime.photoStore.write(packetKey, content).catch(storageFault(UNSAVED));
	return { packetKey, packetBytes: content.length };
}
