import { randomUUID } from "node:crypto";
import { packetName } from "@docktally/rules/claimLedger";
import pLimit from "p-limit";
import { runtime } from "../../config/runtime.js";
import { runMediaTask } from "../../workers/pools.js";
import { readPhoto, storageFault } from "../documents/photoFiles.js";

const UNREADABLE = "The server can't read this PDF right now. Try again later.";
const UNSAVED = "The server can't store the PDF, so the claim was not sent. Its disk may be full.";

// Base64 with line breaks adds 37%, so this leaves room for the pages in a 10 MB mail.
const MAX_TOTAL_PHOTO_BYTES = 6_600_000;

// One at a time, which leaves a media worker free for uploads.
const limitPackets = pLimit(1);

async function renderPacket(claim, contact) {
	const { documents } = claim.load;
	const maxBytes = MAX_TOTAL_PHOTO_BYTES / documents.length;
	const photos = [];
	// Sequential, because each stored photo may be 8 MB.
	for (const { storageKey } of documents) {
		photos.push(await runMediaTask("shrinkPhoto", { jpeg: await readPhoto(storageKey), maxBytes }));
	}
	const pdf = await runMediaTask("drawPacket", { claim, contact, photos, at: claim.sentAt ?? Date.now() });
	return Buffer.from(pdf);
}

async function buildPacket(scope, claim) {
	const attributes = ["name", "email"];
	const contact = await scope.users.findOne({ where: { id: scope.actor.id ?? null }, attributes, raw: true });
	return limitPackets(renderPacket, claim, contact);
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
