import assert from "node:assert/strict";
import { test } from "node:test";
import { TZDate } from "@date-fns/tz";
import { MINUTE, toIso } from "@docktally/rules/units";
import { format } from "date-fns";
import fc from "fast-check";
import Papa from "papaparse";
import { appointmentTimes } from "../../services/imports/appointmentTimes.js";
import { readImport } from "../../services/imports/reading/readImport.js";
import { advance } from "../../services/imports/records.js";

const SEEDED = { seed: 20270314, numRuns: 120 };

const read = async (bytes, kind = "loads") => (await readImport({ kind, bytes: Buffer.from(bytes) })).records;
const readRow = async cells => (await read(Papa.unparse([{ Load: "1", Facility: "Elm Mill", ...cells }])))[0];

/** An appointment at a facility in Chicago, as "start end" in UTC to the minute, or the reason for its refusal. */
async function appointmentOf(cells) {
	const { fault, appointmentAt, appointmentEndAt } = advance(await readRow(cells), ({ stops }) =>
		appointmentTimes(stops[0].appointment, "America/Chicago"),
	);
	return (
		fault?.message ??
		[appointmentAt, appointmentEndAt]
			.filter(Boolean)
			.map(time => time.slice(0, 16))
			.join(" ")
	);
}

test("any usual spelling of a time gives that moment", async () => {
	const spellings = fc.tuple(
		fc.constantFrom(
			"M/d/yyyy",
			"MM/dd/yy",
			"MM-dd-yyyy",
			"yyyy-MM-dd",
			"yyyy/M/d",
			"yyyyMMdd",
			"d-MMM-yy",
			"d MMMM yyyy",
			"EEE, MMM d, yyyy",
			"MMMM do yyyy",
		),
		fc.constantFrom("H:mm", "HH:mm:ss", "h:mm a", "h:mmaaa", "HHmm", "'at' h:mm aaaa", "HH:mm 'CT'"),
	);
	// From spring to autumn, so that no hour comes twice.
	const minutes = fc.integer({
		min: Date.parse("2027-01-01") / MINUTE,
		max: Date.parse("2027-11-01") / MINUTE,
	});
	const roundTrip = async (minute, [date, time], apart) => {
		const [Date, Time] = [date, time].map(pattern =>
			format(new TZDate(minute * MINUTE, "America/Chicago"), pattern),
		);
		assert.equal(
			await appointmentOf(apart ? { Date, Time } : { Appointment: `${Date} ${Time}` }),
			toIso(minute * MINUTE).slice(0, 16),
		);
	};
	await fc.assert(fc.asyncProperty(minutes, spellings, fc.boolean(), roundTrip), { ...SEEDED, numRuns: 300 });
});

test("windows, zones and dates with no time", async () => {
	const expected = {
		"3/12/2027": "",
		"3/12/2027 FCFS": "",
		"3/12/2027 by 1500": "2027-03-12T21:00",
		"3/12/2027 0:00": "2027-03-12T06:00",
		46458.25: "2027-03-12T12:00",
		"3/12/2027 08:00-10:00": "2027-03-12T14:00 2027-03-12T16:00",
		"2027-03-12 08:00 – 10:00": "2027-03-12T14:00 2027-03-12T16:00",
		"3-12-27 0800-1000": "2027-03-12T14:00 2027-03-12T16:00",
		"3/12/2027 1-3 PM": "2027-03-12T19:00 2027-03-12T21:00",
		"3/12/2027 11 to 1pm": "2027-03-12T17:00 2027-03-12T19:00",
		"3/12/2027 22:00-06:00": "2027-03-13T04:00 2027-03-13T12:00",
		"3/12/2027 8:00 - 3/13/2027 9:00": "2027-03-12T14:00 2027-03-13T15:00",
		"2027-03-12T08:00:00Z": "2027-03-12T08:00",
		"2027-03-12T08:00-10:00": "2027-03-12T18:00",
		"2027-03-12 08:00:00 -0500": "2027-03-12T13:00",
		"7/12/2027 8:00 AM EST": "2027-07-12T12:00",
		"11/7/2027 1:30 CDT": "2027-11-07T06:30",
		"11/7/2027 1:30 CST": "2027-11-07T07:30",
	};
	for (const [Appointment, times] of Object.entries(expected))
		assert.equal(await appointmentOf({ Appointment }), times, Appointment);
	assert.equal(await appointmentOf({ Date: "2027-03-12 00:00:00", Time: "" }), "");
	assert.equal(await appointmentOf({ "Appointment (UTC)": "3/12/2027 8:00" }), "2027-03-12T08:00");
});

test("an arrival time beside an appointment does not replace it", async () => {
	const cells = { "Arrival time": "3/12/2027 7:41", Appointment: "3/12/2027 8:00" };
	assert.equal(await appointmentOf(cells), "2027-03-12T14:00");
});

test("what is ambiguous or impossible is refused with its column and cause", async () => {
	const refusals = [
		[{ Appointment: "2/30/2027 8:00" }, /^Appointment: “2\/30\/2027 8:00” is not a date/],
		[{ Appointment: "3/14/2027 2:30" }, /does not exist that day/],
		[{ Appointment: "11/7/2027 1:30" }, /comes twice that day/],
		[{ Date: "3/12/2027", Time: "8-4" }, /^Time: “8-4” ends the window before it starts/],
		[{ Date: "", Time: "8:00" }, /has no date/],
		[{ Appointment: "3/12/2027 8:00", "Time zone": "Mars" }, /time zone that is not known/],
		[{ "Detention rate": "1.250" }, /^Detention rate: “1.250” is not an hourly rate/],
		[{ "Free time": "10" }, /such as 2 h or 90 min/],
		[{ Lat: "-89.78", Lon: "34.99" }, /swapped/],
		[{ Address: "1 Elm St, Tulsa, OK 74116", Lat: "36.19", Lon: "95.85" }, /minus sign/],
		[{ Load: "1.23457E+11" }, /changed by the spreadsheet/],
		[{ Status: "Canceled" }, /called off/],
	];
	for (const [cells, message] of refusals) assert.match(await appointmentOf(cells), message);

	const dayFirst = await read("Load,Facility,Appointment\n1,Mill,12/03/2027 8:00\n2,Mill,22/03/2027 8:00");
	assert.match(dayFirst[0].fault.message, /may be day first/);
	assert.match(
		(await read("Name,Address\nElm Mill,1 Elm St, Tulsa", "facilities"))[0].fault.message,
		/more cells than/,
	);
	await assert.rejects(
		read('Name,Address\n\nElm,"1 Elm St\nOak,2 Oak St', "facilities"),
		/Row 3 has a stray or unclosed quote/,
	);
});
