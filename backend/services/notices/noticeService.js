import { MINUTE, toMs } from "@docktally/rules/units";
import { badField, conflict } from "../../errors.js";
import { announceLoads } from "../loads/loadChanges.js";
import { lockLoad, lockLoadOfStop } from "../loads/loadReader.js";
import { requireMail } from "../mailService.js";
import { enqueueNotice } from "./noticeDelivery.js";

export const noteCall = (scope, stopId, { at, ...call }) =>
	scope.transaction(async tx => {
		const load = await lockLoadOfStop(tx, stopId);
		const arrivedAt = load.stops.find(({ id }) => id === stopId)?.arrivedAt;
		if (!arrivedAt) throw conflict("The truck has not arrived at this stop yet.");
		// A typed time has no seconds.
		if (at && toMs(at) + MINUTE <= toMs(arrivedAt))
			throw badField("at", "Enter a time after the truck's arrival.");
		announceLoads(tx, [load]);
		return tx.notices.create({
			...call,
			loadId: load.id,
			stopId,
			kind: "call",
			status: "sent",
			sentAt: at ?? new Date(),
		});
	});

export async function retryNotice(scope, id) {
	const { loadId } = await scope.notices.find(id);
	await requireMail(scope);
	return scope.transaction(async tx => {
		const load = await lockLoad(tx, loadId);
		const [notice] = await tx.notices.update({ status: "queued", note: null }, { id, status: "failed" });
		if (!notice) throw conflict("This notice has been sent, or is on its way.");
		await enqueueNotice(tx, notice);
		announceLoads(tx, [load]);
		return notice;
	});
}
