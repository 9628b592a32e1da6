import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, HOUR, MINUTE, SECOND } from "../units.js";
import { tracked } from "./tracked.js";
import { fixAt, fixesAlong, ms, placeAt } from "./trackFixtures.js";

const VISIT = { "07:55": -5000, "08:00": -299, "08:01": -30, "08:19": -30, "08:20": 301, "08:28": 9000 };
const PASS = { "07:55": -4500, "08:05": 4500 };
const EVERY_S = 20;

const after = (fix, seconds, fields) => ({ ...fix, at: fix.at + seconds * SECOND, ...fields });
const burst = place => fix => [fix, ...[3, 6, 9, 12, 15, 18].map(seconds => after(fix, seconds, place))];
const misdated = offsetMs => fix => [fix, { ...fix, ...placeAt(0), at: fix.at + offsetMs, heardAt: fix.at }];

/** What a receiver delivers in place of one good fix. */
const FAULTS = {
	"a spike far away": fix => [fix, after(fix, 5, placeAt(0, 40_000))],
	"a spike onto the pin": fix => [fix, after(fix, 5, placeAt(0))],
	"a burst far away": burst(placeAt(0, 3000)),
	"a burst at 0, 0": burst({ lat: 0, lon: 0 }),
	"a burst of cell-tower fixes on the pin": burst({ ...placeAt(0), accuracyM: 1400 }),
	"fixes with no position": burst({ lat: null, lon: NaN }),
	"a repeated fix": fix => Array(10).fill(fix),
	"a fix that comes late": fix => [fix, after(fix, -1)],
	"a fix left over from yesterday": misdated(-DAY),
	"a fix from the future": misdated(HOUR),
	"a missing fix": () => [],
};

/** What a receiver says, or leaves out, on every fix. */
const HABITS = [{}, { accuracyM: null, speedMps: null }, { speedMps: 0 }, { accuracyM: 0, speedMps: -1 }];

function withFault(fixes, fault, index, habit) {
	const usual = fixes.map(fix => ({ ...fix, ...habit }));
	return usual.with(index % usual.length, fault(usual[index % usual.length]));
}

function assertVisit(steps, arrival, departure, withinMs = MINUTE) {
	assert.equal(steps.length, 2, `${steps}`);
	[arrival, departure].forEach((clock, index) =>
		assert.ok(Math.abs(ms(steps[index].split(" ")[2]) - ms(clock)) <= withinMs, `${steps}`),
	);
}

for (const [name, fault] of Object.entries(FAULTS)) {
	test(`${name} neither opens, closes nor moves a stop`, () => {
		const visit = fixesAlong(VISIT, { everyS: EVERY_S });
		const pass = fixesAlong(PASS, { everyS: EVERY_S, asideM: 120 });
		const holds = fc.property(fc.noBias(fc.nat(visit.length)), fc.constantFrom(...HABITS), (index, habit) => {
			assertVisit(tracked(withFault(visit, fault, index, habit)), "08:00", "08:20");
			assert.deepEqual(tracked(withFault(pass, fault, index, habit)), []);
		});
		fc.assert(holds, { seed: 4, numRuns: 12 });
	});
}

test("a burst onto the pin does not open a stop for a truck parked down the road", () => {
	const parked = (from, to) => fixesAlong({ [from]: 1000, [to]: 1000 }, { everyS: 30 });
	const onThePin = fixesAlong({ "08:10:30": 0, "08:12": 0 }, { everyS: 30 });
	assert.deepEqual(tracked([parked("08:00", "08:10"), onThePin, parked("08:12:30", "08:20")]), []);
});

test("a receiver that wakes in the wrong place does not close the stop, or lose an arrival still held", () => {
	const wrong = fixesAlong({ "09:00": 30_000, "09:01": 30_000 });
	const leaving = fixesAlong({ "09:02": 100, "09:03": 320, "09:07": 4000 }, { everyS: 60 });
	assertVisit(tracked([fixAt("07:59", 600), fixAt("08:00", 100), wrong, leaving]), "08:00", "09:03", 0);
});

test("the same wrong hotspot twice does not close the stop", () => {
	const fixes = [
		fixAt("07:59", 600),
		fixAt("08:00", 50),
		fixAt("08:05", 50),
		fixAt("08:10", 900),
		fixAt("08:15", 900),
		fixAt("08:20", 50),
	];
	assert.deepEqual(tracked(fixes), ["dock arrive 08:00:00 gps"]);
});

test("a two-minute burst on the pin does not open a stop for a truck on the highway", () => {
	const highway = fixesAlong(PASS, { everyS: 5, asideM: 2000 });
	const isInBurst = ({ at }) => at >= ms("07:59") && at <= ms("08:01");
	assert.deepEqual(tracked(highway.map(fix => (isInBurst(fix) ? { ...fix, ...placeAt(0) } : fix))), []);
});

test("a receiver frozen inside the fence at road speed does not open the stop", () => {
	const frozen = fixesAlong({ "08:00": 0, "08:04": 0 }).map(fix => ({ ...fix, speedMps: 15 }));
	const before = fixesAlong({ "07:55": -4500, "07:59:50": -150 });
	assert.deepEqual(tracked([before, frozen, fixesAlong({ "08:04:10": 3750, "08:10": 9000 })]), []);
});

test("a stale first position on the pin does not open the stop", () => {
	const stale = fixesAlong({ "08:00": 0, "08:01": 0 }, { everyS: 60 });
	const highway = fixesAlong({ "08:02": -9000, "08:17": 9000 }, { everyS: 60, asideM: 1200 });
	assert.deepEqual(tracked([stale, highway]), []);
});

for (const everyS of [10, 300]) {
	test(`half an hour at a misplaced access point does not close the stop, with a fix every ${everyS} s`, () => {
		const parked = fixesAlong({ "07:59": 600, "08:00": 50, "08:05": 50 }, { everyS: 60 });
		const misplaced = fixesAlong({ "08:05": 4000, "08:35": 4000 }, { everyS });
		assert.deepEqual(tracked([parked, misplaced.map(fix => ({ ...fix, accuracyM: 65 }))]), [
			"dock arrive 08:00:00 gps",
		]);
	});
}

test("a spike on each side of a silence neither discards the arrival nor closes the stop", () => {
	const arriving = fixesAlong({ "07:59": 700, "08:00": 100, "08:01": 100 }, { everyS: 60 });
	const spikes = [fixAt("08:02", 700), fixAt("09:00", -1500)];
	const leaving = fixesAlong({ "09:01": 100, "09:02": 400, "09:06": 4000 }, { everyS: 60 });
	assertVisit(tracked([arriving, spikes, leaving]), "08:00", "09:02", 0);
});

test("stale repeats of the dock's position do not postpone the departure", () => {
	const visit = fixesAlong(
		{ "07:59": 700, "08:00": 0, "08:19": 0, "08:20": 400, "08:28": 4400 },
		{ everyS: 30 },
	);
	const isStale = ({ at }) => at > ms("08:21") && at <= ms("08:22:30");
	assertVisit(
		tracked(visit.map(fix => (isStale(fix) ? { ...fix, ...placeAt(0) } : fix))),
		"08:00",
		"08:20",
		30 * SECOND,
	);
});

test("one fix inside, a long silence and a drive away from the gate are a visit", () => {
	const leaving = fixesAlong({ "10:00": 450, "10:04": 4000 }, { everyS: 60 });
	assertVisit(tracked([fixAt("07:59", -700), fixAt("08:00", 100), leaving]), "08:00", "10:00", 0);
});

test("one fix inside is not a visit if the truck is next seen parked down the road", () => {
	const parked = fixesAlong({ "08:15": 800, "08:45": 800, "09:00": 15_000 }, { everyS: 900 });
	assert.deepEqual(tracked([fixAt("07:59", -700), fixAt("08:00", 100), parked]), []);
});

test("drift over the edge does not close the stop, nor date its departure", () => {
	const drifting = {
		"07:58": 2000,
		"08:00": 280,
		"08:30": 280,
		"08:31": 360,
		"08:45": 340,
		"08:46": 285,
		"09:00": 330,
	};
	assertVisit(
		tracked(fixesAlong({ ...drifting, "09:20": 330, "09:25": 4000 }, { everyS: 30 })),
		"08:00",
		"09:20",
	);
});

test("drift over the edge does not open the stop for a truck parked outside", () => {
	const parked = fixesAlong({ "08:00": 330, "09:00": 330 }, { everyS: 30 });
	assert.deepEqual(tracked(parked.map((fix, index) => (index % 3 ? fix : { ...fix, ...placeAt(285) }))), []);
});

test("hours of silence at the dock are part of the visit", () => {
	const arriving = fixesAlong({ "07:59": 700, "08:00": 0, "08:01": 0 }, { everyS: 60 });
	assertVisit(tracked([arriving, fixAt("14:00", 450), fixAt("14:04", 3000)]), "08:00", "14:00", 0);
});

test("a fix every ten minutes is enough", () => {
	const sparse = fixesAlong(
		{ "07:50": -6000, "08:00": -90, "09:50": -90, "10:00": 2000, "10:10": 12_000 },
		{ everyS: 600 },
	);
	assertVisit(tracked(sparse), "08:00", "10:00", 0);
});

test("a jump that the next fixes bear out is real", () => {
	const set = (from, to, meters) => fixesAlong({ [from]: meters, [to]: meters }, { everyS: 2 });
	const jumps = [
		set("07:59", "07:59:58", 80_000),
		set("08:00", "08:00:18", 0),
		set("08:00:20", "08:03:20", 80_000),
	];
	assertVisit(tracked(jumps), "08:00", "08:00:20", 0);
});

test("a jump is confirmed by one more fix at the same position minutes later", () => {
	const fixes = [fixAt("07:59", 500_000), fixAt("08:00", 40), fixAt("08:45", 40)];
	assert.deepEqual(tracked(fixes), ["dock arrive 08:00:00 gps"]);
});
