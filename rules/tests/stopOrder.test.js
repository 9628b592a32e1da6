import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { eventDoubts } from "../evidence.js";
import { applyEvent, EVENT_KINDS, eventRefusal } from "../stopOrder.js";
import { STEP_FIELDS, stopTimeline } from "../timeline.js";
import { MINUTE, toIso, toMs } from "../units.js";
import { at, makeLoad } from "./loadFixtures.js";

const step = (stopId, kind, clock, fields) => ({ stopId, kind, at: at(clock), source: "gps", ...fields });
const after = (...events) => events.reduce(applyEvent, makeLoad());

test("a load turns active at its first arrival and completed at its last departure", () => {
	const events = [
		step("first", "arrive", "08:00"),
		step("first", "depart", "10:07"),
		step("second", "arrive", "12:00"),
		step("second", "depart", "13:00"),
	];
	assert.equal(after(events[0]).status, "active");
	const { status, completedAt, detentionCentsTotal, stops } = after(...events);
	assert.deepEqual([status, completedAt, detentionCentsTotal], ["completed", at("13:00"), 1500]);
	assert.equal(stops[0].checkedInAt, undefined);
});

function getNextWaitRefusal(waitCount) {
	const wait = step("first", "waitOffSite", "09:00");
	const load = after(step("first", "arrive", "08:00"));
	return eventRefusal({ ...load, events: Array(waitCount).fill(wait) }, wait);
}

test("a tenth wait off site at one stop is accepted", () => {
	assert.equal(getNextWaitRefusal(9), null);
});

test("an eleventh wait off site at one stop is refused", () => {
	assert.match(getNextWaitRefusal(10), /at most 10 waits/);
});

test("steps out of order are refused with their reason", () => {
	const load = after(step("first", "arrive", "08:00"));
	assert.match(eventRefusal(load, step("first", "atDoor", "08:10")), /after Check In/);
	assert.match(eventRefusal(load, step("first", "checkIn", "07:59")), /dated before/);
	assert.match(eventRefusal(load, step("second", "arrive", "09:00")), /earlier stop/);
	assert.match(eventRefusal(load, step("gone", "arrive", "09:00")), /no longer/);
});

test("a cancelled load takes only steps dated before the cancellation", () => {
	const load = makeLoad({ status: "cancelled", cancelledAt: at("11:00") });
	assert.match(eventRefusal(load, step("first", "arrive", "11:01")), /cancelled/);
	const late = applyEvent(load, step("first", "arrive", "08:00"));
	assert.deepEqual([late.status, late.detentionCentsTotal], ["cancelled", 6000]);
});

test("whatever is thrown at a load, its times only run forward and none is rewritten", () => {
	const anyEvent = fc.record({
		stopId: fc.constantFrom("first", "second"),
		kind: fc.constantFrom(...EVENT_KINDS),
		minutes: fc.integer({ min: -20, max: 60 }),
	});
	const timesOf = load => load.stops.flatMap(stop => Object.values(STEP_FIELDS).map(field => stop[field]));
	fc.assert(
		fc.property(fc.array(anyEvent, { minLength: 40, maxLength: 80 }), events => {
			let load = makeLoad();
			let now = toMs(at("08:00"));
			for (const { minutes, ...fields } of events) {
				const event = { ...fields, at: toIso((now += minutes * MINUTE)), source: "manual" };
				if (eventRefusal(load, event)) continue;
				const before = timesOf(load).filter(Boolean);
				load = applyEvent(load, event);
				const times = timesOf(load).filter(Boolean);
				assert.deepEqual(times.slice(0, before.length), before);
				assert.deepEqual(times, times.toSorted());
			}
		}),
		{ seed: 1 },
	);
});

test("the timeline puts a wait off site between the steps, and words an unseen entry honestly", () => {
	const events = [
		step("first", "arrive", "08:00", { estimated: true }),
		step("first", "checkIn", "08:05"),
		step("first", "waitOffSite", "08:10"),
		step("first", "backOnSite", "09:30"),
	];
	const load = makeLoad({ events });
	assert.deepEqual(
		stopTimeline(load, load.stops[0]).map(row => row.label),
		["On site by", "Checked in", "Waiting off site", "Back on site", "At door", "Departed"],
	);
});

test("a far manual arrival, a mocked fix and a wrong clock are doubted, and an ordinary step is not", () => {
	const plain = step("first", "arrive", "08:00", {
		distanceM: 90,
		clockSkewMs: 119_000,
		fence: { radiusM: 300 },
	});
	assert.deepEqual(eventDoubts(plain), []);
	assert.deepEqual(
		eventDoubts({ ...plain, source: "manual", distanceM: 2400, mocked: true, clockSkewMs: -300_000 }),
		[
			"The arrival was tapped 2.4 km from the dock.",
			"The phone reported a mock location at the arrival.",
			"The phone's clock was 5 min slow when it sent the arrival.",
		],
	);
});
