import { promisify } from "node:util";
import { MAX } from "@docktally/rules/limits";
import multer from "multer";
import { badField, badInput, tooLarge, unavailable } from "../errors.js";
import { createSpoolStorage } from "./spoolStorage.js";

/**
 * Reads a multipart form with one file, into `req.body` and `req.file`. With `spool`, the file stays on disk
 * until `req.file.read()` is called, so that concurrent uploads use little memory.
 */
export function receiveFile({ field, maxBytes, spool }) {
	const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: MAX.bodyBytes, fieldNestingDepth: 0 };

	function refuse(error) {
		if (error.code === "LIMIT_FILE_SIZE") throw tooLarge(`The file is over ${maxBytes / 1024 / 1024} MB.`);
		if (error.syscall) throw unavailable("The server can't take files right now. Its disk may be full.");
		throw badInput(`Send a multipart form with one file, named "${field}".`);
	}

	return async (req, res, next) => {
		const storage = spool && (await createSpoolStorage(res).catch(refuse));
		const parseForm = promisify(multer({ storage, limits, defParamCharset: "utf8" }).single(field));
		await parseForm(req, res).catch(refuse);
		next(req.file ? undefined : badField(field, "Choose a file."));
	};
}
