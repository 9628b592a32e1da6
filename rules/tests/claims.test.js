import assert from "node:assert/strict";
import { test } from "node:test";
import { brokerChecks } from "../claimChecks.js";
import { claimDeadline, deadlineLabel, deadlineUrgency } from "../claimDeadline.js";
import { claimedLoad, correct, describeCorrection, timeFaults } from "../corrections.js";
import { overbillingWarnings } from "../overbilling.js";
import { at, makeLoad, POLICY, visit } from "./loadFixtures.js";

const FENCE = { radiusM: 300 };
const dock = (id, from, to, fields) =>
	visit(from, to, { id, facility: { name: id, timeZone: "UTC" }, ...fields });

const stepsOf = ({ id, arrivedAt, departedAt, departure }) => [
	{ stopId: id, kind: "arrive", at: arrivedAt, source: "gps" },
	...(departedAt ? [{ stopId: id, kind: "depart", at: departedAt, source: "gps", ...departure }] : []),
];

const claimFor = (stops, fields) => ({
	load: makeLoad({ stops, events: stops.flatMap(stepsOf), notices: [], completedAt: at("18:00"), ...fields }),
	corrections: [],
});

const corrected = (claim, stopId, values) => ({
	...claim,
	...correct(claim, { stopId, values, reason: "BOL" }),
});
const said = checks => checks.map(({ ok, label, place }) => [ok ? "+" : "!", label, place].join(" ").trim());

test("the broker's checks cover lateness, sources, notice, paperwork and the deadline", () => {
	const stops = [
		dock("Mill", "07:41", "12:08", { appointmentAt: at("08:00") }),
		dock("Store", "17:00", "18:00", { type: "delivery" }),
	];
	const record = {
		notices: [{ stopId: "Mill", sentAt: at("09:11") }],
		documents: [{ stopId: "Mill", type: "BOL" }],
	};
	const claim = { ...claimFor(stops, record), customer: { claimWindowHours: 2 } };
	assert.deepEqual(said(brokerChecks(claim, at("20:00"))), [
		"+ On time for the appointment",
		"+ Arrival and departure by GPS",
		"+ Told 30 min before detention",
		"+ Within the deadline for claims",
		"+ BOL attached",
		"! POD is missing",
	]);
	assert.equal(said(brokerChecks(claim, at("20:01")))[3], "! The deadline has passed");
	assert.equal(brokerChecks({ ...claim, sentAt: at("19:00") }, at("23:00"))[3].ok, true);
});

test("stops that fare differently are checked one by one", () => {
	const stops = [
		dock("Mill", "08:10", "11:00", { appointmentAt: at("08:00") }),
		dock("Store", "13:00", "18:00", { departure: { source: "manual" } }),
	];
	const claim = claimFor(stops, { notices: [{ stopId: "Store", sentAt: at("15:40") }] });
	assert.deepEqual(said(brokerChecks(claim).filter(check => !check.ok)), [
		"! Arrived 10 min late Mill",
		"! GPS arrival, manual departure Store",
		"! Not told about the detention Mill",
		"! Told 40 min after detention began Store",
		"! BOL is missing",
	]);
	const lenient = corrected(claim, null, { policy: { ...POLICY, lateGraceMinutes: 15 } });
	assert.equal(brokerChecks(lenient)[0].ok, true);
});

test("a departure long after the paperwork, far from the dock or by cancellation looks overbilled", () => {
	const far = { distanceM: 8000, fence: FENCE };
	const documents = [{ stopId: "Mill", takenAt: at("11:00") }];
	const parked = claimFor([dock("Mill", "08:00", "17:00", { departure: far })], { documents });
	assert.deepEqual(said(overbillingWarnings(parked)), [
		"! The clock ran for 6 h 00 min after the paperwork was photographed. Mill",
		"! The departure was recorded 8.0 km from the dock. Mill",
	]);
	assert.deepEqual(overbillingWarnings(corrected(parked, "Mill", { departedAt: at("11:10") })), []);

	const tapped = claimFor([dock("Mill", "08:00", "12:00", { departure: { ...far, source: "manual" } })]);
	assert.match(overbillingWarnings(tapped)[0].label, /tapped 8.0 km/);
	const cancelled = claimFor([dock("Mill", "08:00", "12:00", { departedAt: null })], {
		cancelledAt: at("14:00"),
	});
	assert.match(overbillingWarnings(cancelled)[0].label, /until the load was cancelled/);
});

test("a correction reprices the claim beside the record, and goes when it is set back", () => {
	const claim = claimFor([dock("Mill", "08:00", "10:07")]);
	const values = { arrivedAt: at("08:00"), departedAt: at("12:00") };
	const later = corrected(corrected(claim, "Mill", { departedAt: at("11:00") }), "Mill", values);
	assert.equal(claimedLoad(later).detentionCentsTotal, 12_000);
	assert.deepEqual(
		later.corrections.map(made => describeCorrection(later.load, made)),
		[{ label: "Departure", recorded: "Tue, Jan 5, 10:07 AM UTC", claimed: "Tue, Jan 5, 12:00 PM UTC" }],
	);
	assert.deepEqual(corrected(later, "Mill", { departedAt: at("10:07") }).corrections, []);
});

test("corrected times must keep their order, within a stop and between stops", () => {
	const claim = claimFor([
		dock("Mill", "08:00", "10:00", { checkedInAt: at("08:10") }),
		dock("Store", "13:00", "14:00"),
	]);
	const faults = (stopId, values) =>
		Object.keys(timeFaults(claimedLoad(corrected(claim, stopId, values)), stopId));
	assert.deepEqual(faults("Mill", { arrivedAt: at("08:30") }), ["checkedInAt"]);
	assert.deepEqual(faults("Mill", { arrivedAt: at("08:30"), checkedInAt: null }), []);
	assert.deepEqual(faults("Mill", { departedAt: at("13:01") }), ["departedAt"]);
	assert.deepEqual(faults("Store", { arrivedAt: at("09:59") }), ["arrivedAt"]);
	assert.deepEqual(faults("Store", { departedAt: null }), ["departedAt"]);
	assert.deepEqual(faults("Store", { appointmentEndAt: at("12:00") }), ["appointmentEndAt"]);
});

test("the deadline runs from the end of the load", () => {
	const deadline = claimDeadline({ cancelledAt: at("10:00") }, 6);
	assert.equal(deadlineLabel(deadline, at("11:00"), "UTC"), "4:00 PM today");
	assert.deepEqual(
		[at("16:00"), at("16:01"), 0].map(now => deadlineUrgency(deadline, now)),
		["near", "passed", "far"],
	);
	assert.equal(claimDeadline({ completedAt: at("10:00") }, null), null);
});
