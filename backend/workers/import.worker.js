// The entry of the child process that services/imports/readUpload.js forks for each file.
import { once } from "node:events";
import { promisify } from "node:util";
import { Refusal } from "../errors.js";
import { readImport } from "../services/imports/reading/readImport.js";
import { inBatches } from "../services/inBatches.js";

const send = promisify(process.send.bind(process));

const [request] = await once(process, "message");
try {
	const { records, ...file } = await readImport(request);
	await send({ file });
	await inBatches(records, batch => send({ batch }));
} catch (error) {
	if (!(error instanceof Refusal)) throw error;
	await send({ refusal: { status: error.status, message: error.message, fields: error.fields } });
}
