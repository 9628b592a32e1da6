import { randomUUID } from "node:crypto";
import { HOUR } from "@docktally/rules/units";
import { logger } from "../../config/logger.js";
import { runtime } from "../../config/runtime.js";
import { unavailable } from "../../errors.js";
import { enqueue } from "../../jobs/enqueue.js";

const DISK_BLOCK_BYTES = 4096;
const SIZES = ["photo", "thumbnail"];

// Far longer than any upload takes to save its row.
const ABANDONED_AFTER_MS = HOUR;

const keyOf = (storageKey, size) =>
	size === "photo" ? storageKey : storageKey.replace(".jpg", `.${size}.jpg`);

/** A `catch` handler that logs the photo store's failure and refuses with a 503. */
export const storageFault = message => err => {
	logger.error({ err }, "The photo store failed");
	throw unavailable(message);
};

/** The bytes that `{photo, thumbnail}` occupy, rounded up to whole disk blocks. */
export const getDiskUsage = files =>
	SIZES.reduce((sum, size) => sum + Math.ceil(files[size].length / DISK_BLOCK_BYTES) * DISK_BLOCK_BYTES, 0);

export const removeFiles = storageKey =>
	Promise.all(SIZES.map(size => runtime.photoStore.remove(keyOf(storageKey, size))));

export const queueSweep = (scope, { loadId, storageKey }, runAt) =>
	enqueue(scope, [{ task: "sweepPhoto", payload: { loadId, storageKey }, runAt }]);

/** Stores the files under a key of their own, so that no other upload can overwrite or remove them. */
export async function writeFiles(scope, loadId, files) {
	const storageKey = `${scope.actor.companyId}/${randomUUID()}.jpg`;
	await queueSweep(scope, { loadId, storageKey }, Date.now() + ABANDONED_AFTER_MS);
	try {
		for (const size of SIZES) await runtime.photoStore.write(keyOf(storageKey, size), files[size]);
	} catch (error) {
		await Promise.allSettled([removeFiles(storageKey)]);
		storageFault("The server can't store photos right now. Its disk may be full. Try again later.")(error);
	}
	return storageKey;
}

/** `size` is "photo" or "thumbnail". */
export const readPhoto = (storageKey, size = "photo") =>
	runtime.photoStore
		.read(keyOf(storageKey, size))
		.catch(storageFault("The server can't read this photo right now. Try again later."));

/** Removes files that no document names: those of a withdrawn photo, or of an upload that a crash cut short. */
export async function sweepPhoto(scope, { loadId, storageKey }) {
	const inUse = await scope.documents.count({ where: { loadId, storageKey, withdrawnAt: null } });
	if (!inUse) await removeFiles(storageKey);
}
