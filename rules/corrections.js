import { withTotals } from "./detention.js";
import { formatLocal } from "./localTime.js";
import { policySentence } from "./policySentence.js";
import { STEP_FIELDS } from "./timeline.js";
import { toMs } from "./units.js";

// A correction is {stopId, field, value, reason, author, at}. The terms are the field "policy", with a null stopId.

/** The times of a stop that a claim can correct. */
export const TIME_LABELS = {
	arrivedAt: "Arrival",
	checkedInAt: "Check-in",
	atDoorAt: "At door",
	departedAt: "Departure",
	appointmentAt: "Appointment",
	appointmentEndAt: "Window end",
};

export const correctionsAt = (corrections, stopId) => corrections.filter(made => made.stopId === stopId);

const holderOf = (load, stopId) => (stopId ? load.stops.find(({ id }) => id === stopId) : load);

export const recordedValue = (load, { stopId, field }) => holderOf(load, stopId)[field];

const valuesAt = (corrections, stopId) =>
	Object.fromEntries(correctionsAt(corrections, stopId).map(({ field, value }) => [field, value]));

// A corrected step stands on the paperwork, so it keeps none of the fix that backed the recorded one.
function correctEvents(events, { stopId, field, value }) {
	const kind = Object.keys(STEP_FIELDS).find(step => STEP_FIELDS[step] === field);
	const others = events.filter(event => event.stopId !== stopId || event.kind !== kind);
	return kind && value ? [...others, { stopId, kind, at: value, source: "manual", corrected: true }] : others;
}

/** The load as its claim bills it: what was recorded with the corrections laid over it, priced again. */
export const claimedLoad = ({ load, corrections }) =>
	withTotals({
		...load,
		...valuesAt(corrections, null),
		stops: load.stops.map(stop => ({ ...stop, ...valuesAt(corrections, stop.id) })),
		events: corrections.reduce(correctEvents, load.events),
	});

const comparable = (field, value) => (field === "policy" ? policySentence(value) : (value ?? null));

/**
 * A claim's `corrections` once these values are set, and the `changes` that this makes.
 * A value that is set back to what was recorded needs no correction.
 */
export function correct(claim, { stopId, values, ...signature }) {
	const differsFrom = (load, { field, value }) =>
		comparable(field, value) !== comparable(field, holderOf(load, stopId)[field]);
	const claimed = claimedLoad(claim);
	const changes = Object.entries(values)
		.map(([field, value]) => ({ stopId, field, value, ...signature }))
		.filter(change => differsFrom(claimed, change));
	const kept = claim.corrections.filter(
		made => made.stopId !== stopId || !changes.some(({ field }) => field === made.field),
	);
	return { changes, corrections: [...kept, ...changes.filter(change => differsFrom(claim.load, change))] };
}

/** What is impossible about a corrected stop, as a message for each field at fault. */
export function timeFaults({ stops, cancelledAt }, stopId) {
	const index = stops.findIndex(({ id }) => id === stopId);
	const [before, stop, after] = [stops[index - 1], stops[index], stops[index + 1]];
	const steps = Object.values(STEP_FIELDS).filter(field => stop[field]);
	const isBefore = (one, other) => toMs(one) < toMs(other);
	const faults = {};

	steps.slice(1).forEach((field, previous) => {
		if (isBefore(stop[field], stop[steps[previous]]))
			faults[field] = `This is before the ${TIME_LABELS[steps[previous]].toLowerCase()} time.`;
	});
	if (steps.length && !stop.arrivedAt) faults.arrivedAt = "A stop with other times needs its arrival.";
	if (stop.arrivedAt && !stop.departedAt && !cancelledAt) faults.departedAt = "Enter when the truck left.";
	if (stop.arrivedAt && before && (!before.departedAt || isBefore(stop.arrivedAt, before.departedAt)))
		faults.arrivedAt = `The truck had not left ${before.facility.name} by then.`;
	if (after?.arrivedAt && (!stop.departedAt || isBefore(after.arrivedAt, stop.departedAt)))
		faults.departedAt = `Enter a time before the arrival at ${after.facility.name}.`;
	if (stop.appointmentEndAt && (!stop.appointmentAt || isBefore(stop.appointmentEndAt, stop.appointmentAt)))
		faults.appointmentEndAt = "A window ends after its appointment starts.";
	return faults;
}

/** A correction in words, beside what the load recorded: `{label, recorded, claimed}`. */
export function describeCorrection(load, { stopId, field, value }) {
	const holder = holderOf(load, stopId);
	const say = stopId ? time => (time ? formatLocal(time, holder.facility.timeZone) : "none") : policySentence;
	return { label: TIME_LABELS[field] ?? "Terms", recorded: say(holder[field]), claimed: say(value) };
}
