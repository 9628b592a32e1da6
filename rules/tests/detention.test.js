import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { priceLoad } from "../detention.js";
import { INCREMENTS, ROUNDINGS } from "../limits.js";
import { policySentence } from "../policySentence.js";
import { stopClock } from "../stopClock.js";
import { SECOND, toIso, toMs } from "../units.js";
import { at, makeLoad, makeStop, POLICY, visit } from "./loadFixtures.js";

const price = (terms, ...stops) => priceLoad({ policy: { ...POLICY, ...terms }, stops });
const nine = { appointmentAt: at("09:00") };

const EXAMPLES = [
	["seven minutes over buy a block", {}, visit("08:00", "10:07"), 15, 1500],
	["exactly the free time", {}, visit("08:00", "10:00"), 0, 0],
	["one second over", {}, visit("08:00", "10:00:01"), 15, 1500],
	[
		"early, from the appointment",
		{ startBasis: "appointmentOrArrival" },
		visit("08:00", "11:30", nine),
		30,
		3000,
	],
	["early, from the arrival", {}, visit("08:00", "11:30", nine), 90, 9000],
	[
		"gone before the appointment",
		{ startBasis: "checkIn", freeMinutes: 0 },
		visit("07:00", "08:00", nine),
		0,
		0,
	],
	[
		"from the check-in",
		{ startBasis: "checkIn" },
		visit("08:00", "11:00", { checkedInAt: at("08:30") }),
		30,
		3000,
	],
	["rounded down", { rounding: "down" }, visit("08:00", "10:29"), 15, 1500],
	["half a block goes up", { rounding: "nearest" }, visit("08:00", "10:07:30"), 15, 1500],
	["under the minimum", { minimumMinutes: 30 }, visit("08:00", "10:29"), 0, 0],
	["40 seconds late is on time", { lateGraceMinutes: 0 }, visit("09:00:40", "12:00", nine), 60, 6000],
	["a minute late forfeits", { lateGraceMinutes: 0 }, visit("09:01", "12:00", nine), 0, 0],
	[
		"inside a window is on time",
		{ lateGraceMinutes: 0 },
		visit("10:00", "13:00", { ...nine, appointmentEndAt: at("11:00") }),
		60,
		6000,
	],
	[
		"a higher tier",
		{ tiers: [{ afterMinutes: 60, ratePerHourCents: 9000 }] },
		visit("08:00", "12:00"),
		120,
		15000,
	],
	["a cap on minutes", { maxMinutesPerStop: 50 }, visit("08:00", "12:00"), 50, 5000],
	["a cap of nothing", { maxCentsPerStop: 0 }, visit("08:00", "12:00"), 120, 0],
	["a layover", { layover: { afterMinutes: 420, cents: 25000 } }, visit("08:00", "20:00"), 0, 25000],
];

for (const [name, terms, stop, minutes, cents] of EXAMPLES) {
	test(`detention: ${name}`, () => {
		const result = price(terms, stop);
		assert.deepEqual([result.minutes, result.cents], [minutes, cents]);
	});
}

test("the load's cap goes to earlier stops first, and spares a layover", () => {
	const terms = { maxCentsPerLoad: 8000, layover: { afterMinutes: 300, cents: 20000 } };
	const { stops } = price(terms, visit("01:00", "04:00"), visit("05:00", "11:00"), visit("12:00", "15:00"));
	assert.deepEqual(
		stops.map(stop => stop.cents),
		[6000, 20000, 2000],
	);
});

test("the working shows each step", () => {
	const terms = { ratePerHourCents: 7500, startBasis: "appointmentOrArrival" };
	assert.deepEqual(price(terms, visit("08:41", "13:08", nine)).stops[0].steps, [
		{ label: "From the appointment", value: "4 h 08 min" },
		{ label: "Less free time", value: "2 h 00 min" },
		{ label: "Rounded up to 15 min", value: "2 h 15 min" },
		{ label: "At $75.00 an hour", value: "$168.75" },
	]);
});

test("a policy reads as a sentence", () => {
	assert.equal(
		policySentence({ ...POLICY, lateGraceMinutes: 0, maxCentsPerStop: 25000 }),
		"2 h 00 min free from arrival, then $60.00 an hour in 15-minute blocks, rounded up. " +
			"At most $250.00 a stop. Arriving late forfeits the stop.",
	);
});

test("a live timer turns amber 15 minutes before free time ends, then red, and stops at a cancellation", () => {
	const stop = makeStop("live", { status: "arrived", arrivedAt: at("08:00") });
	const load = makeLoad({ stops: [stop] });
	const phases = ["09:44:59", "09:45", "10:00", "10:00:01"].map(now => stopClock(load, stop, at(now)).phase);
	assert.deepEqual(phases, ["free", "warning", "warning", "detention"]);
	assert.equal(stopClock({ ...load, cancelledAt: at("11:00") }, stop, at("23:00")).cents, 6000);
});

test("staying longer never bills less, and billed time is within a block of the time over", () => {
	const terms = fc.record({
		freeMinutes: fc.nat(600),
		ratePerHourCents: fc.nat(50_000),
		incrementMinutes: fc.constantFrom(...INCREMENTS),
		rounding: fc.constantFrom(...ROUNDINGS),
		maxCentsPerStop: fc.nat(200_000),
	});
	const stay = seconds =>
		visit("00:00", "00:00", { departedAt: toIso(toMs(at("00:00")) + seconds * SECOND) });
	fc.assert(
		fc.property(terms, fc.nat(200_000), fc.nat(20_000), (policy, seconds, extra) => {
			const { minutes, cents } = price(policy, stay(seconds));
			assert.ok(Number.isInteger(cents) && cents <= policy.maxCentsPerStop);
			assert.ok(price(policy, stay(seconds + extra)).cents >= cents);
			assert.equal(minutes % policy.incrementMinutes, 0);
			assert.ok(Math.abs(minutes - Math.max(0, seconds / 60 - policy.freeMinutes)) < policy.incrementMinutes);
		}),
		{ seed: 1, numRuns: 500 },
	);
});
