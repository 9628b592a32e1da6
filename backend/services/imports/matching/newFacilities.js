import { facilityBody } from "../../../schemas/facilitySchemas.js";
import { findTimeZones } from "../../facilities/timeZones.js";
import { locateAddresses } from "../../geocode/locateAddresses.js";
import { cellFault } from "../RowFault.js";
import { validateRow } from "../validateRow.js";

/** Gives each new facility a pin, from its address where the file has none. */
export async function placeNewFacilities(scope, facilities) {
	const unpinned = [...new Set(facilities)].filter(facility => facility.lat === undefined);
	const pins = await locateAddresses(
		scope,
		unpinned.map(facility => facility.address),
	);
	unpinned.forEach((facility, index) => Object.assign(facility, pins[index]));
}

/** Appointments are read in a facility's zone before the facility is saved. */
export async function zoneNewFacilities(facilities) {
	const pinned = facilities.filter(facility => facility.isNew && facility.lat !== undefined);
	const zones = await findTimeZones(pinned);
	pinned.forEach((facility, index) => (facility.timeZone = zones[index]));
}

/** A new facility as `createFacilities` takes it. One that could not be placed refuses the row that names it. */
export function facilityInput(facility, cell) {
	if (facility.lat === undefined) {
		throw cellFault(cell, "has no known US ZIP, or town and state. Add its ZIP or its coordinates.");
	}
	return { ...validateRow(facilityBody, facility, cell.row), id: facility.id, timeZone: facility.timeZone };
}
