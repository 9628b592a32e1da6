import { availableParallelism } from "node:os";
import { Tinypool } from "tinypool";
import { logger } from "../config/logger.js";
import { runtime } from "../config/runtime.js";
import { deserializeRefusal } from "../errors.js";

const IDLE_TIMEOUT_MS = 10_000;

// Tinypool starts a worker only in `run`, so tasks still queued when the last worker exits would never settle.
function cancelOrphanedTasks(pool) {
	if (pool.threads.length === 0) pool.cancelPendingTasks();
}

function createPool(workerFile, options) {
	const filename = new URL(workerFile, import.meta.url).href;
	const pool = new Tinypool({ filename, minThreads: 0, idleTimeout: IDLE_TIMEOUT_MS, ...options });
	pool.on("error", err => {
		logger.warn({ err }, `A ${workerFile} worker failed while starting or idle`);
		cancelOrphanedTasks(pool);
	});
	return pool;
}

const passwordPool = createPool("password.worker.js", { maxThreads: Math.ceil(availableParallelism() / 4) });

// Processes, not threads: the allocator keeps a decoder's memory until its process exits.
const mediaPool = createPool("media.worker.js", {
	runtime: "child_process",
	serialization: "advanced",
	maxThreads: 2,
});

const runPasswordTask = (name, input) =>
	passwordPool.run({ ...input, cost: runtime.settings.BCRYPT_COST }, { name });

export const hashPassword = password => runPasswordTask("hashPassword", { password });

export const verifyPassword = (password, passwordHash) =>
	runPasswordTask("verifyPassword", { password, passwordHash });

/** Calls the export `name` of media.worker.js with `input`. Buffers cross in both directions as Uint8Arrays. */
export async function runMediaTask(name, input) {
	try {
		return await mediaPool.run(input, { name });
	} catch (error) {
		if (error.status) throw deserializeRefusal(error);
		cancelOrphanedTasks(mediaPool);
		throw error;
	}
}

export const stopPools = () => Promise.all([passwordPool.destroy(), mediaPool.destroy()]);
