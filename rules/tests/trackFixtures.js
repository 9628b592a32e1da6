import { SECOND, toMs } from "../units.js";
import { at, makeStop } from "./loadFixtures.js";

// Everything here lies on one road that runs north, and is placed by its metres along it.
const ORIGIN = { lat: 35, lon: -90 };
const METERS_PER_DEGREE = 111_195;

export const ms = clock => toMs(at(clock));

export const placeAt = (meters, asideM = 0) => ({
	lat: ORIGIN.lat + meters / METERS_PER_DEGREE,
	lon: ORIGIN.lon + asideM / METERS_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
});

export const fixAt = (clock, meters, fields) => ({
	at: ms(clock),
	...placeAt(meters),
	accuracyM: 10,
	...fields,
});

export const stopAt = (id, meters, { facility, ...fields } = {}) =>
	makeStop(id, {
		facility: {
			id: `at ${meters}`,
			name: id,
			timeZone: "UTC",
			radiusM: 300,
			fenceVersion: 0,
			...placeAt(meters),
			...facility,
		},
		...fields,
	});

/** From `{clock: meters}`, a truck that moves evenly between them: `{from, until, metersAt(time)}`. */
export function route(waypoints) {
	const points = Object.entries(waypoints).map(([clock, meters]) => [ms(clock), meters]);
	function metersAt(time) {
		const index = points.findIndex(([pointAt]) => pointAt >= time);
		if (index <= 0) return points.at(index)[1];
		const [[fromAt, fromM], [toAt, toM]] = points.slice(index - 1);
		return fromM + ((toM - fromM) * (time - fromAt)) / (toAt - fromAt);
	}
	return { from: points[0][0], until: points.at(-1)[0], metersAt };
}

export function fixesAlong(waypoints, { everyS = 10, asideM } = {}) {
	const { from, until, metersAt } = route(waypoints);
	return Array.from({ length: (until - from) / (everyS * SECOND) + 1 }, (_, index) => {
		const time = from + index * everyS * SECOND;
		return { at: time, ...placeAt(metersAt(time), asideM), accuracyM: 10 };
	});
}

/** "dock arrive 08:00:00 gps", with "estimated" for the source where it is. */
export const stepLine = event =>
	`${event.stopId} ${event.kind} ${event.at.slice(11, 19)} ${event.estimated ? "estimated" : event.source}`;
