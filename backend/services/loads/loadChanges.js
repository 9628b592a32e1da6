import { broadcast, officeRoom, userRoom } from "../broadcast.js";
import { followLoad } from "../claims/draftColumns.js";
import { scheduleMail } from "../notices/mailSchedule.js";

/** The ids of these loads, by driver. */
export function idsByDriver(loads) {
	const groups = new Map(loads.map(load => [load.driverId, []]));
	for (const load of loads) groups.get(load.driverId).push(load.id);
	return [...groups];
}

/** Tells the open apps of dispatchers, and of each load's driver, to fetch these loads again. */
export function announceLoads(scope, loads) {
	for (const [driverId, ids] of idsByDriver(loads)) {
		broadcast(scope, [officeRoom(scope.actor.companyId), userRoom(driverId)], "loads:changed", { ids });
	}
}

/**
 * What follows any change to a load's plan, billing or record, inside that change's transaction.
 * Given the load `before`, a change that moves no mail costs no statement.
 */
export async function afterLoadChange(tx, load, before) {
	await followLoad(tx, load);
	await scheduleMail(tx, load, before);
	announceLoads(tx, [load]);
}
