import { randomUUID } from "node:crypto";
import { documentRefusal } from "@docktally/rules/documentLimit";
import pLimit from "p-limit";
import { UniqueConstraintError } from "sequelize";
import { conflict, isRollbackCertain } from "../../errors.js";
import { runMediaTask } from "../../workers/pools.js";
import { afterLoadChange } from "../loads/loadChanges.js";
import { findLoad, lockLoad, lockLoadOfStop } from "../loads/loadReader.js";
import { getDiskUsage, queueSweep, readPhoto, removeFiles, writeFiles } from "./photoFiles.js";

// Bounds the photos in memory. Queued uploads stay on disk.
const limitUploads = pLimit(2);

function documentJson(row) {
	const { companyId, bytes, withdrawnAt, ...document } = row.get();
	return { ...document, uploadState: "done" };
}

async function noteChange(tx, loadId) {
	await tx.loads.update({ updatedAt: new Date() }, { id: loadId });
	await afterLoadChange(tx, await findLoad(tx, loadId));
}

async function saveDocument(tx, values) {
	const load = await lockLoadOfStop(tx, values.stopId);
	const twin = await tx.documents.findOne({ where: { id: values.id } });
	if (twin) return twin;
	// An edit may have dropped the stop while this waited for the lock.
	await tx.stops.find(values.stopId);
	const refusal = documentRefusal(load.documents);
	if (refusal) throw conflict(refusal);

	const row = await tx.documents.create(values).catch(error => {
		throw error instanceof UniqueConstraintError ? conflict("Another document has this id.") : error;
	});
	await noteChange(tx, load.id);
	return row;
}

async function storeUpload(scope, loadId, upload) {
	const { photo, thumbnail } = await runMediaTask("encodePhoto", await upload.read());
	const files = { photo: Buffer.from(photo), thumbnail: Buffer.from(thumbnail) };
	return { bytes: getDiskUsage(files), storageKey: await writeFiles(scope, loadId, files) };
}

/** Adds a photo to a stop, once however often it is sent. Its files are on disk before its row exists. */
export async function addDocument(scope, { id = randomUUID(), ...fields }, upload) {
	const { loadId } = await scope.stops.find(fields.stopId);
	const repeat = await scope.documents.findOne({ where: { id } });
	if (repeat) return documentJson(repeat);

	const { bytes, storageKey } = await limitUploads(storeUpload, scope, loadId, upload);
	try {
		const row = await scope.transaction(tx => saveDocument(tx, { ...fields, id, loadId, storageKey, bytes }));
		if (row.storageKey !== storageKey) await removeFiles(storageKey);
		return documentJson(row);
	} catch (error) {
		// After any other error, the sweepPhoto job removes the files, unless the row was committed.
		if (isRollbackCertain(error)) await removeFiles(storageKey);
		throw error;
	}
}

export async function findPhoto(scope, id, size) {
	const { storageKey } = await scope.documents.find(id, { where: { withdrawnAt: null } });
	return readPhoto(storageKey, size);
}

async function checkWithdrawable(tx, { claim }, documentId) {
	if (!claim) return;
	const { frozen } = await tx.wholeCompany.claims.find(claim.id, { attributes: ["frozen"] });
	if (frozen?.load.documents.some(({ id }) => id === documentId)) {
		throw conflict(
			`This photo went out with claim ${claim.number}. A dispatcher must void that claim first.`,
		);
	}
}

/** The row stays, so that a late repeat of the upload doesn't bring the photo back. */
export const withdrawDocument = (scope, id) =>
	scope.transaction(async tx => {
		const { loadId, storageKey } = await tx.documents.find(id);
		await checkWithdrawable(tx, await lockLoad(tx, loadId), id);
		await tx.documents.update({ withdrawnAt: new Date() }, { id, withdrawnAt: null });
		await queueSweep(tx, { loadId, storageKey });
		await noteChange(tx, loadId);
	});
