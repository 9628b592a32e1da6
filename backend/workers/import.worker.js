// The entry of the child process that services/imports/runImportWorker.js forks for each file.
import { once } from "node:events";
import { Refusal } from "../errors.js";
import { openGazetteer } from "../services/geocode/gazetteer.js";
import { readImport } from "../services/imports/reading/readImport.js";
import { ignoreStopSignals } from "./ignoreStopSignals.js";

// A small file is processed sooner by the server, which has its connections and the gazetteer ready.
const MAX_RETURNED_PLACES = 1000;
const PRELOAD_FROM_BYTES = 400 * 1024;

const countPlaces = ({ records }) =>
	records.reduce(
		(sum, { rows, stops, places }) => sum + Math.max(rows.length, (stops ?? places ?? []).length),
		0,
	);

async function runTask({ bytes, ...task }) {
	// Loads on another core while the file is read. If it fails, its first use tries again.
	if (bytes.length > PRELOAD_FROM_BYTES) openGazetteer().catch(() => {});
	const file = await readImport({ ...task.request, bytes });
	if (countPlaces(file) <= MAX_RETURNED_PLACES) return { file };
	const { processLargeImport } = await import("./largeImport.js");
	return { result: await processLargeImport(file, task) };
}

// An error loses its class between processes, so a refusal is sent as data.
function serializeRefusal(error) {
	if (!(error instanceof Refusal)) throw error;
	return { refusal: { status: error.status, message: error.message, fields: error.fields } };
}

ignoreStopSignals();

const [task] = await once(process, "message");
process.send(await runTask(task).catch(serializeRefusal), () => process.exit());
