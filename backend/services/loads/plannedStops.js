import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { badField, conflict } from "../../errors.js";

const PLANNED = ["type", "facilityId", "appointmentAt", "appointmentEndAt"];

const planOf = ({ reference, driverId, policy, stops }) => ({
	reference,
	driverId,
	policy,
	stops: stops.map(stop => PLANNED.map(field => stop[field] ?? null)),
});

/** Whether two loads give a driver the same job. */
export const samePlan = (one, other) => isDeepStrictEqual(planOf(one), planOf(other));

export const withFacilities = (stops, facilities) =>
	stops.map(stop => ({ ...stop, facility: facilities.get(stop.facilityId) }));

export const stopRows = (loadId, stops) =>
	stops.map((stop, index) => ({ ...stop, id: stop.id ?? randomUUID(), loadId, seq: index + 1 }));

function droppedStopIds({ before, after }) {
	const dropped = new Set(before.stops.map(stop => stop.id));
	after.stops.forEach(({ id }, index) => {
		if (id && !dropped.delete(id)) throw badField(`stops.${index}.id`, "This stop is not on the load.");
	});
	if (before.documents.some(document => dropped.has(document.stopId))) {
		throw conflict("A stop with paperwork can't be removed. Withdraw its photos first.");
	}
	return [...dropped];
}

/** Saves the stops of each `{before, after}`. Those that stay keep their ids, so a phone's queued steps still apply. */
export async function replaceStops(tx, edits) {
	const dropped = edits.flatMap(droppedStopIds);
	if (dropped.length) {
		await tx.documents.destroy({ loadId: edits.map(({ before }) => before.id), stopId: dropped });
		await tx.stops.destroy({ id: dropped });
	}
	const rows = edits.flatMap(({ after }) => stopRows(after.id, after.stops));
	await tx.stops.bulkWrite(rows, { updateOnDuplicate: ["seq", ...PLANNED] });
}
