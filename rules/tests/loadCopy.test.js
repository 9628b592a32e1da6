import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { appointmentLabel } from "../labels.js";
import { movedToDate } from "../loadCopy.js";
import { formatLocal } from "../localTime.js";

const stopIn = (timeZone, appointmentAt = null, appointmentEndAt = null) => ({
	facility: { timeZone },
	appointmentAt,
	appointmentEndAt,
});

const LANE = [
	stopIn("America/Denver"),
	stopIn("America/Chicago", "2027-01-05T04:00:00Z", "2027-01-05T12:00:00Z"),
	stopIn("America/Phoenix", "2027-01-06T15:00:00Z"),
];

test("a copy keeps its local times across a clock change", () => {
	assert.deepEqual(
		movedToDate(LANE, { year: 2027, month: 2, day: 13 }).map(stop => appointmentLabel(stop)),
		["No appointment", "Sat, Mar 13, 10:00 PM CST to Sun, Mar 14, 6:00 AM CDT", "Mon, Mar 15, 8:00 AM MST"],
	);
});

test("a window in the hour that spring skips still ends no earlier than it starts", () => {
	const night = stopIn("America/Chicago", "2027-01-05T08:30:00Z", "2027-01-05T09:00:00Z");
	const [moved] = movedToDate([night], { year: 2027, month: 2, day: 14 });
	assert.equal(appointmentLabel(moved), "Sun, Mar 14, 3:30 AM CDT to 3:30 AM");
});

test("a copy to any date keeps every time of day, and can be copied back", () => {
	const date = fc.record({
		year: fc.integer({ min: 2020, max: 2035 }),
		month: fc.nat(11),
		day: fc.integer({ min: 1, max: 28 }),
	});
	const times = stops =>
		stops.slice(1).map(stop => formatLocal(stop.appointmentAt, stop.facility.timeZone, "time"));
	const holds = fc.property(date, target => {
		const moved = movedToDate(LANE, target);
		assert.deepEqual(times(moved), times(LANE));
		assert.equal(
			movedToDate(moved, { year: 2027, month: 0, day: 4 })[2].appointmentAt,
			"2027-01-06T15:00:00.000Z",
		);
	});
	fc.assert(holds, { seed: 1, numRuns: 300 });
});
