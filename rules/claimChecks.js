import { claimDeadline } from "./claimDeadline.js";
import { claimedLoad } from "./corrections.js";
import { getMinutesLate } from "./detention.js";
import { sourceLabel } from "./evidence.js";
import { formatMinutes } from "./format.js";
import { DOCUMENT_TYPES } from "./limits.js";
import { getFirstNoticeTime } from "./notices.js";
import { hasRequiredDocument, requiredDocumentType } from "./paperwork.js";
import { stopClock } from "./stopClock.js";
import { MINUTE, toMs } from "./units.js";

const pass = label => ({ ok: true, label });
const gap = label => ({ ok: false, label });

export const billedStops = load => load.stops.filter(stop => stop.detentionCents > 0);

export const stepAt = (load, stop, kind) =>
	load.events.find(event => event.stopId === stop.id && event.kind === kind);

function checkPunctuality(load, stop) {
	if (!stop.appointmentAt) return { ...pass("No appointment to be late for"), packetLabel: null };
	const minutesLate = getMinutesLate(stop);
	if (!minutesLate) return pass("On time for the appointment");
	const label = `Arrived ${formatMinutes(minutesLate)} late`;
	return minutesLate <= load.policy.lateGraceMinutes ? pass(`${label}, which the terms allow`) : gap(label);
}

function byGps(load, stop) {
	const [arrival, departure] = ["arrive", "depart"]
		.map(kind => stepAt(load, stop, kind))
		.map(event => (event ? sourceLabel(event) : "No"));
	if (arrival === "GPS" && departure === "GPS") return pass("Arrival and departure by GPS");
	return gap(`${arrival} arrival, ${departure === "GPS" ? departure : departure.toLowerCase()} departure`);
}

function checkNoticeTime(load, stop) {
	const firstNoticeAt = getFirstNoticeTime(load, stop);
	if (!firstNoticeAt) return gap("Not told about the detention");
	const minutes = Math.round((stopClock(load, stop).freeEndsAt - toMs(firstNoticeAt)) / MINUTE);
	if (minutes < 0) return gap(`Told ${formatMinutes(-minutes)} after detention began`);
	const timing = minutes ? `${formatMinutes(minutes)} before detention` : "as detention began";
	return { ...pass(`Told ${timing}`), packetLabel: `You were notified ${timing}` };
}

function paperwork(load, stop) {
	const type = requiredDocumentType(stop);
	return hasRequiredDocument(stop, load.documents) ? pass(`${type} attached`) : gap(`${type} is missing`);
}

// One line where every stop fares alike, and otherwise a line for each, with its `place`.
function checkEach(load, stops, check) {
	const results = stops.map(stop => check(load, stop));
	if (results.every(({ label }) => label === results[0].label)) return results.slice(0, 1);
	return results.map((result, index) => ({ ...result, place: stops[index].facility.name }));
}

function inTime({ load, customer, sentAt }, now) {
	const deadline = claimDeadline(load, customer?.claimWindowHours);
	if (!deadline) return [];
	if (toMs(sentAt ?? now) <= deadline) return [pass("Within the deadline for claims")];
	return [gap(sentAt ? "Sent after the deadline" : "The deadline has passed")];
}

/**
 * What a broker will check before paying a claim, as `{ok, label, packetLabel?, place?}`. A gap warns and never
 * blocks. `packetLabel` replaces `label` in the PDF, and null omits the check there.
 */
export function brokerChecks(claim, now) {
	const load = claimedLoad(claim);
	const needing = type => load.stops.filter(stop => stop.arrivedAt && requiredDocumentType(stop) === type);
	return [
		...[checkPunctuality, byGps, checkNoticeTime].flatMap(check => checkEach(load, billedStops(load), check)),
		...inTime(claim, now),
		...DOCUMENT_TYPES.flatMap(type => checkEach(load, needing(type), paperwork)),
	];
}
