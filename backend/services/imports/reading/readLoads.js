import { formatCount } from "@docktally/rules/format";
import { IMPORT_MAX, splitField, STOP_FIELDS } from "@docktally/rules/importFields";
import { MAX } from "@docktally/rules/limits";
import { tooLarge } from "../../../errors.js";
import { advance } from "../records.js";
import { cellFault } from "../RowFault.js";
import { readLoadFields } from "./readLoadFields.js";
import { placeCell, readPlace } from "./readPlace.js";
import { readStops } from "./readStops.js";

const SIDES = ["pickup", undefined, "stop", "delivery"];
const SPOILED_BY_EXCEL = /^\d(\.\d+)?E\+\d+$|^#[A-Z/0]+[!?]$|^#N\/A$/i;

/** The stops that each row holds, in the order that they are driven. */
function slotsIn(fields) {
	const ofStops = fields.map(splitField).filter(({ field }) => field in STOP_FIELDS);
	return [...new Map(ofStops.map(parts => [parts.slot, parts])).values()].sort(
		(one, other) => SIDES.indexOf(one.side) - SIDES.indexOf(other.side) || one.number - other.number,
	);
}

const countStops = (row, slots) => slots.filter(({ slot }) => placeCell(row.inSlot(slot)).text).length;

/** Groups the rows of each load. A row with one stop and no reference or driver continues the load above it. */
function groupRows(rows, slots) {
	const groups = new Map();
	let key;
	for (const row of rows) {
		const continues =
			key && !row.cell("reference", "driverEmail", "driverName").text && countStops(row, slots) === 1;
		key = row.text("reference").toLowerCase() || (continues ? key : row);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(row);
	}
	return [...groups.values()];
}

function readLoad(rows, slots, width) {
	const reference = rows[0].cell("reference");
	rows.forEach(row => row.checkWidth(width));
	if (!rows[0].limitedText("reference", MAX.referenceLength))
		throw cellFault(reference, "is empty. Every load needs a reference.");
	if (SPOILED_BY_EXCEL.test(reference.text))
		throw cellFault(
			reference,
			"was changed by the spreadsheet. Format the column as text, and enter it again.",
		);
	if (rows.length > MAX.stopsPerLoad)
		throw cellFault(reference, `is on over ${MAX.stopsPerLoad} rows, the most stops that a load can have.`);
	const { values, cells } = readLoadFields(rows);
	return {
		values: { ...values, reference: reference.text },
		cells: {
			...cells,
			reference,
			driver: cells.driverEmail ?? cells.driverName ?? rows[0].cell("driverName", "driverEmail"),
		},
		stops: readStops(rows, slots),
	};
}

/** A refused load may hold the only address of a facility that another load just names. */
const readablePlaces = (rows, slots) =>
	rows
		.flatMap(row => slots.map(({ slot }) => advance({}, () => readPlace(row.inSlot(slot)))))
		.filter(place => place.name);

function checkStopCount(rows, slots) {
	const stopCount = rows.reduce((sum, row) => sum + countStops(row, slots), 0);
	if (stopCount <= IMPORT_MAX.stops) return;
	throw tooLarge(
		`The file has over ${formatCount(IMPORT_MAX.stops, "stop")}. Split it, and import each part.`,
	);
}

/** A record for each load, whether the file has a row for each load or a row for each stop. */
export function readLoads(rows, columns) {
	const slots = slotsIn(columns.map(column => column.field).filter(Boolean));
	checkStopCount(rows, slots);
	return groupRows(rows, slots).map(group => {
		const load = advance({ rows: group.map(({ row }) => row.number) }, () =>
			readLoad(group, slots, columns.length),
		);
		return load.fault ? { ...load, places: readablePlaces(group, slots) } : load;
	});
}
