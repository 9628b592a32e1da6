// The entry of the child process that services/imports/readUpload.js forks for each file.
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { badField, Refusal } from "../errors.js";
import { readImport } from "../services/imports/reading/readImport.js";
import { inBatches } from "../services/inBatches.js";

const send = promisify(process.send.bind(process));

const [{ path, ...options }] = await once(process, "message");
try {
	const bytes = await readFile(path).catch(error => {
		// The spooled file is deleted when its client disconnects.
		throw error.code === "ENOENT" ? badField("file", "The upload was interrupted.") : error;
	});
	const { records, ...file } = await readImport({ ...options, bytes });
	await send({ file });
	await inBatches(records, batch => send({ batch }));
} catch (error) {
	if (!(error instanceof Refusal)) throw error;
	await send({ refusal: { status: error.status, message: error.message, fields: error.fields } });
}
