import { priceLoad } from "./detention.js";
import { isOnSite } from "./loadStatus.js";
import { formatLocal } from "./localTime.js";
import { hasRequiredDocument, requiredDocumentType } from "./paperwork.js";
import { MINUTE, toMs } from "./units.js";

const CHECK_IN_AFTER_MS = 10 * MINUTE;
const PAPERWORK_AFTER_MS = 30 * MINUTE;

function stopReminders(load, stop, { freeEndsAt, forfeited }) {
	const { name, timeZone } = stop.facility;
	// Android may show a reminder minutes late, so each states the clock time.
	const clock = time => formatLocal(time, timeZone, "zonedTime");
	return [
		stop.status === "arrived" && {
			kind: "checkIn",
			at: toMs(stop.arrivedAt) + CHECK_IN_AFTER_MS,
			title: "Have you checked in?",
			body: `You arrived at ${name} at ${clock(stop.arrivedAt)}. Tap Check In once you have.`,
		},
		isOnSite(stop) &&
			!forfeited && {
				kind: "freeTime",
				at: freeEndsAt,
				title: "Free time has ended",
				body: `Detention at ${name} runs from ${clock(freeEndsAt)}.`,
			},
		stop.status === "departed" &&
			!hasRequiredDocument(stop, load.documents) && {
				kind: "paperwork",
				at: toMs(stop.departedAt) + PAPERWORK_AFTER_MS,
				title: `Add the ${requiredDocumentType(stop)} for ${load.reference}`,
				body: `You left ${name} at ${clock(stop.departedAt)}, and its photo is still missing.`,
			},
	].filter(Boolean);
}

/**
 * Every reminder that applies to these loads as they stand, due or not: `{key, at, title, body, loadId}`.
 * A key holds the time, so a reminder whose time moves counts as a new one.
 */
export const remindersFor = loads =>
	loads
		.filter(load => load.status !== "cancelled")
		.flatMap(load => {
			const prices = priceLoad(load).stops;
			return load.stops.flatMap((stop, index) =>
				stopReminders(load, stop, prices[index]).map(({ kind, ...reminder }) => ({
					...reminder,
					key: `${kind}:${stop.id}:${reminder.at}`,
					loadId: load.id,
				})),
			);
		});
