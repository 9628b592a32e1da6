import { currentStop, isOnSite } from "../loadStatus.js";
import { previousStepAt } from "../stopOrder.js";
import { toMs } from "../units.js";
import { metersBetween } from "./fixes.js";

// Far more than a truck has open, and few enough to keep the work for each fix small.
const MOST_WATCHED = 100;

const msOf = time => (time ? toMs(time) : undefined);

const fenceOf = ({ facility: { lat, lon, radiusM, approximate } }) =>
	approximate ? undefined : { lat, lon, radiusM };

function overlappingFence(stop, other) {
	const [own, fence] = [fenceOf(stop), other && fenceOf(other)];
	return own && fence && metersBetween(own, fence) < own.radiusM + fence.radiusM ? fence : undefined;
}

/** Until when another stop at the same site explains the truck's being there. */
function sharedUntil(stop, loads) {
	const ends = loads.flatMap(load =>
		load.stops
			.filter(other => other !== stop && overlappingFence(stop, other))
			.map(other => {
				const isDueFirst = other === currentStop(load) && !(other.appointmentAt >= stop.appointmentAt);
				return isOnSite(other) || isDueFirst ? Infinity : (msOf(other.departedAt) ?? 0);
			}),
	);
	return Math.max(0, ...ends);
}

/** The step that last began or ended a wait off site. What came before it no longer counts. */
function lastWaitStep(load, stop) {
	const events = load.events.filter(({ stopId, kind }) => stopId === stop.id && kind !== "checkIn");
	const index = events.findLastIndex(({ kind }) => kind === "waitOffSite");
	return index < 0 ? undefined : (events[index + 1] ?? events[index]);
}

function onSiteFacts(load, stop) {
	const waitStep = lastWaitStep(load, stop);
	const { at, source } = waitStep ?? { at: stop.arrivedAt, source: stop.arrivalSource };
	return {
		...(waitStep && { key: waitStep.id, from: toMs(at) }),
		arrivedAt: toMs(at),
		// A tap can come from a queue down the road, and that truck has yet to leave the fence.
		seenOnSiteAt: source === "gps" || stop.offSiteAt ? toMs(at) : undefined,
		lastStepAt: previousStepAt(load, stop.id),
		waitsOffSite: Boolean(stop.offSiteAt),
	};
}

function watchOf(load, stop, loads) {
	const index = load.stops.indexOf(stop);
	const previous = load.stops[index - 1];
	return {
		key: `${stop.id} ${stop.facility.id} ${stop.facility.fenceVersion}`,
		stop,
		fence: fenceOf(stop),
		previousFence: overlappingFence(stop, previous),
		nextFence: overlappingFence(stop, load.stops[index + 1]),
		from: msOf(previous?.departedAt),
		appointmentAt: msOf(stop.appointmentAt),
		...(isOnSite(stop) ? onSiteFacts(load, stop) : { sharedUntil: sharedUntil(stop, loads) }),
	};
}

const dueAt = ({ stop }) => (isOnSite(stop) ? 0 : (msOf(stop.appointmentAt) ?? 1));

/** What the tracker needs to know of each open load's current stop, soonest first. A guessed pin waits for a tap. */
export const watchesOf = loads =>
	loads
		.map(load => ({ load, stop: currentStop(load) }))
		.filter(({ stop }) => stop && (isOnSite(stop) || fenceOf(stop)))
		.sort((one, other) => dueAt(one) - dueAt(other))
		.slice(0, MOST_WATCHED)
		.map(({ load, stop }) => watchOf(load, stop, loads));
