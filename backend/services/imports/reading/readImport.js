import { splitField } from "@docktally/rules/importFields";
import { chooseFields, missingColumns } from "../columns/chooseFields.js";
import { advance } from "../records.js";
import { cellFault, RowFault } from "../RowFault.js";
import { findTable } from "./findTable.js";
import { dateHabits } from "./readAppointment.js";
import { readLoads } from "./readLoads.js";
import { isBlankPlace, readPlace } from "./readPlace.js";
import { readSheets } from "./readSheets.js";
import { RowReader } from "./RowReader.js";
import { checkAccents } from "./textEncoding.js";

const APPOINTMENT_FIELDS = ["date", "time", "endDate", "endTime"];

const readFacilities = (rows, columns) =>
	rows.map(reader =>
		advance({ rows: [reader.row.number] }, () => {
			reader.checkWidth(columns.length);
			const place = readPlace(reader);
			if (isBlankPlace(place))
				throw cellFault(place.cell, "gives no facility. It needs an address or coordinates.");
			return { place };
		}),
	);

const READERS = { loads: readLoads, facilities: readFacilities };

function rowReaders(columns, rows) {
	const used = columns.map((column, index) => ({ ...column, index })).filter(column => column.field);
	const dated = used.filter(column => APPOINTMENT_FIELDS.includes(splitField(column.field).field));
	for (const column of dated)
		Object.assign(column, dateHabits(rows.map(row => row.cells[column.index]).filter(Boolean)));
	const dayFirst =
		dated.some(column => column.showsDayFirst) && !dated.some(column => column.showsMonthFirst);
	const bySlot = {};
	for (const column of used) {
		const { slot, field } = splitField(column.field);
		bySlot[slot] = { ...bySlot[slot], [field]: { ...column, dayFirst, parsed: new Map() } };
	}
	return rows.map(row => new RowReader(bySlot, row));
}

/** All that a file says without the database: its `columns` and a record for each load or facility. */
export async function readImport({ kind, bytes, mapping = {}, remembered = {}, withCells }) {
	const sheets = await readSheets(bytes);
	const table = findTable(sheets);
	const { columns, layoutKey } = chooseFields(kind, table, mapping, remembered);
	if (sheets[0].isLegacyEncoding) checkAccents(columns, table.rows);
	const missing = missingColumns(kind, columns);
	const records = missing
		? table.rows.map(({ number }) => ({ rows: [number], fault: new RowFault(number, missing) }))
		: READERS[kind](rowReaders(columns, table.rows), columns);
	return {
		sheet: table.sheet,
		columns,
		layoutKey,
		missing,
		records,
		rows: withCells ? table.rows : undefined,
	};
}
