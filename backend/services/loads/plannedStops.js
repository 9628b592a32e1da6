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

export const stopRows = (loadId, stops) =>
	stops.map((stop, index) => ({ ...stop, id: stop.id ?? randomUUID(), loadId, seq: index + 1 }));

/** Gives a load these stops. Those that stay keep their ids, so a phone's queued steps still apply. */
export async function replaceStops(tx, load, stops) {
	const dropped = new Set(load.stops.map(stop => stop.id));
	stops.forEach(({ id }, index) => {
		if (id && !dropped.delete(id)) throw badField(`stops.${index}.id`, "This stop is not on the load.");
	});
	if (load.documents.some(document => dropped.has(document.stopId))) {
		throw conflict("A stop with paperwork can't be removed. Withdraw its photos first.");
	}
	if (dropped.size) {
		await tx.documents.destroy({ loadId: load.id, stopId: [...dropped] });
		await tx.stops.destroy({ id: [...dropped] });
	}
	await tx.stops.bulkCreate(stopRows(load.id, stops), { updateOnDuplicate: ["seq", ...PLANNED] });
}
