import { fromWallClock, toWallClock } from "./localTime.js";
import { DAY, latest, toIso } from "./units.js";

const dayNumber = ({ year, month, day }) => Date.UTC(year, month, day) / DAY;

/** What a dispatcher chose for a stop, without its id or its record. */
export const stopPlan = ({ type, facilityId, facility, appointmentAt, appointmentEndAt }) => ({
	type,
	facilityId,
	facility,
	appointmentAt,
	appointmentEndAt,
});

/** The stops that a cancellation left for another driver. */
export const unfinishedStops = load => (load.cancelledAt ? load.stops.filter(stop => !stop.departedAt) : []);

/** The stops with their first appointment on `date` and the rest in step, each at its old local time. */
export function movedToDate(stops, date) {
	const first = stops.find(stop => stop.appointmentAt);
	if (!first) return stops;
	const days = dayNumber(date) - dayNumber(toWallClock(first.appointmentAt, first.facility.timeZone));

	function move(time, { timeZone }) {
		const wallClock = toWallClock(time, timeZone);
		return fromWallClock({ ...wallClock, day: wallClock.day + days }, timeZone);
	}

	return stops.map(stop => {
		const [from, to] = [stop.appointmentAt, stop.appointmentEndAt].map(
			time => time && move(time, stop.facility),
		);
		// A start in the hour that spring skips is pushed later, and could pass the window's end.
		return { ...stop, appointmentAt: from, appointmentEndAt: to && toIso(latest(from, to)) };
	});
}
