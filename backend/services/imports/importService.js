import pLimit from "p-limit";
import { runtime } from "../../config/runtime.js";
import { broadcast } from "../broadcast.js";
import { recallChoices } from "./importChoices.js";
import { processImport } from "./processImport.js";
import { runImportWorker } from "./runImportWorker.js";

// Each import takes a child process, and each that saves takes two connections.
const [limitPreviews, limitSaves] = [pLimit(2), pLimit(2)];

async function importUpload(scope, upload, options) {
	const bytes = await upload.read();
	const request = { ...options, remembered: await recallChoices(scope) };
	const task = { bytes, request, actor: scope.actor, settings: runtime.settings };
	const { file, result } = await runImportWorker(task, (...args) => broadcast(scope, ...args));
	return result ?? processImport(scope, file, request);
}

/** Imports a spooled `upload`. See `processImport` for `options` and the result. */
export const runImport = (scope, upload, options) =>
	(options.dryRun ? limitPreviews : limitSaves)(importUpload, scope, upload, options);
