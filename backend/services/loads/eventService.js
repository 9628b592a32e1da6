import { randomUUID } from "node:crypto";
import { applyEvent, eventRefusal } from "@docktally/rules/stopOrder";
import { toMs } from "@docktally/rules/units";
import { conflict } from "../../errors.js";
import { afterLoadChange } from "./loadChanges.js";
import { lockLoadOfStop } from "./loadReader.js";

// A phone that was offline may have watched a fence that a dispatcher has since moved.
async function facilityAsWatched(tx, { facility }, { kind, fenceVersion }) {
	if (kind !== "arrive" || !(fenceVersion < facility.fenceVersion)) return facility;
	const { pastFences } = await tx.facilities.find(facility.id);
	return { ...facility, ...pastFences[fenceVersion], fenceVersion };
}

/** Records a step at a stop, once however often it is sent. Returns the load, as JSON text or an object. */
export function recordEvent(scope, stopId, { sentAt, ...input }) {
	const event = { id: randomUUID(), ...input, stopId, clockSkewMs: sentAt && toMs(sentAt) - Date.now() };
	return scope.transaction(async tx => {
		const before = await lockLoadOfStop(tx, stopId);
		if (before.events.some(({ id }) => id === event.id)) return before;
		const refusal = eventRefusal(before, event);
		if (refusal) throw conflict(refusal);

		const load = applyEvent(before, event);
		const { status, completedAt, detentionMinutesTotal, detentionCentsTotal } = load;
		const stop = load.stops.find(({ id }) => id === stopId);
		const facility = await facilityAsWatched(tx, stop, event);
		const { lat, lon, radiusM, approximate } = facility;
		const [{ json }] = await tx.select("SELECT record_event($1, $2, $3) AS json", [
			{ ...event, fence: { lat, lon, radiusM, approximate } },
			{ ...stop, facility },
			{ status, completedAt, detentionMinutesTotal, detentionCentsTotal },
		]);
		await afterLoadChange(tx, load, before);
		return json;
	});
}
