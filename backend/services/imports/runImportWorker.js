import { fork } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { deserializeRefusal, tooLarge } from "../../errors.js";

const WORKER_URL = new URL("../../workers/import.worker.js", import.meta.url);
const HEAP_LIMIT_MB = 280;

/**
 * Resolves to the worker's `{file}` or `{result}` for `task`. The worker is a process and not a thread, since
 * one allocation far beyond a thread's `resourceLimits` aborts the whole server.
 */
export async function runImportWorker(task, onBroadcast) {
	const child = fork(WORKER_URL, {
		execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
		serialization: "advanced",
		stdio: ["ignore", "ignore", "pipe", "ipc"],
	});
	// Rejects if the fork fails, as with EMFILE. An "error" event with no listener would terminate the server.
	await once(child, "spawn");

	let reply;
	child.on("message", message => {
		if (message.broadcast) onBroadcast(...message.broadcast);
		else reply = message;
	});
	child.send(task);
	const [[exitCode, signal], stderr] = await Promise.all([once(child, "close"), text(child.stderr)]);
	if (stderr.includes("heap out of memory"))
		throw tooLarge(
			"The file holds too much to import at once. Split it, or remove unused columns and sheets.",
		);
	if (!reply) throw new Error(`The import worker exited with ${signal ?? exitCode}: ${stderr}`);
	if (reply.refusal) throw deserializeRefusal(reply.refusal);
	return reply;
}
