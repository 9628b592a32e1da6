import { fork } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { Refusal, tooLarge } from "../../errors.js";

const WORKER_URL = new URL("../../workers/import.worker.js", import.meta.url);
const HEAP_LIMIT_MB = 200;

/**
 * Runs `readImport(request)` in a child process with a heap limit. A worker thread
 * won't do: a single allocation far beyond its `resourceLimits` aborts the whole server.
 */
export async function readUpload(request) {
	const child = fork(WORKER_URL, {
		execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
		serialization: "advanced",
		stdio: ["ignore", "ignore", "pipe", "ipc"],
	});
	const messages = [];
	child.on("message", message => messages.push(message)).send(request);
	const [[exitCode, signal], stderr] = await Promise.all([once(child, "close"), text(child.stderr)]);
	if (stderr.includes("heap out of memory"))
		throw tooLarge("The file holds too much to read at once. Split it, or remove unused columns and sheets.");
	if (exitCode !== 0) throw new Error(`The import worker exited with ${signal ?? exitCode}: ${stderr}`);

	const [{ file, refusal }, ...batches] = messages;
	if (refusal) throw new Refusal(refusal.status, refusal.message, refusal);
	return { ...file, records: batches.flatMap(({ batch }) => batch) };
}
