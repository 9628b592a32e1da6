import { MAX } from "@docktally/rules/limits";
import multer from "multer";
import { badField, badInput, tooLarge } from "../errors.js";

/** Reads a multipart form with one file, into `req.body` and `req.file`. */
export function receiveFile({ field, maxBytes }) {
	const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: MAX.bodyBytes };
	const read = multer({ limits, defParamCharset: "utf8" }).single(field);
	const overLimit = () => tooLarge(`The file is over ${maxBytes / 1024 / 1024} MB.`);

	return (req, res, next) =>
		read(req, res, error => {
			if (error?.code === "LIMIT_FILE_SIZE") return next(overLimit());
			if (error) return next(badInput(`Send a multipart form with one file, named "${field}".`));
			next(req.file ? undefined : badField(field, "Choose a file."));
		});
}
