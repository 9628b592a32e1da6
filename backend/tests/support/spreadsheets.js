import Papa from "papaparse";
import writeExcelFile from "write-excel-file/node";

const cellOf = value =>
	value instanceof Date ? { value, type: Date, format: "m/d/yyyy h:mm" } : { value, type: value.constructor };

/** An XLSX file with a sheet for each list of rows. */
export const workbookOf = (...sheets) =>
	writeExcelFile(
		sheets.map(rows => rows.map(row => row.map(cellOf))),
		{ sheets: sheets.map((_, index) => `Sheet${index + 1}`), buffer: true },
	);

/** An import's form. The file is text, bytes, or a list of objects to write as CSV. */
export function importForm(file, fields = {}) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, JSON.stringify(value));
	form.append("file", new Blob([Array.isArray(file) ? Papa.unparse(file) : file]));
	return form;
}
