import { randomUUID } from "node:crypto";
import { open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { finished } from "node:stream";
import { callbackify } from "node:util";
import { logger } from "../config/logger.js";
import { badInput } from "../errors.js";

/**
 * A multer storage engine on a temporary file that is open until `res` ends. The file is unlinked before it is
 * written, so even SIGKILL leaves no upload, with the position in its EXIF, on the disk.
 */
export async function createSpoolStorage(res) {
	const path = join(tmpdir(), `docktally-upload-${randomUUID()}`);
	const handle = await open(path, "wx+", 0o600);
	finished(res, () => handle.close().catch(err => logger.warn({ err }, "Closing a spool file failed")));
	await unlink(path);

	async function readUpload() {
		try {
			const { size } = await handle.stat();
			const { buffer } = await handle.read(Buffer.alloc(size), { position: 0 });
			return buffer;
		} catch (error) {
			// The handle is closed if the client disconnects while its request is queued.
			throw error.code === "EBADF" ? badInput("The upload was interrupted.") : error;
		}
	}

	async function writeUpload(req, file) {
		// Destroying the stream after a failed write would make multer report an AbortError, not the cause.
		await handle.writeFile(file.stream.iterator({ destroyOnReturn: false }));
		return { read: readUpload };
	}

	return { _handleFile: callbackify(writeUpload), _removeFile: (req, file, callback) => callback(null) };
}
