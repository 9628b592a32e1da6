import { randomUUID } from "node:crypto";
import { withTotals } from "@docktally/rules/detention";
import { isEditable, isOnSite, isOpen } from "@docktally/rules/loadStatus";
import { conflict } from "../../errors.js";
import { tellDrivers } from "./driverNews.js";
import { afterLoadChange, announceLoads } from "./loadChanges.js";
import { findLoad, lockLoad } from "./loadReader.js";
import { checkReferences } from "./loadReferences.js";
import { replaceStops, samePlan, stopRows } from "./plannedStops.js";

/** Creates and assigns all of these loads or none. Returns their ids. */
export const createLoads = (scope, inputs) =>
	scope.transaction(async tx => {
		const facilities = await checkReferences(tx, inputs);
		const loads = inputs.map(input => ({
			...input,
			id: randomUUID(),
			revision: 1,
			stops: input.stops.map(stop => ({
				...stop,
				id: randomUUID(),
				facility: facilities.get(stop.facilityId),
			})),
		}));
		await tx.loads.bulkCreate(loads);
		await tx.stops.bulkCreate(loads.flatMap(load => stopRows(load.id, load.stops)));
		await tellDrivers(tx, "assigned", loads);
		announceLoads(tx, loads);
		return loads.map(load => load.id);
	});

async function saveChange(tx, id, values) {
	await tx.loads.update(values, { id });
	const load = await findLoad(tx, id);
	await afterLoadChange(tx, load);
	return load;
}

export const editLoad = (scope, id, { revision, ...input }) =>
	scope.transaction(async tx => {
		const before = await lockLoad(tx, id);
		if (!isEditable(before)) throw conflict(`This load is ${before.status}, so it can no longer be edited.`);
		if (revision !== undefined && revision !== before.revision) {
			throw conflict(
				"Someone else changed this load while you were editing. Open it again to see their change.",
			);
		}
		await checkReferences(tx, [input]);
		const { stops, ...fields } = input;
		if (samePlan(before, input)) return saveChange(tx, id, fields);

		await replaceStops(tx, before, stops);
		const load = await saveChange(tx, id, { ...fields, revision: before.revision + 1, deliveredAt: null });
		const reassigned = load.driverId !== before.driverId;
		await tellDrivers(tx, reassigned ? "assigned" : "changed", [load]);
		if (reassigned) {
			await tellDrivers(tx, "removed", [before]);
			announceLoads(tx, [before]);
		}
		return load;
	});

export const setBilling = (scope, id, billing) =>
	scope.transaction(async tx => {
		await lockLoad(tx, id);
		await checkReferences(tx, [{ customerId: billing.customerId, stops: [] }]);
		return saveChange(tx, id, billing);
	});

export const cancelLoad = (scope, id) =>
	scope.transaction(async tx => {
		const before = await lockLoad(tx, id);
		if (!isOpen(before)) throw conflict(`This load is already ${before.status}.`);

		const cancellation = { status: "cancelled", cancelledAt: new Date(), revision: before.revision + 1 };
		const { stops, detentionMinutesTotal, detentionCentsTotal } = withTotals({ ...before, ...cancellation });
		for (const { id, detentionMinutes, detentionCents } of stops.filter(isOnSite)) {
			await tx.stops.update({ detentionMinutes, detentionCents }, { id });
		}
		const load = await saveChange(tx, id, { ...cancellation, detentionMinutesTotal, detentionCentsTotal });
		await tellDrivers(tx, "cancelled", [load]);
		return load;
	});
