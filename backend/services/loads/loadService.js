import { randomUUID } from "node:crypto";
import { withTotals } from "@docktally/rules/detention";
import { BILLING_FIELDS, billingRefusal, editRefusal } from "@docktally/rules/loadEdits";
import { isOnSite, isOpen } from "@docktally/rules/loadStatus";
import { UniqueConstraintError } from "sequelize";
import { conflict } from "../../errors.js";
import { tellDrivers } from "./driverNews.js";
import { afterLoadChange, announceLoads } from "./loadChanges.js";
import { findLoad, findLoads, lockLoad, lockLoads } from "./loadReader.js";
import { checkReferences } from "./loadReferences.js";
import { replaceStops, samePlan, stopRows, withFacilities } from "./plannedStops.js";

/** Creates and assigns all of these loads or none. Returns their ids. */
export const createLoads = (scope, inputs) =>
	scope.transaction(async tx => {
		const facilities = await checkReferences(tx, inputs);
		const loads = inputs.map(input => ({
			...input,
			id: input.id ?? randomUUID(),
			dispatcherId: tx.actor.role === "dispatcher" ? tx.actor.id : null,
			revision: 1,
			stops: withFacilities(input.stops, facilities).map(stop => ({ ...stop, id: randomUUID() })),
		}));
		await tx.loads.bulkWrite(loads);
		await tx.stops.bulkWrite(loads.flatMap(load => stopRows(load.id, load.stops)));
		await tellDrivers(tx, "assigned", loads);
		announceLoads(tx, loads);
		return loads.map(load => load.id);
	});

/** Creates one load, however often its `id` is sent: the primary key settles a race. Returns the id. */
export async function createLoadOnce(scope, input) {
	try {
		return (await createLoads(scope, [input]))[0];
	} catch (error) {
		const [first] = input.id ? await findLoads(scope, { where: { id: input.id } }) : [];
		// Once the load has been revised, a true retry no longer has to match it.
		if (first && (first.revision > 1 || samePlan(first, input))) return first.id;
		if (error instanceof UniqueConstraintError)
			throw conflict("This load was already saved with other details. Open it to change them.");
		throw error;
	}
}

function revise(before, { revision, billingWas, ...input }, facilities) {
	const refusal = editRefusal(before, { revision, billingWas });
	if (refusal) throw conflict(refusal);
	const after = { ...before, ...input, stops: withFacilities(input.stops, facilities) };
	return {
		before,
		after: samePlan(before, after) ? after : { ...after, revision: before.revision + 1, deliveredAt: null },
	};
}

const EDITED = ["reference", "driverId", "policy", "revision", "deliveredAt", ...BILLING_FIELDS];
const editedRow = load => Object.fromEntries(["id", ...EDITED].map(field => [field, load[field]]));

/** Edits all of these loads, each given with its `id`, or none. A driver hears only of a changed job. */
export const editLoads = (scope, inputs) =>
	scope.transaction(async tx => {
		const loads = await lockLoads(
			tx,
			inputs.map(input => input.id),
		);
		const facilities = await checkReferences(tx, inputs);
		const edits = inputs.map(input => revise(loads.get(input.id), input, facilities));
		const revised = edits.filter(({ before, after }) => after.revision > before.revision);
		const reassigned = revised.filter(({ before, after }) => after.driverId !== before.driverId);
		const changed = revised.filter(({ before, after }) => after.driverId === before.driverId);
		const afters = list => list.map(edit => edit.after);
		const taken = reassigned.map(edit => edit.before);

		await replaceStops(tx, revised);
		await tx.loads.bulkWrite(afters(edits).map(editedRow), { updateOnDuplicate: EDITED });
		await tellDrivers(tx, "changed", afters(changed));
		await tellDrivers(tx, "assigned", afters(reassigned));
		await tellDrivers(tx, "removed", taken);
		announceLoads(tx, [...afters(edits), ...taken]);
	});

export const editLoad = (scope, id, input) =>
	scope.transaction(async tx => {
		await editLoads(tx, [{ ...input, id }]);
		return findLoad(tx, id);
	});

async function saveChange(tx, id, values) {
	await tx.loads.update(values, { id });
	const load = await findLoad(tx, id);
	await afterLoadChange(tx, load);
	return load;
}

export const setBilling = (scope, id, { billingWas, ...billing }) =>
	scope.transaction(async tx => {
		const refusal = billingRefusal(await lockLoad(tx, id), billingWas);
		if (refusal) throw conflict(refusal);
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
