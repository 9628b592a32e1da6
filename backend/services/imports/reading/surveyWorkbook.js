import { on } from "node:events";
import { finished } from "node:stream/promises";
import { promisify } from "node:util";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import yauzl from "yauzl";
import { tooLarge } from "../../../errors.js";
import { MOST_FILLED_ROWS, tooManyRows } from "./findTable.js";

const MAX_UNPACKED_BYTES = 5 * IMPORT_MAX.bytes;
const MAX_CELLS = 5_000_000;
const FILLED_CELL = /<(?:\w+:)?c [^<>]{0,80}?\br=["']([A-Z]+)(\d+)["'][^<>/]{0,80}>/g;

const overLimit = () =>
	tooLarge("This workbook is too large once unpacked. Save the rows that you need as CSV.");

const columnNumber = letters => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

async function surveyPart(stream) {
	const errors = new Set();
	let [width, height, filledRows, tail] = [0, 0, 0, ""];
	stream.on("data", chunk => {
		const xml = tail + chunk.toString("latin1");
		for (const [tag, letters, row] of xml.matchAll(FILLED_CELL)) {
			if (row > height) filledRows += 1;
			width = Math.max(width, columnNumber(letters));
			height = Math.max(height, row);
			if (tag.includes(' t="e"')) errors.add(`${row} ${columnNumber(letters)}`);
		}
		for (const [, row] of xml.matchAll(/row [^<>]{0,200}?\br=["'](\d{8,})/g)) height = Math.max(height, row);
		tail = xml.slice(-250);
	});
	await finished(stream);
	if (filledRows > MOST_FILLED_ROWS) throw tooManyRows();
	return { cells: Math.max(width, 1) * height, errors };
}

/**
 * Covers what read-excel-file does not: it unpacks without limit, pads each sheet out to its farthest cell,
 * and reads a formula's error as a blank. Returns `isErrorCell(sheet, row, column)`, each counted from 0.
 */
export async function surveyWorkbook(bytes) {
	const archive = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
	const entries = on(archive, "entry", { close: ["end"] });
	const errorsBySheet = new Map();
	let [size, cells] = [0, 0];
	archive.readEntry();
	for await (const [entry] of entries) {
		// yauzl fails on a part that is longer than it claims to be.
		size += entry.uncompressedSize;
		if (size > MAX_UNPACKED_BYTES) throw overLimit();
		const part = await surveyPart(await promisify(archive.openReadStream).call(archive, entry));
		cells += part.cells;
		if (cells > MAX_CELLS) throw overLimit();
		if (part.errors.size) errorsBySheet.set(Number(/(\d+)\.xml$/.exec(entry.fileName)?.[1]), part.errors);
		archive.readEntry();
	}
	return (sheet, row, column) => errorsBySheet.get(sheet + 1)?.has(`${row + 1} ${column + 1}`);
}
