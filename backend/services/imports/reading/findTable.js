import { formatCount } from "@docktally/rules/format";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import { badField, tooLarge } from "../../../errors.js";
import { isKnownHeading, readHeading } from "../columns/readHeading.js";
import { looksLikeData } from "../columns/valueKinds.js";
import { shortened } from "../RowFault.js";

export const ROWS_SEARCHED = 30;
const NO_RECORD = /^((grand |sub ?)?totals?:?( ?\(?\d+( \w+)?\)?)?|`{3})$/i;

const UNIT_OR_HINT =
	/^(-?|[([].*[)\]]|required|optional|usd|\$|h|hrs?|hours|min|m|deg|°|[mdy/-]{6,}|hh:mm)$/i;

/** The longest table, with room for titles and totals around it. */
export const MOST_FILLED_ROWS = IMPORT_MAX.rows + 100;

export const tooManyRows = () =>
	tooLarge(`The file has over ${formatCount(IMPORT_MAX.rows, "row")}. Split it, and import each part.`);

const filledCount = row => row.cells.filter(Boolean).length;
const widthOf = rows => Math.max(0, ...rows.map(row => row.cells.length));

const columnLetters = index =>
	(index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26));

/** How many known headings a row has, if it holds no data. */
export function headingScore(cells) {
	const known = new Set(cells.filter(isKnownHeading)).size;
	return known && !cells.some(looksLikeData) ? known : 0;
}

/** The row with the most known headings or, failing that, the first that is about as full as the rest. */
function findHeadings(rows) {
	const top = rows.slice(0, ROWS_SEARCHED);
	const scores = top.map(row => headingScore(row.cells));
	const score = Math.max(0, ...scores);
	if (score >= 2) return { score, at: scores.indexOf(score), headed: true };
	const fullest = Math.max(...top.map(filledCount));
	const at = top.findIndex(row => filledCount(row) > fullest / 2);
	const isDataCell = cell => looksLikeData(cell) || (score === 0 && /^[\d.]+$/.test(cell));
	return { score, at, headed: !top[at].cells.some(isDataCell) };
}

/** Puts a row of groups, such as "Pickup" merged across its columns, in front of the headings below it. */
function withGroups(cells, above = []) {
	if (new Set(above.map(cell => readHeading(cell).slot).filter(Boolean)).size < 2) return cells;
	let group = "";
	return cells.map((cell, index) => {
		group = above[index] || group;
		return readHeading(group).slot && !readHeading(cell).slot && !readHeading(cell).loadField
			? `${group} ${cell}`
			: cell;
	});
}

function distinctHeadings(cells, width) {
	const taken = new Set();
	return Array.from({ length: width }, (_, index) => {
		const written = shortened(cells[index] ?? "");
		const repeated = taken.has(written.toLowerCase());
		taken.add(written.toLowerCase());
		if (!written) return `Column ${columnLetters(index)}`;
		return repeated ? `${written} (column ${columnLetters(index)})` : written;
	});
}

/**
 * The table in the first sheet that has the most known headings: its `columns`, as `{heading, written}`,
 * and its `rows`, without titles, units, totals or repeats of the headings.
 */
export function findTable(sheets) {
	const filled = sheets.filter(sheet => sheet.rows.length);
	if (!filled.length) throw badField("file", "The file is empty.");
	const [{ name, rows: allRows, at, headed }] = filled
		.map(sheet => ({ ...sheet, ...findHeadings(sheet.rows) }))
		.sort((one, other) => other.score - one.score);

	const top = headed ? allRows[at].cells : [];
	const rows = allRows
		.slice(headed ? at + 1 : at)
		.filter(({ cells }) => !NO_RECORD.test(cells.find(Boolean)) || cells.some(looksLikeData))
		.filter(({ cells }) => cells.some((cell, index) => cell !== top[index] && !UNIT_OR_HINT.test(cell)));
	if (!rows.length) throw badField("file", "The file has no rows under its headings.");
	if (rows.length > IMPORT_MAX.rows) throw tooManyRows();

	const width = headed ? top.length : widthOf(rows);

	const written = withGroups(top, allRows[at - 1]?.cells);
	const columns = distinctHeadings(written, width).map((heading, index) => ({
		heading,
		written: written[index] ?? "",
	}));
	return { sheet: filled.length > 1 ? name : undefined, columns, rows };
}
