import { formatCount } from "@docktally/rules/format";
import { IMPORT_MAX, splitField, STOP_FIELDS } from "@docktally/rules/importFields";
import { MAX } from "@docktally/rules/limits";
import { tooLarge } from "../../../errors.js";
import { parseStopType } from "../columns/valueKinds.js";
import { advance } from "../records.js";
import { cellFault } from "../RowFault.js";
import { readAppointment } from "./readAppointment.js";
import { readLoadFields } from "./readLoadFields.js";
import { isBlankPlace, placeCell, readPlace } from "./readPlace.js";
import { parseAmount } from "./writtenNumbers.js";

const SIDES = ["pickup", undefined, "stop", "delivery"];
const SPOILED_BY_EXCEL = /^\d(\.\d+)?E\+\d+$|^#[A-Z/0]+[!?]$|^#N\/A$/i;

/** The stops that each row holds, in the order that they are driven. */
function slotsIn(fields) {
	const ofStops = fields.map(splitField).filter(({ field }) => field in STOP_FIELDS);
	return [...new Map(ofStops.map(parts => [parts.slot, parts])).values()].sort(
		(one, other) => SIDES.indexOf(one.side) - SIDES.indexOf(other.side) || one.number - other.number,
	);
}

/** Each load's rows. With a row for each stop, the reference and driver may be on the first only. */
function groupRows(rows, isRowPerStop) {
	const groups = new Map();
	let key;
	for (const row of rows) {
		const continues =
			isRowPerStop && key && !row.cell("driverEmail", "driverName").text && placeCell(row).text;
		key = row.text("reference").toLowerCase() || (continues ? key : row);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(row);
	}
	return [...groups.values()];
}

function readStop(row, { side, number }, previous) {
	const place = readPlace(row);
	const appointment = readAppointment(row, previous?.appointment);
	if (isBlankPlace(place)) {
		if ((side === "stop" || number > 1) && !appointment) return [];
		throw cellFault(place.cell, "gives no facility. A stop needs a name, an address or coordinates.");
	}
	const type =
		row.value("type", parseStopType, "is neither Pickup nor Delivery.") ?? parseStopType(side ?? "");
	return [{ place, appointment, type, seq: row.value("seq", parseAmount, "is not a stop's number.") }];
}

const identityOf = stops => JSON.stringify(stops, (key, value) => (key === "cell" ? undefined : value));

function readStops(rows, slots, reference) {
	const byRow = rows.map(row =>
		slots.reduce((stops, slot) => [...stops, ...readStop(row.inSlot(slot.slot), slot, stops.at(-1))], []),
	);
	const identities = byRow.map(stops => rows.length > 1 && identityOf(stops));
	// A row that comes twice is one stop. With no time or number, it may be a second visit after another stop.
	const distinct = byRow.filter(([stop], index) =>
		slots.length > 1 || stop?.appointment || stop?.seq !== undefined
			? identities.indexOf(identities[index]) === index
			: identities[index] !== identities[index - 1],
	);
	if (slots.length > 1 && distinct.length > 1) {
		throw cellFault(
			reference,
			"is on several rows with different stops. Keep one, or use a row for each stop.",
		);
	}
	const stops = distinct.flat();
	const numbers = new Set(stops.map(stop => stop.seq));
	if (numbers.size === stops.length && !numbers.has(undefined))
		stops.sort((one, other) => one.seq - other.seq);
	return stops.map((stop, index) => ({ ...stop, type: stop.type ?? (index ? "delivery" : "pickup") }));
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
		stops: readStops(rows, slots, reference),
	};
}

/** A refused load may hold the only address of a facility that another load just names. */
const readablePlaces = (rows, slots) =>
	rows
		.flatMap(row => slots.map(({ slot }) => advance({}, () => readPlace(row.inSlot(slot)))))
		.filter(place => place.name);

function checkStopCount(rows, slots) {
	const countStops = row => slots.filter(({ slot }) => placeCell(row.inSlot(slot)).text).length;
	if (rows.reduce((sum, row) => sum + countStops(row), 0) <= IMPORT_MAX.stops) return;
	throw tooLarge(
		`The file has over ${formatCount(IMPORT_MAX.stops, "stop")}. Split it, and import each part.`,
	);
}

/** A record for each load, whether the file has a row for each load or a row for each stop. */
export function readLoads(rows, columns) {
	const slots = slotsIn(columns.map(column => column.field).filter(Boolean));
	checkStopCount(rows, slots);
	return groupRows(rows, slots.length === 1).map(group => {
		const load = advance({ rows: group.map(({ row }) => row.number) }, () =>
			readLoad(group, slots, columns.length),
		);
		return load.fault ? { ...load, places: readablePlaces(group, slots) } : load;
	});
}
