import { IMPORT_MAX } from "@docktally/rules/importFields";
import Papa from "papaparse";
import { badField, tooLarge } from "../../../errors.js";
import { headingScore, MOST_FILLED_ROWS, ROWS_SEARCHED, tooManyRows } from "./findTable.js";
import { decodeText } from "./textEncoding.js";

const ZIP_ARCHIVE = "504b0304";
const OLD_OR_LOCKED_WORKBOOK = "d0cf11e0";

// Longer than any field, so a cell that is cut here is still refused.
const LONGEST_CELL = 2000;
const LAST_SPREADSHEET_ROW = 2 ** 20;

const SAMPLE_BYTES = 32 * 1024;

/** Text as a person sees it: one line, plain spaces and digits, and nothing invisible. */
const tidy = cell =>
	cell
		.trim()
		.slice(0, LONGEST_CELL)
		.replace(/[\uFF01-\uFF5E]/g, wide => wide.normalize("NFKC"))
		.replace(/[\s\p{Cc}\u200B]+/gu, " ")
		.trim()
		// Exports guard a cell from Excel as ="004417" or '=text.
		.replace(/^="(.*)"$|^'(?=[=+@\d-])/, "$1")
		.toWellFormed()
		.normalize();

function keepFilled(rows, number, rawCells) {
	const last = rawCells.findLastIndex(cell => cell.trim());
	if (last >= IMPORT_MAX.columns) throw tooLarge(`Row ${number} has over ${IMPORT_MAX.columns} columns.`);
	const cells = rawCells.slice(0, last + 1).map(tidy);
	if (cells.some(Boolean)) rows.push({ number, cells });
	if (rows.length > MOST_FILLED_ROWS || number > LAST_SPREADSHEET_ROW) throw tooManyRows();
}

/** A title, with commas in the addresses below it, misleads papaparse's guess. The headings settle it. */
function separatorOf(text) {
	const readings = ["", "\t", ";", "|", ","].map(delimiter => {
		const { data, meta } = Papa.parse(text.slice(0, SAMPLE_BYTES), {
			delimiter,
			preview: ROWS_SEARCHED,
			skipEmptyLines: "greedy",
		});
		// One column of addresses has commas, and no separator at all.
		const isOneColumn = data.every(cells => cells.length === 1) && headingScore(data[0] ?? []);
		return { separator: meta.delimiter, score: Math.max(isOneColumn ? 1.5 : 1, ...data.map(headingScore)) };
	});
	return readings.sort((one, other) => other.score - one.score)[0].separator;
}

function readDelimited(decoded) {
	const written = decoded.replace(/\r+\n?/g, ends => (ends.endsWith("\n") ? "\n" : "\n".repeat(ends.length)));
	const [hint = "", delimiter] = /^"?sep=(.)"?\n/i.exec(written) ?? [];
	// Quotes count only straight after the separator.
	const text = written.slice(hint.length).replace(/([,;|\t]) +"(?!"[^,;|\t\n])/g, '$1"');

	const rows = [];
	let number = 0;
	let previousWidth = 0;
	Papa.parse(text, {
		delimiter: delimiter ?? separatorOf(text),
		newline: "\n",
		fastMode: false,
		step({ data, errors }) {
			number += 1;
			// An unescaped quote, as in "Flying "J" Rd", is accepted if its cell consumed no delimiter or newline.
			const isIntact = data.length === previousWidth && !data.some(cell => cell.includes("\n"));
			previousWidth = data.length;
			if (errors.some(({ code }) => code !== "InvalidQuotes" || !isIntact))
				throw badField("file", `Row ${number} has a stray or unclosed quote, or this is not a CSV file.`);
			keepFilled(rows, number, data);
		},
	});
	return rows;
}

/** Each sheet's `name` and filled `rows`, as `{number, cells}`. Every cell is text. */
export async function readSheets(bytes) {
	const signature = bytes.toString("hex", 0, 4);
	if (signature === OLD_OR_LOCKED_WORKBOOK) {
		throw badField("file", "This is an old .xls workbook, or it has a password. Save it as XLSX or CSV.");
	}
	if (signature !== ZIP_ARCHIVE) {
		const { text, isLegacyEncoding } = decodeText(bytes);
		return [{ rows: readDelimited(text), isLegacyEncoding }];
	}

	// Loaded on demand, since a worker starts for each file.
	const { readWorkbook } = await import("./readWorkbook.js");
	return (await readWorkbook(bytes)).map(({ name, grid }) => {
		const rows = [];
		grid.forEach((cells, index) => keepFilled(rows, index + 1, cells));
		return { name, rows };
	});
}
