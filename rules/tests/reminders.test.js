import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { priceLoad } from "../detention.js";
import { START_BASES } from "../limits.js";
import { remindersFor } from "../reminders.js";
import { MINUTE, toIso, toMs } from "../units.js";
import { at, makeLoad, makeStop, POLICY } from "./loadFixtures.js";

const facility = { name: "Magnolia", timeZone: "America/Chicago" };
const ARRIVED = { status: "arrived", arrivedAt: at("14:00") };
const DEPARTED = { ...ARRIVED, status: "departed", departedAt: at("15:00") };

const loadAt = (stop, fields) => makeLoad({ stops: [makeStop("stop", { facility, ...stop })], ...fields });
const due = (...load) =>
	remindersFor([loadAt(...load)]).map(one => `${toIso(one.at).slice(11, 16)} ${one.title}`);

test("each reminder stands for only as long as it applies", () => {
	assert.deepEqual(due({}), []);
	assert.deepEqual(due(ARRIVED), ["14:10 Have you checked in?", "16:00 Free time has ended"]);
	assert.deepEqual(due({ ...ARRIVED, status: "checkedIn" }), ["16:00 Free time has ended"]);
	assert.deepEqual(due(DEPARTED, { status: "completed" }), ["15:30 Add the BOL for RF-1"]);
	assert.deepEqual(due(ARRIVED, { status: "cancelled", cancelledAt: at("14:05") }), []);
});

test("only the stop's own kind of paperwork ends its reminder", () => {
	const having = (stopId, type) => due({ ...DEPARTED, type: "delivery" }, { documents: [{ stopId, type }] });
	assert.deepEqual(having("stop", "BOL"), ["15:30 Add the POD for RF-1"]);
	assert.deepEqual(having("other", "POD"), ["15:30 Add the POD for RF-1"]);
	assert.deepEqual(having("stop", "POD"), []);
});

test("a late arrival that forfeits detention is promised none", () => {
	const policy = { ...POLICY, lateGraceMinutes: 15 };
	assert.deepEqual(due({ ...ARRIVED, appointmentAt: at("13:00") }, { policy }), [
		"14:10 Have you checked in?",
	]);
});

test("a reminder states the time at the facility", () => {
	assert.equal(remindersFor([loadAt(ARRIVED)])[1].body, "Detention at Magnolia runs from 10:00 AM CST.");
});

test("under any terms, the free-time reminder falls just as billing starts", () => {
	const minutes = fc.integer({ min: 0, max: 600 });
	const after = (clock, count) => toIso(toMs(at(clock)) + count * MINUTE);
	fc.assert(
		fc.property(
			fc.constantFrom(...START_BASES),
			minutes,
			minutes,
			minutes,
			(startBasis, freeMinutes, booked, wait) => {
				const times = { appointmentAt: after("10:00", booked), checkedInAt: after("14:00", wait) };
				const load = loadAt(
					{ ...ARRIVED, status: "checkedIn", ...times },
					{ policy: { ...POLICY, startBasis, freeMinutes } },
				);
				const [reminder] = remindersFor([load]);
				assert.deepEqual(
					[priceLoad(load, reminder.at).minutes, priceLoad(load, reminder.at + 1).minutes],
					[0, 15],
				);
			},
		),
		{ seed: 1 },
	);
});
