import { basename } from "node:path/posix";
import { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { callbackify } from "node:util";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import { Parser } from "saxen";
import yauzl from "yauzl";
import { tooLarge } from "../../../errors.js";
import { MOST_FILLED_ROWS, tooManyRows } from "./findTable.js";

const MAX_UNPACKED_BYTES = 5 * IMPORT_MAX.bytes;
const MAX_CELLS = 5_000_000;
// The only built-in number format that shows both a date and a time.
const DATE_TIME_FORMAT = ["22", "m/d/yy h:mm"];
// Chart sheets are excluded because their file names, such as sheet1.xml, collide with those of worksheets.
const SCANNED_ENTRY = /^xl\/(?!sharedStrings|chartsheets\/|\w+\/\w+\/).*\.xml(\.rels)?$/;

const createSizeError = () =>
	tooLarge("This workbook is too large once unpacked. Save the rows that you need as CSV.");

/** Converts "B3" to the zero-based `{row: 2, column: 1}`. */
function parseAddress(address) {
	const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
	const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
	return { row: Number(digits) - 1, column: columnNumber - 1 };
}

/** Calls `handlers[name]` with the attributes of each XML element in `stream`, ignoring namespace prefixes. */
function scanXml(stream, handlers) {
	const parser = new Parser().on("openTag", (tag, getAttributes) => {
		const name = tag.slice(tag.indexOf(":") + 1);
		if (Object.hasOwn(handlers, name)) handlers[name](getAttributes());
	});
	const write = callbackify(async chunk => parser.write(chunk.toString()));
	return pipeline(stream, new Writable({ write }));
}

function createSheetHandlers(sheet) {
	let cell = {};
	let filledRowCount = 0;
	function recordValue() {
		if (!cell.r) return;
		const { row, column } = parseAddress(cell.r);
		if (!sheet.styles[row]) {
			sheet.styles[row] = [];
			filledRowCount += 1;
			if (filledRowCount > MOST_FILLED_ROWS) throw tooManyRows();
		}
		sheet.styles[row][column] = Number(cell.s ?? 0);
		if (cell.t === "e") sheet.errors.add(`${row},${column}`);
		sheet.width = Math.max(sheet.width, column + 1);
		sheet.height = Math.max(sheet.height, row + 1);
	}
	return {
		c: attributes => (cell = attributes),
		v: recordValue,
		is: recordValue,
		mergeCell: ({ ref }) => sheet.merges.push(ref.split(":").map(parseAddress)),
	};
}

function createWorkbookHandlers({ tabs, fileNames, formats }) {
	const formatCodes = new Map([DATE_TIME_FORMAT]);
	let isInCellStyles = false;
	return {
		sheet: attributes => tabs.push(attributes),
		Relationship({ Id, Type, Target }) {
			if (Type.endsWith("/worksheet")) fileNames.set(Id, basename(Target));
		},
		numFmt: ({ numFmtId, formatCode }) => formatCodes.set(numFmtId, formatCode),
		cellXfs: () => (isInCellStyles = true),
		xf({ numFmtId }) {
			if (isInCellStyles) formats.push(formatCodes.get(numFmtId));
		},
	};
}

/**
 * Covers what read-excel-file does not: size limits, number formats, formula errors, merged ranges and hidden sheets.
 * Returns `{formats, sheets}`, with the sheets in tab order. `sheet.styles[row][column]` is an index into `formats`.
 */
export async function surveyWorkbook(bytes) {
	const archive = await yauzl.fromBufferPromise(bytes);
	const workbook = { tabs: [], fileNames: new Map(), formats: [] };
	const sheetsByFileName = new Map();
	let byteCount = 0;
	let cellCount = 0;
	for await (const entry of archive.eachEntry()) {
		// yauzl fails on an entry that is longer than it declares.
		byteCount += entry.uncompressedSize;
		if (byteCount > MAX_UNPACKED_BYTES) throw createSizeError();
		if (SCANNED_ENTRY.test(entry.fileName)) {
			const sheet = { styles: [], errors: new Set(), merges: [], width: 0, height: 0 };
			const stream = await archive.openReadStreamPromise(entry);
			await scanXml(stream, { ...createWorkbookHandlers(workbook), ...createSheetHandlers(sheet) });
			sheetsByFileName.set(basename(entry.fileName), sheet);
			// read-excel-file pads each sheet out to its farthest cell.
			cellCount += sheet.width * sheet.height;
			if (cellCount > MAX_CELLS) throw createSizeError();
		}
	}
	const sheets = workbook.tabs.map(tab => {
		const relationId = Object.entries(tab).find(([name]) => name.endsWith(":id"))?.[1];
		return {
			...sheetsByFileName.get(workbook.fileNames.get(relationId)),
			isHidden: /hidden/i.test(tab.state),
		};
	});
	return { formats: workbook.formats, sheets };
}
