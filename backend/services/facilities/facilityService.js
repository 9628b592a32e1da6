import { conflict } from "../../errors.js";
import { inBatches } from "../inBatches.js";
import { facilityJson } from "./facilityJson.js";
import { facilitiesMatching, searchTextOf } from "./facilitySearch.js";
import { findTimeZones } from "./timeZones.js";

/** Adds all of these facilities or none, and returns them in the same order. A given `timeZone` is kept. */
export async function createFacilities(scope, inputs) {
	const zones = (await findTimeZones(inputs.filter(input => !input.timeZone))).values();
	const facilities = inputs.map(input => ({ ...input, timeZone: input.timeZone ?? zones.next().value }));
	return scope.transaction(tx =>
		inBatches(facilities, async batch => {
			const rows = batch.map(facility => ({ ...facility, searchText: searchTextOf(facility) }));
			const saved = await tx.facilities.bulkCreate(rows, { returning: true });
			return saved.map(row => facilityJson(row.get()));
		}),
	);
}

export const findFacility = async (scope, id) => facilityJson(await scope.facilities.find(id, { raw: true }));

export async function pageOfFacilities(scope, { q, approximate, ...paging }) {
	const { items, nextCursor } = await scope.facilities.page(paging, {
		by: "name",
		where: { ...(q && facilitiesMatching(q)), ...(approximate !== undefined && { approximate }) },
		raw: true,
	});
	return { items: items.map(facilityJson), nextCursor };
}

export const countPinsToPlace = scope => scope.facilities.count({ where: { approximate: true } });

export const removeFacility = (scope, id) =>
	scope.transaction(async tx => {
		await tx.facilities.find(id, { lock: true });
		if (await tx.stops.findOne({ attributes: ["id"], where: { facilityId: id } })) {
			throw conflict("This facility is on a load, so it can't be removed.");
		}
		await tx.facilities.destroy({ id });
	});
