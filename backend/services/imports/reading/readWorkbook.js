import { SECOND, toIso } from "@docktally/rules/units";
import readExcelFile from "read-excel-file/node";
import { badField, Refusal } from "../../../errors.js";
import { surveyWorkbook } from "./surveyWorkbook.js";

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
		const isErrorCell = await surveyWorkbook(bytes);
		return (await readExcelFile(bytes)).map(({ sheet: name, data }, sheet) => ({
			name,
			grid: data.map((values, row) =>
				values.map((value, column) =>
					value === null && isErrorCell(sheet, row, column) ? "#ERROR!" : cellText(value),
				),
			),
		}));
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw badField("file", "This is not a workbook that can be read. Save it again as XLSX or CSV.");
	}
}
