import { spawn } from "node:child_process";
import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { fileURLToPath } from "node:url";
import pLimit from "p-limit";
import sharp from "sharp";

const WORKER_PATH = fileURLToPath(new URL("../../workers/resizeJpeg.worker.js", import.meta.url));

const limitChildProcesses = pLimit(1);

sharp.cache(false);

/** `jpeg` upright, within `sidePx` and without metadata, or null if it cannot be decoded. */
export const resizeJpeg = (jpeg, sidePx, quality) =>
	sharp(jpeg, { autoOrient: true, failOn: "error" })
		.resize(sidePx, sidePx, { fit: "inside", withoutEnlargement: true })
		.jpeg({ quality })
		.toBuffer()
		.catch(() => null);

/** `resizeJpeg` in a child process, for a decode whose memory glibc would never return to the system. */
export const resizeJpegInChildProcess = (jpeg, sidePx, quality) =>
	limitChildProcesses(async () => {
		const child = spawn(process.execPath, [WORKER_PATH, sidePx, quality], {
			stdio: ["pipe", "pipe", "inherit"],
		});
		const [output, [exitCode, signal]] = await Promise.all([
			buffer(child.stdout),
			once(child, "exit"),
			pipeline([jpeg], child.stdin),
		]);
		if (exitCode !== 0) throw new Error(`${WORKER_PATH} exited with ${signal ?? exitCode}`);
		return output.length ? output : null;
	});
