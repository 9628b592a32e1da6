import { facilityEditBody } from "../../schemas/facilitySchemas.js";
import { editFacilities } from "../facilities/facilityEdits.js";
import { createFacilities } from "../facilities/facilityService.js";
import { areApart, FacilityMatcher, hasPin, isNameOnly } from "./matching/FacilityMatcher.js";
import { facilityInput, placeNewFacilities } from "./matching/newFacilities.js";
import { advanceAll, isAccepted } from "./records.js";
import { cellFault } from "./RowFault.js";
import { validateRow } from "./validateRow.js";

function planEdit(stored, { lat, lon, radiusM = stored.radiusM, cell }) {
	// A dispatcher who has corrected a fence since the last import keeps the correction.
	const fences = [stored, ...stored.pastFences];
	const moves = hasPin({ lat }) && !fences.some(fence => fence.lat === lat && fence.lon === lon);
	const resizes = !fences.some(fence => fence.radiusM === radiusM);
	const edit = { ...stored, ...(moves && { lat, lon, approximate: false }), ...(resizes && { radiusM }) };
	return {
		input: { ...validateRow(facilityEditBody, edit, cell.row), id: stored.id },
		changes: [moves && "pin", resizes && "radius"].filter(Boolean),
	};
}

/** Works out what each row of a file of facilities would do, and saves nothing. */
export async function planFacilities(scope, records, questions) {
	const places = records.filter(isAccepted).map(record => record.place);
	const matcher = await FacilityMatcher.open(scope, questions, places);
	await advanceAll(records, ({ place }) => {
		if (isNameOnly(place)) throw cellFault(place.cell, "has no address or coordinates.");
		return { facility: matcher.match(place) };
	});
	await placeNewFacilities(
		scope,
		records.filter(isAccepted).map(record => record.facility),
	);

	const firstPlaces = new Map();
	await advanceAll(records, ({ place, facility }) => {
		const plan = facility.isNew ? { input: facilityInput(facility, place.cell) } : planEdit(facility, place);
		const first = firstPlaces.get(facility);
		if (first && areApart(first, place))
			throw cellFault(place.cell, `is also on row ${first.cell.row}, with other coordinates.`);
		if (!first) firstPlaces.set(facility, place);
		return first ? { changes: [] } : plan;
	});
}

export async function saveFacilities(tx, records) {
	const inputs = isNew =>
		records.filter(({ facility }) => Boolean(facility.isNew) === isNew).map(record => record.input);
	await createFacilities(tx, inputs(true));
	await editFacilities(tx, inputs(false));
}
