import { on } from "node:events";
import { finished } from "node:stream/promises";
import { promisify } from "node:util";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import { SECOND, toIso } from "@docktally/rules/units";
import readExcelFile from "read-excel-file/node";
import yauzl from "yauzl";
import { badField, Refusal, tooLarge } from "../../../errors.js";

const MAX_UNPACKED_BYTES = 5 * IMPORT_MAX.bytes;
const MAX_CELLS = 5_000_000;
const FILLED_CELL = /<(?:\w+:)?c [^<>]{0,80}?\br=["']([A-Z]+)(\d+)["'][^<>/]{0,80}>/g;

const columnNumber = letters => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader pads a sheet out to its farthest cell, so one stray cell could fill the memory. */
async function cellsSpanned(stream) {
	let [width, height, tail] = [0, 0, ""];
	stream.on("data", chunk => {
		const xml = tail + chunk.toString("latin1");
		for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
			width = Math.max(width, columnNumber(letters));
			height = Math.max(height, row);
		}
		tail = xml.slice(-200);
	});
	await finished(stream);
	return width * height;
}

// yauzl fails on a part that is longer than it claims to be.
async function checkUnpackedSize(bytes) {
	const archive = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true });
	const entries = on(archive, "entry", { close: ["end"] });
	let [size, cells] = [0, 0];
	archive.readEntry();
	for await (const [entry] of entries) {
		size += entry.uncompressedSize;
		if (size <= MAX_UNPACKED_BYTES)
			cells += await cellsSpanned(await promisify(archive.openReadStream).call(archive, entry));
		if (size > MAX_UNPACKED_BYTES || cells > MAX_CELLS) {
			throw tooLarge("This workbook is too large once unpacked. Save the rows that you need as CSV.");
		}
		archive.readEntry();
	}
}

function cellText(value) {
	// Excel itself shows 15 digits; the rest is binary noise.
	if (typeof value === "number")
		return String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
	if (!(value instanceof Date)) return String(value ?? "");
	const [date, time] = toIso(Math.round(value / SECOND) * SECOND).split(/[T.]/);
	// Excel keeps a time alone on its day zero, and a date alone at midnight.
	if (date < "1905") return time;
	return time === "00:00:00" ? date : `${date} ${time}`;
}

/** Each sheet of an XLSX file, as `{name, grid}` with text in every cell. */
export async function readWorkbook(bytes) {
	try {
		await checkUnpackedSize(bytes);
		const sheets = await readExcelFile(bytes);
		return sheets.map(({ sheet, data }) => ({ name: sheet, grid: data.map(row => row.map(cellText)) }));
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw badField("file", "This is not a workbook that can be read. Save it again as XLSX or CSV.");
	}
}
