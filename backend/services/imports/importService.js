import pLimit from "p-limit";
import { runtime } from "../../config/runtime.js";
import { broadcast } from "../broadcast.js";
import { recallChoices } from "./importChoices.js";
import { processImport } from "./processImport.js";
import { runImportWorker } from "./runImportWorker.js";

// Each import takes a child process, and each that saves takes two connections.
const limitPreviews = pLimit(2);
const limitSaves = pLimit(2);

async function importUpload(scope, upload, options) {
	const bytes = await upload.read();
	const request = { ...options, remembered: await recallChoices(scope) };
	const task = { bytes, request, actor: scope.actor, settings: runtime.settings };
	const { file, result } = await runImportWorker(task, (...args) => broadcast(scope, ...args));
	return result ?? processImport(scope, file, request);
}

/** Imports a spooled `upload`. See `processImport` for `options` and the result. */
export function runImport(scope, upload, options) {
	const limitConcurrency = options.dryRun ? limitPreviews : limitSaves;
	return limitConcurrency(importUpload, scope, upload, options);
}
