// The entry of the child process that services/imports/runImportWorker.js forks for each file.
import { once } from "node:events";
import { Refusal } from "../errors.js";
import { openGazetteer } from "../services/geocode/gazetteer.js";
import { readImport } from "../services/imports/reading/readImport.js";
import { bindLifetimeToParent } from "./bindLifetimeToParent.js";

// A small file is processed sooner by the server, which has its connections and the gazetteer ready.
const MAX_RETURNED_PLACES = 1000;
const PRELOAD_FROM_BYTES = 400 * 1024;

function countPlaces({ records }) {
	let placeCount = 0;
	for (const record of records) {
		const places = record.stops ?? record.places ?? [];
		placeCount += Math.max(record.rows.length, places.length);
	}
	return placeCount;
}

async function runTask({ bytes, ...task }) {
	// Loads on another core while the file is read. After a failure, the next call retries.
	if (bytes.length > PRELOAD_FROM_BYTES) openGazetteer().catch(() => {});
	const file = await readImport({ ...task.request, bytes });
	if (countPlaces(file) <= MAX_RETURNED_PLACES) return { file };
	const { processLargeImport } = await import("./largeImport.js");
	return { result: await processLargeImport(file, task) };
}

/** Returns the input of `deserializeRefusal`, and rethrows any other `error`. */
function serializeRefusal(error) {
	if (!(error instanceof Refusal)) throw error;
	return { refusal: { status: error.status, message: error.message, fields: error.fields } };
}

bindLifetimeToParent();

const [task] = await once(process, "message");
const reply = await runTask(task).catch(serializeRefusal);
process.send(reply, () => process.exit());
