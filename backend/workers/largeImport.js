import { connectDatabase } from "../config/database.js";
import { runtime } from "../config/runtime.js";
import { toRefusal } from "../middleware/answerError.js";
import { scopeOf } from "../models/scope.js";
import { processImport } from "../services/imports/processImport.js";

/** Runs `processImport` in the import worker, so that the memory of a large `file` is freed when it exits. */
export async function processLargeImport(file, { actor, settings, request }) {
	connectDatabase(settings.DATABASE_URL);
	Object.assign(runtime, { settings, forwardBroadcast: (...broadcast) => process.send({ broadcast }) });
	try {
		return await processImport(scopeOf(actor), file, request);
	} catch (error) {
		const refusal = toRefusal(error);
		throw refusal.status === 500 ? error : refusal;
	}
}
