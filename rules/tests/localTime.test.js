import assert from "node:assert/strict";
import { test } from "node:test";
import { formatLocal, fromWallClock, toWallClock } from "../localTime.js";

test("a time shows in the facility's zone, with the zone's name", () => {
	assert.equal(formatLocal("2027-01-05T14:02:00Z", "America/Chicago"), "Tue, Jan 5, 8:02 AM CST");
});

test("a zone that the platform refuses shows as UTC and says so", () => {
	assert.equal(formatLocal("2027-01-05T14:02:00Z", "Nowhere/Yard", "time"), "2:02 PM UTC");
});

test("a wall clock converts both ways on the day that clocks change", () => {
	const wall = { year: 2027, month: 2, day: 14, hours: 6, minutes: 30 };
	assert.equal(fromWallClock(wall, "America/New_York"), "2027-03-14T10:30:00.000Z");
	assert.deepEqual(toWallClock("2027-03-14T10:30:00.000Z", "America/New_York"), wall);
});

test("with no zone, a wall clock is the device's own", () => {
	const moment = "2027-01-05T14:02:00.000Z";
	assert.equal(fromWallClock(toWallClock(moment)), moment);
});

test("midnight and noon convert in a zone with a half-hour offset", () => {
	const getHours = time => toWallClock(time, "America/St_Johns").hours;
	assert.deepEqual(["2027-01-05T03:30:00Z", "2027-01-05T15:30:00Z"].map(getHours), [0, 12]);
});

test("a local time that DST skips moves forward by the gap", () => {
	const wallClock = { year: 2027, month: 2, day: 14, hours: 2, minutes: 30 };
	assert.equal(fromWallClock(wallClock, "America/Chicago"), "2027-03-14T08:30:00.000Z");
});

test("a local time that DST repeats is its first occurrence", () => {
	const wallClock = { year: 2027, month: 10, day: 7, hours: 1, minutes: 30 };
	assert.equal(fromWallClock(wallClock, "America/Chicago"), "2027-11-07T06:30:00.000Z");
});
