import assert from "node:assert/strict";
import { test } from "node:test";
import { at } from "./loadFixtures.js";
import { loadTo, tap, tracked } from "./tracked.js";
import { fixAt, fixesAlong, ms, stopAt } from "./trackFixtures.js";

const drive = waypoints => fixesAlong(waypoints, { everyS: 60 });
const ARRIVING = { "07:58": -2000, "08:00": -200, "08:01": 0 };
const ARRIVED = "dock arrive 08:00:00 gps";
const parkedUntil = clock => drive({ ...ARRIVING, [clock]: 0 });
const leavingAt10 = drive({ "10:00": 400, "10:04": 4000 });

test("a red light inside the fence records nothing, and 15 seconds at the pin is an arrival", () => {
	const waitingAt = meters =>
		fixesAlong({ "07:59": -900, "08:00": meters, "08:01:30": meters, "08:08": 6000 });
	assert.deepEqual(tracked(waitingAt(-200)), []);
	assert.deepEqual(
		tracked(fixesAlong({ "07:59:55": -330, "08:00": -290, "08:00:30": -20, "08:00:45": -20 }, { everyS: 5 })),
		[ARRIVED],
	);
});

test("driving past three times records nothing", () => {
	const waypoints = { "08:00": -700, "08:02:30": 700, "08:05": -700, "08:07:30": 700, "08:15": 6000 };
	assert.deepEqual(tracked(fixesAlong(waypoints, { everyS: 2 })), []);
});

test("a red light and a second pass around the block record nothing", () => {
	const waypoints = {
		"07:59": -900,
		"08:00": -200,
		"08:01": -200,
		"08:02": 500,
		"08:03": 100,
		"08:10": -5000,
	};
	assert.deepEqual(tracked(drive(waypoints)), []);
});

test("the shortest possible drive to a distant first fix is not billed", () => {
	const steps = tracked([parkedUntil("10:00"), drive({ "10:20": 27_300, "10:23": 31_000 })]);
	assert.deepEqual(steps, [ARRIVED, "dock depart 10:10:00 estimated"]);
});

test("crossing a large fence records nothing, though it takes minutes", () => {
	const loads = [loadTo(stopAt("dock", 0, { facility: { radiusM: 2000 } }))];
	assert.deepEqual(tracked(fixesAlong({ "08:00": -3000, "08:15": 6000 }), loads), []);
});

test("with no entry and no exit seen, both times are estimated and bill no more than was seen", () => {
	const fixes = [
		fixAt("07:00", -60_000),
		drive({ "09:10": 50, "10:00": 50 }),
		drive({ "12:00": 90_000, "12:03": 94_000 }),
	];
	assert.deepEqual(tracked(fixes), ["dock arrive 09:10:00 estimated", "dock depart 10:00:00 estimated"]);
});

test("a tap is a sign of being on site", () => {
	const steps = tracked([
		parkedUntil("08:10"),
		tap("08:40", "dock", "checkIn"),
		drive({ "12:00": 90_000, "12:03": 94_000 }),
	]);
	assert.equal(steps.at(-1), "dock depart 08:40:00 estimated");
});

test("a fence event with no fix dates the exit, unless it is a launch's replay", () => {
	const leftWithExitAt = clock =>
		tracked([
			parkedUntil("08:10"),
			{ at: ms(clock), stopId: "dock", inside: false },
			drive({ "10:45": 50_000, "10:48": 54_000 }),
		]);
	assert.equal(leftWithExitAt("10:00")[1], "dock depart 10:00:00 gps");
	assert.equal(leftWithExitAt("10:44")[1], "dock depart 08:10:00 estimated");
});

test("waiting off site keeps the stop open until the truck has come back and left again", () => {
	const waiting = drive({
		"08:11": 0,
		"08:14": 2000,
		"08:40": 2000,
		"08:44": -2000,
		"09:08": -2000,
		"09:10": 0,
		"09:59": 0,
	});
	assert.deepEqual(
		tracked([parkedUntil("08:10"), tap("08:10", "dock", "waitOffSite"), waiting, leavingAt10]),
		[ARRIVED, "dock waitOffSite 08:10:00 manual", "dock backOnSite 09:10:00 gps", "dock depart 10:00:00 gps"],
	);
});

test("an arrival tapped in a queue down the road is not closed before the truck has stopped inside", () => {
	const queueing = drive({
		"08:00": -1500,
		"08:29": -1500,
		"08:31": 1500,
		"09:00": 1500,
		"09:03": 0,
		"09:59": 0,
	});
	assert.deepEqual(tracked([tap("08:00", "dock", "arrive"), queueing, leavingAt10]), [
		"dock arrive 08:00:00 manual",
		"dock depart 10:00:00 gps",
	]);
});

test("a short visit over two hours early is withdrawn, and a longer one stands", () => {
	const loads = [loadTo(stopAt("dock", 0, { appointmentAt: at("10:01") }))];
	assert.deepEqual(tracked([parkedUntil("08:19"), drive({ "08:20": 400, "08:30": 5000 })], loads), []);
	assert.deepEqual(tracked(parkedUntil("08:20"), loads), [ARRIVED]);
});

test("today's delivery does not start tonight's pickup at the same site", () => {
	const [delivery, pickup] = [stopAt("dock", 0), stopAt("later", 0, { appointmentAt: at("22:00") })];
	const returning = drive({ "17:58": 2000, "18:00": 0, "18:20": 0 });
	const sleeping = fixesAlong({ "10:00": 0, "20:30": 0 }, { everyS: 900 });
	for (const loads of [[loadTo(delivery), loadTo(pickup)], [loadTo(delivery, pickup)]]) {
		const cameBack = tracked([parkedUntil("09:59"), leavingAt10, returning], loads);
		assert.deepEqual(cameBack, [ARRIVED, "dock depart 10:00:00 gps", "later arrive 18:00:00 gps"]);
		const stayedOn = tracked([parkedUntil("09:59"), tap("10:00", "dock", "depart"), sleeping], loads);
		assert.deepEqual(stayedOn, [ARRIVED, "dock depart 10:00:00 manual", "later arrive 20:00:00 estimated"]);
	}
});

test("two loads due at one facility share its times", () => {
	const loads = [loadTo(stopAt("dock", 0)), loadTo(stopAt("other", 0, { appointmentAt: at("09:00") }))];
	assert.deepEqual(tracked([parkedUntil("09:59"), leavingAt10], loads), [
		ARRIVED,
		"other arrive 08:00:00 gps",
		"dock depart 10:00:00 gps",
		"other depart 10:00:00 gps",
	]);
});

test("the same facility twice in a load takes two visits", () => {
	const loads = [loadTo(stopAt("dock", 0), stopAt("again", 0))];
	const steps = tracked(
		[parkedUntil("09:59"), leavingAt10, drive({ "10:58": 2000, "11:00": 0, "11:05": 0 })],
		loads,
	);
	assert.deepEqual(steps, [ARRIVED, "dock depart 10:00:00 gps", "again arrive 11:00:00 gps"]);
});

test("a neighbouring stop inside the first one's fence takes over when the truck moves to it", () => {
	const loads = [loadTo(stopAt("dock", 0), stopAt("next", 250))];
	const nextDoor = drive({ "09:00": 250, "09:59": 250, "10:00": 700, "10:04": 4000 });
	assert.deepEqual(tracked([parkedUntil("08:59"), nextDoor], loads), [
		ARRIVED,
		"dock depart 09:00:00 gps",
		"next arrive 09:00:00 estimated",
		"next depart 10:00:00 gps",
	]);
});

test("a guessed pin is never a fence, and the departure is from where the truck stood", () => {
	const loads = [loadTo(stopAt("dock", -2500, { facility: { approximate: true } }))];
	const atTheGuess = drive({ "07:00": -2500, "07:30": -2500 });
	const steps = tracked(
		[atTheGuess, tap("08:00", "dock", "arrive"), drive({ "08:00": 0, "09:59": 0 }), leavingAt10],
		loads,
	);
	assert.deepEqual(steps, ["dock arrive 08:00:00 manual", "dock depart 10:00:00 gps"]);
});

test("at a guessed pin, a spike in the first fix does not close the stop", () => {
	const loads = [loadTo(stopAt("dock", -2500, { facility: { approximate: true } }))];
	const fixes = [fixAt("08:00", 3000), drive({ "08:01": 0, "09:59": 0 }), leavingAt10];
	assert.deepEqual(tracked([tap("08:00", "dock", "arrive"), ...fixes], loads), [
		"dock arrive 08:00:00 manual",
		"dock depart 10:00:00 gps",
	]);
});
