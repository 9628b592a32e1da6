import { isImportField, joinField } from "@docktally/rules/importFields";
import { loadCandidate, placeCandidates } from "./fieldCandidates.js";
import { APPOINTMENT_WORDS } from "./headingWords.js";
import { isKnownHeading, readHeading } from "./readHeading.js";
import { commonKind } from "./valueKinds.js";

const PLACING = ["name", "address", "city", "zip", "lat", "coordinates"];

const likeliest = column => column.candidates[0].field;
const isArrival = key => key.includes("arriv") && !APPOINTMENT_WORDS.test(key);
const isPlacing = column => PLACING.includes(likeliest(column));

/** "Name, Address, Name, Address": each time that a field comes round again, the next stop starts. */
function slotsByRepeat(columns) {
	let seen = new Set();
	let number = 1;
	return columns.map(column => {
		if (seen.has(likeliest(column))) [seen, number] = [new Set(), number + 1];
		seen.add(likeliest(column));
		return `stop${number}`;
	});
}

/** "Shipper, City, Consignee, City": a plain heading goes with the stop named before it. A lone date is the pickup's. */
function slotsByNeighbour(columns, placed) {
	const isTiming = column => /date|time/i.test(likeliest(column));
	let current;
	return columns.map(column => {
		current = column.slot || current;
		const isRepeated = columns.some(other => other !== column && other.key === column.key);
		if (column.slot || isRepeated) return current;
		// A single "Company name" is likelier the broker than the last stop.
		if (!isTiming(column)) return likeliest(column) === "name" ? undefined : current;
		return (column.key.startsWith("due") ? ["delivery"] : ["pickup", "stop1"]).find(slot => placed.has(slot));
	});
}

/** Which stop of its row each column belongs to. With a row for each stop, there are no slots. */
function slotsOf(columns) {
	const placed = new Set(
		columns.filter(column => column.slot && isPlacing(column)).map(column => column.slot),
	);
	if (placed.size > 1) return slotsByNeighbour(columns, placed);
	const plain = columns.filter(column => !column.slot && ["address", "city"].includes(likeliest(column)));
	const spellings = plain.map(column => (column.placeFields.length ? column.key : likeliest(column)));
	if (new Set(spellings).size < spellings.length) return slotsByRepeat(columns);
	return columns.map(column => (column.slot && !placed.has(column.slot) && placed.size ? undefined : ""));
}

/** The field of each column, or null, from its heading and its `samples`. */
export function guessFields(importKind, table) {
	const unheaded = table.filter(({ written }) => isKnownHeading(written)).length < 2;
	const columns = table.map(({ written, samples }, index) => ({
		...readHeading(written),
		kind: commonKind(samples),
		index,
	}));
	const offers = [];
	const placeColumns = [];
	for (const column of columns) {
		const { index } = column;
		const ofLoad = importKind === "loads" && loadCandidate(column, unheaded);
		const candidates = placeCandidates(column, columns[index - 1], columns[index + 1], unheaded);
		if (ofLoad) offers.push({ ...ofLoad, index });
		else if (candidates.length) placeColumns.push({ ...column, candidates });
	}

	const slots = importKind === "loads" ? slotsOf(placeColumns) : placeColumns.map(() => "");
	const slotsWithAppointment = slots.filter((_, index) => APPOINTMENT_WORDS.test(placeColumns[index].key));
	placeColumns.forEach(({ index, key, slot, candidates, kind }, at) => {
		if (slots[at] === undefined) return;
		// A column that names its stop, and has values, comes before one that doesn't.
		const handicap = (slot === slots[at] ? 0 : 4) + (kind === "blank" ? 4 : 0);
		for (const { field, rank } of candidates) {
			// If the stop has an appointment column, "Arrival time" is the actual arrival.
			if (field === "time" && isArrival(key) && slotsWithAppointment.includes(slots[at])) continue;
			const ownField = importKind === "facilities" && field === "savedName" ? "name" : field;
			offers.push({ index, field: joinField(slots[at], ownField), rank: rank + handicap });
		}
	});

	const fields = columns.map(() => null);
	for (const { index, field, unless } of offers.sort((one, other) => one.rank - other.rank)) {
		if (unless && fields.includes(unless)) continue;
		if (isImportField(importKind, field) && !fields.includes(field)) fields[index] ??= field;
	}
	// With no reference of the carrier's own, a load goes by the customer's.
	return fields.includes("reference")
		? fields
		: fields.map(field => (field === "customerReference" ? "reference" : field));
}
