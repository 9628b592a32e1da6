import { parseStopType } from "../columns/valueKinds.js";
import { cellFault } from "../RowFault.js";
import { readAppointment } from "./readAppointment.js";
import { isBlankPlace, readPlace } from "./readPlace.js";
import { parseAmount } from "./writtenNumbers.js";

function readStop(row, { side, number }, previous) {
	const place = readPlace(row);
	const appointment = readAppointment(row, previous?.appointment);
	if (isBlankPlace(place)) {
		const isOptional = side === "stop" || number > 1 || !row.inSlot("").text("reference");
		if (isOptional && !appointment) return [];
		throw cellFault(place.cell, "gives no facility. A stop needs a name, an address or coordinates.");
	}
	const type =
		row.value("type", parseStopType, "is neither Pickup nor Delivery.") ?? parseStopType(side ?? "");
	return [{ place, appointment, type, seq: row.value("seq", parseAmount, "is not a stop's number.") }];
}

const serializeStops = stops => JSON.stringify(stops, (key, value) => (key === "cell" ? undefined : value));

/** Orders the stops of a file with a row for each stop. */
function orderStopRows(stops) {
	const identities = stops.map(serializeStops);
	// A duplicate row is one stop. With no time or number, it may be a second visit after another stop.
	const distinct = stops.filter(({ appointment, seq }, index) =>
		appointment || seq !== undefined
			? identities.indexOf(identities[index]) === index
			: identities[index] !== identities[index - 1],
	);
	const numbers = new Set(distinct.map(stop => stop.seq));
	const isNumbered = numbers.size === distinct.length && !numbers.has(undefined);
	return isNumbered ? distinct.sort((one, other) => one.seq - other.seq) : distinct;
}

/** Joins the stops of a load's own row with the extra pickups and deliveries of its continuation rows. */
function joinLoadRows(rows, stopsByRow) {
	const [ownStops] = stopsByRow;
	const extraStops = [];
	for (let index = 1; index < rows.length; index++) {
		const isContinuation = !rows[index].text("reference");
		if (isContinuation) {
			extraStops.push(...stopsByRow[index]);
		} else if (serializeStops(stopsByRow[index]) !== serializeStops(ownStops)) {
			throw cellFault(
				rows[0].cell("reference"),
				"is on several rows with different stops. Keep one, or use a row for each stop.",
			);
		}
	}
	const isPickup = stop => stop.type === "pickup";
	const pickupEndIndex = ownStops.findLastIndex(isPickup) + 1;
	return [
		...ownStops.slice(0, pickupEndIndex),
		...extraStops.filter(isPickup),
		...ownStops.slice(pickupEndIndex),
		...extraStops.filter(stop => !isPickup(stop)),
	];
}

/** The stops of one load's `rows`, in driving order. With no types, the first is the pickup. */
export function readStops(rows, slots) {
	const stopsByRow = rows.map(row =>
		slots.reduce((stops, slot) => [...stops, ...readStop(row.inSlot(slot.slot), slot, stops.at(-1))], []),
	);
	const stops = slots.length > 1 ? joinLoadRows(rows, stopsByRow) : orderStopRows(stopsByRow.flat());
	return stops.map((stop, index) => ({ ...stop, type: stop.type ?? (index ? "delivery" : "pickup") }));
}
