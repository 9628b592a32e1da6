import { OPEN_STATUSES } from "@docktally/rules/loadStatus";
import { fromWallClock, toWallClock } from "@docktally/rules/localTime";
import { literal, Transaction } from "sequelize";
import { inBatches } from "../inBatches.js";
import { tellDrivers } from "../loads/driverNews.js";
import { announceLoads } from "../loads/loadChanges.js";
import { findLoads } from "../loads/loadReader.js";

// Asking for no departure lets the index skip a facility's history.
const PENDING = { departedAt: null, status: "pending" };

const loadIdsOf = stops => [...new Set(stops.map(stop => stop.loadId))].sort();

/** An appointment typed as 8:00 is still at 8:00 once the pin has crossed into another zone. */
async function keepLocalTime(tx, stop, { before, after }) {
	if (!stop.appointmentAt || before.timeZone === after.timeZone) return;
	const [appointmentAt, end] = [stop.appointmentAt, stop.appointmentEndAt].map(
		time => time && fromWallClock(toWallClock(time, before.timeZone), after.timeZone),
	);
	// On the night that the clocks change, a short window could come out ending before it starts.
	const appointmentEndAt = end && (end < appointmentAt ? appointmentAt : end);
	await tx.stops.update({ appointmentAt, appointmentEndAt }, { id: stop.id });
}

async function updateLoads(tx, ids, changes) {
	const lock = Transaction.LOCK.NO_KEY_UPDATE;
	await tx.loads.findAll({ attributes: ["id"], where: { id: ids }, order: ["id"], lock });
	// Read under the lock, since a truck may have arrived in the meantime.
	const pending = await tx.stops.findAll({ where: { ...PENDING, loadId: ids }, raw: true });
	const moved = pending.filter(stop => changes.get(stop.facilityId)?.fenceMoved);
	for (const stop of moved) await keepLocalTime(tx, stop, changes.get(stop.facilityId));

	// A phone goes on watching the old fence until it fetches the load, so its driver is told.
	const watched = { id: loadIdsOf(moved), status: OPEN_STATUSES };
	await tx.loads.update({ revision: literal("revision + 1"), deliveredAt: null }, watched);
	await tellDrivers(tx, "changed", await findLoads(tx, { where: watched }));
	announceLoads(tx, await tx.loads.update({ updatedAt: new Date() }, { id: ids }));
}

/** Brings `{before, after, fenceMoved}` changes of facilities to the loads that have yet to reach them. */
export async function updatePendingStops(tx, changes) {
	const byFacility = new Map(changes.map(change => [change.after.id, change]));
	const stops = await inBatches([...byFacility.keys()], facilityId =>
		tx.stops.findAll({ attributes: ["loadId"], where: { ...PENDING, facilityId }, raw: true }),
	);
	await inBatches(loadIdsOf(stops), ids => updateLoads(tx, ids, byFacility));
}
