import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { finished } from "node:stream";
import { promisify } from "node:util";
import { MAX } from "@docktally/rules/limits";
import multer from "multer";
import { logger } from "../config/logger.js";
import { badField, badInput, tooLarge, unavailable } from "../errors.js";

/** A private folder that lasts as long as the request. */
async function spoolFolder(res) {
	const folder = await mkdtemp(join(tmpdir(), "docktally-upload-"));
	finished(res, () =>
		rm(folder, { recursive: true, force: true, maxRetries: 3 }).catch(err =>
			logger.warn({ err }, "An upload's folder was left behind"),
		),
	);
	return folder;
}

/**
 * Reads a multipart form with one file, into `req.body` and `req.file`. With `spool`, the file waits at
 * `req.file.path` and not in memory, so that a whole fleet can upload at once.
 */
export function receiveFile({ field, maxBytes, spool }) {
	const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: MAX.bodyBytes };

	function refuse(error) {
		if (error.code === "LIMIT_FILE_SIZE") throw tooLarge(`The file is over ${maxBytes / 1024 / 1024} MB.`);
		if (error.syscall) throw unavailable("The server can't take files right now. Its disk may be full.");
		throw badInput(`Send a multipart form with one file, named "${field}".`);
	}

	return async (req, res, next) => {
		const dest = spool && (await spoolFolder(res).catch(refuse));
		await promisify(multer({ dest, limits, defParamCharset: "utf8" }).single(field))(req, res).catch(refuse);
		next(req.file ? undefined : badField(field, "Choose a file."));
	};
}
