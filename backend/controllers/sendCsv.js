import { pipeline } from "node:stream/promises";
import Papa from "papaparse";

// A spreadsheet runs a cell that starts like this as a formula. Plain numbers are left alone.
const FORMULA = /^(?!-?\d+(\.\d+)?$)[=+\-@\t\r]/;

// Without a byte-order mark, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = "\uFEFF";

const lines = rows => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** Streams a CSV download. `batches` yields lists of rows, and a row is a list of cells. */
export function sendCsv(res, filename, headings, batches) {
	res.attachment(filename);
	return pipeline(async function* () {
		yield BYTE_ORDER_MARK + lines([headings]);
		for await (const rows of batches) if (rows.length) yield lines(rows);
	}, res);
}
