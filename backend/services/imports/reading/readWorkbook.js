import { SECOND, toIso } from "@docktally/rules/units";
import readExcelFile from "read-excel-file/node";
import { badField, Refusal } from "../../../errors.js";
import { surveyWorkbook } from "./surveyWorkbook.js";

function formatNumber(value, format) {
	// Excel itself shows 15 digits; the rest is binary noise.
	if (!Number.isInteger(value)) return String(Number(value.toPrecision(15)));
	return value >= 0 && /^0+$/.test(format) ? String(value).padStart(format.length, "0") : String(value);
}

function formatDate(value, format) {
	const [date, time] = toIso(Math.round(value / SECOND) * SECOND).split(/[T.]/);
	// Excel stores a time alone on its day zero. Only the format tells a date alone from that date's midnight.
	if (date < "1905") return time;
	return time === "00:00:00" && !/h\\?:?m/i.test(format) ? date : `${date} ${time}`;
}

function formatCell(value, format = "") {
	if (typeof value === "number") return formatNumber(value, format);
	return value instanceof Date ? formatDate(value, format) : String(value ?? "");
}

/** A cell merged down several rows, such as a day's date, applies to each of them. */
function fillMergedRows(grid, [first, last = first]) {
	const value = grid[first.row]?.[first.column];
	if (!value) return;
	for (let row = first.row + 1; row <= last.row; row++) {
		const cells = grid[row];
		if (cells?.[first.column] !== "") return;
		if (cells.some(Boolean)) cells[first.column] = value;
	}
}

function buildGrid(data, { styles, errors, merges }, formats) {
	const grid = data.map((values, row) =>
		values.map((value, column) =>
			value === null && errors.has(`${row},${column}`)
				? "#ERROR!"
				: formatCell(value, formats[styles[row]?.[column]]),
		),
	);
	for (const range of merges) fillMergedRows(grid, range);
	return grid;
}

/** Each visible sheet of an XLSX file, as `{name, grid}` with text in every cell. */
export async function readWorkbook(bytes) {
	try {
		const { sheets, formats } = await surveyWorkbook(bytes);
		// A chart sheet has no `data`.
		return (await readExcelFile(bytes)).flatMap(({ sheet: name, data }, index) =>
			data && !sheets[index].isHidden ? [{ name, grid: buildGrid(data, sheets[index], formats) }] : [],
		);
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw badField("file", "This is not a workbook that can be read. Save it again as XLSX or CSV.");
	}
}
