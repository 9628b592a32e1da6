import { availableParallelism } from "node:os";
import { Tinypool } from "tinypool";
import { logger } from "../config/logger.js";
import { runtime } from "../config/runtime.js";
import { Refusal } from "../errors.js";

const IDLE_TIMEOUT_MS = 10_000;

function createPool(workerFile, options) {
	const filename = new URL(workerFile, import.meta.url).href;
	const pool = new Tinypool({ filename, minThreads: 0, idleTimeout: IDLE_TIMEOUT_MS, ...options });
	return pool.on("error", err => logger.warn({ err }, `An idle ${workerFile} worker exited`));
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
		// An error loses its class between processes.
		throw error.status ? new Refusal(error.status, error.message, error) : error;
	}
}

export const stopPools = () => Promise.all([passwordPool.destroy(), mediaPool.destroy()]);
