import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { brokerState, mostUrgentFirst, runningDetention } from "../board.js";
import { priceLoad } from "../detention.js";
import { START_BASES } from "../limits.js";
import { getFirstNoticeTime, isStillDue, noticePlan } from "../notices.js";
import { reminderPlan } from "../officeReminders.js";
import { applyEvent } from "../stopOrder.js";
import { DAY, HOUR, MINUTE, toIso, toMs } from "../units.js";
import { at, makeLoad, makeStop, POLICY, visit } from "./loadFixtures.js";

const CUSTOMER = { noticesOn: true, noticeLeadMinutes: 30, noticesSince: at("00:00") };

const ms = clock => toMs(at(clock));
const loadWith = (stop, { policy, customer, ...fields } = {}) =>
	makeLoad({
		status: "active",
		stops: [stop],
		notices: [],
		policy: { ...POLICY, ...policy },
		customer: { ...CUSTOMER, ...customer },
		...fields,
	});
const onSite = fields => makeStop("dock", { status: "arrived", arrivedAt: at("08:00"), ...fields });
const left = clock => visit("08:00", clock, { id: "dock" });
const sent = (kind, clock) => ({ id: kind, stopId: "dock", kind, status: "sent", sentAt: at(clock) });
const inWords = plan => plan.map(mail => `${mail.kind} ${toIso(mail.at).slice(11, 16)}`);
const planAt = (load, clock) => inWords(noticePlan(load, ms(clock)));

test("a truck on site is due a warning and then word that detention has started", () => {
	assert.deepEqual(planAt(loadWith(onSite()), "08:00"), ["warning 09:30", "started 10:00"]);
	assert.deepEqual(planAt(loadWith(onSite(), { notices: [sent("warning", "09:30")] }), "09:31"), [
		"started 10:00",
	]);
	assert.deepEqual(planAt(loadWith(onSite(), { notices: [sent("call", "08:30")] }), "09:00"), [
		"warning 09:30",
		"started 10:00",
	]);
});

test("nothing is due with notices off, before the arrival, or at a forfeited stop", () => {
	assert.deepEqual(planAt(loadWith(onSite(), { customer: { noticesOn: false } }), "11:00"), []);
	assert.deepEqual(planAt(loadWith(makeStop("dock")), "11:00"), []);
	assert.deepEqual(
		planAt(loadWith(onSite({ appointmentAt: at("07:00") }), { policy: { lateGraceMinutes: 15 } }), "11:00"),
		[],
	);
});

test("free time shorter than the lead warns at the arrival, and none or no lead skips the warning", () => {
	assert.deepEqual(planAt(loadWith(onSite(), { policy: { freeMinutes: 20 } }), "08:00"), [
		"warning 08:00",
		"started 08:20",
	]);
	assert.deepEqual(planAt(loadWith(onSite(), { policy: { freeMinutes: 0 } }), "08:00"), ["started 08:00"]);
	assert.deepEqual(planAt(loadWith(onSite(), { customer: { noticeLeadMinutes: 0 } }), "08:00"), [
		"started 10:00",
	]);
});

test("under a check-in basis, checking in moves the notices", () => {
	const load = loadWith(onSite({ checkedInAt: at("08:45") }), { policy: { startBasis: "checkIn" } });
	assert.deepEqual(planAt(load, "09:40"), ["warning 10:15", "started 10:45"]);
});

test("a late event leaves only the notice that is true, and an old one none", () => {
	assert.deepEqual(planAt(loadWith(onSite()), "10:20"), ["started 10:00"]);
	assert.deepEqual(planAt(loadWith(left("11:00")), "15:00"), ["departed 11:00"]);
	assert.deepEqual(planAt(loadWith(left("09:50")), "15:00"), []);
	assert.deepEqual(noticePlan(loadWith(left("11:00")), ms("11:00") + 4 * DAY), []);
});

test("final times follow a cancellation in detention, and take back a start that proved untrue", () => {
	assert.deepEqual(planAt(loadWith(onSite(), { cancelledAt: at("10:40") }), "10:41"), ["departed 10:40"]);
	assert.deepEqual(planAt(loadWith(onSite(), { cancelledAt: at("09:00") }), "10:41"), []);
	assert.deepEqual(planAt(loadWith(left("09:50"), { notices: [sent("started", "10:00")] }), "12:00"), [
		"departed 09:50",
	]);
});

test("turning notices on sends nothing about a departure that was already known", () => {
	const events = [{ stopId: "dock", kind: "depart", receivedAt: at("13:00") }];
	const since = clock => loadWith(left("11:00"), { events, customer: { noticesSince: at(clock) } });
	assert.deepEqual(planAt(since("14:00"), "15:00"), []);
	assert.deepEqual(planAt(since("12:00"), "15:00"), ["departed 11:00"]);
});

test("a warning that has waited is no longer due once detention starts or the truck leaves", () => {
	const warning = { id: "waiting", stopId: "dock", kind: "warning", status: "failed" };
	const isDue = (stop, clock) => isStillDue(loadWith(stop, { notices: [warning] }), warning, ms(clock));
	assert.deepEqual(
		[isDue(onSite(), "09:45"), isDue(onSite(), "10:01"), isDue(left("09:40"), "09:45")],
		[true, false, false],
	);
});

test("a mail to the load's previous customer does not count as telling the current one", () => {
	const notices = [{ ...sent("warning", "09:30"), customerId: "previous" }];
	const load = loadWith(onSite(), { notices, customer: { id: "current" } });
	assert.equal(getFirstNoticeTime(load, load.stops[0]), undefined);
});

test("a queued mail is no longer due once the load has another customer", () => {
	const warning = { id: "queued", stopId: "dock", kind: "warning", customerId: "previous" };
	const load = loadWith(onSite(), { notices: [warning], customer: { id: "current" } });
	assert.equal(isStillDue(load, warning, ms("09:45")), false);
});

test("however late steps arrive, notices go in order, once each, only when true, and a detained stop is closed", () => {
	const terms = fc.record({ freeMinutes: fc.nat(240), startBasis: fc.constantFrom(...START_BASES) });
	const steps = fc.array(fc.record({ after: fc.nat(200), delay: fc.oneof(fc.constant(0), fc.nat(300)) }), {
		minLength: 3,
		maxLength: 3,
	});
	fc.assert(
		fc.property(terms, fc.nat(120), steps, (policy, noticeLeadMinutes, timings) => {
			let load = loadWith(makeStop("dock", { appointmentAt: at("02:00") }), {
				policy,
				customer: { noticeLeadMinutes },
			});
			let [happenedAt, now] = [ms("00:00"), ms("00:00")];

			function sendUntil(limit) {
				for (
					let [next] = noticePlan(load, now);
					next && Math.max(now, next.at) < limit;
					[next] = noticePlan(load, now)
				) {
					now = Math.max(now, next.at);
					const { freeEndsAt } = priceLoad(load).stops[0];
					assert.equal(
						next.kind,
						(load.completedAt && "departed") || (now < freeEndsAt ? "warning" : "started"),
					);
					load.notices.push({ ...next, sentAt: toIso(now) });
				}
				now = Math.max(now, limit);
			}

			["arrive", "checkIn", "depart"].forEach((kind, index) => {
				happenedAt += timings[index].after * MINUTE;
				sendUntil(happenedAt + timings[index].delay * MINUTE);
				load = applyEvent(load, { stopId: "dock", kind, at: toIso(happenedAt) });
			});
			sendUntil(Infinity);
			const kinds = load.notices.map(({ kind }) => `${kind} `).join("");
			assert.match(
				kinds,
				load.detentionCentsTotal ? /^(warning )?(started )?departed $/ : /^(warning )?(started departed )?$/,
			);
		}),
		{ seed: 1, numRuns: 500 },
	);
});

test("dispatchers are reminded of detention only while nobody else tells the broker and a call can help", () => {
	const remindersAt = (clock, fields, stop = onSite()) =>
		inWords(reminderPlan(loadWith(stop, { customer: { noticesOn: false }, ...fields }), ms(clock)));
	assert.deepEqual(remindersAt("08:00"), ["untold 09:30"]);
	assert.deepEqual(remindersAt("11:01"), []);
	assert.deepEqual(remindersAt("09:40", {}, left("09:35")), []);
	assert.deepEqual(remindersAt("09:40", { customer: { noticesOn: true } }), []);
	assert.deepEqual(remindersAt("09:40", { notices: [sent("call", "09:00")] }), []);
});

test("a claim's reminder comes a day before its deadline, or halfway to a short one, and never after it", () => {
	const closed = { status: "completed", completedAt: at("11:00"), detentionCentsTotal: 6000 };
	const hoursUntil = (claimWindowHours, fields, now = ms("11:00")) =>
		reminderPlan(loadWith(left("11:00"), { ...closed, customer: { claimWindowHours }, ...fields }), now).map(
			reminder => (reminder.at - now) / HOUR,
		);
	assert.deepEqual(
		[hoursUntil(72), hoursUntil(12), hoursUntil(12, { claim: { status: "draft" } })],
		[[48], [6], [6]],
	);
	assert.deepEqual(
		[
			hoursUntil(null),
			hoursUntil(12, { claim: { status: "sent" } }),
			hoursUntil(12, { detentionCentsTotal: 0 }),
			hoursUntil(12, {}, ms("23:01")),
		].flat(),
		[],
	);
});

test("the board ranks trucks by the end of free time, and totals what is running", () => {
	const trucks = [
		loadWith(onSite({ arrivedAt: at("05:00"), appointmentAt: at("04:00") }), {
			id: "forfeited",
			policy: { lateGraceMinutes: 0 },
		}),
		loadWith(onSite(), { id: "long free time", policy: { freeMinutes: 300 } }),
		loadWith(onSite({ arrivedAt: at("08:30") }), { id: "detained" }),
	];
	assert.deepEqual(
		mostUrgentFirst(trucks).map(({ id }) => id),
		["detained", "long free time", "forfeited"],
	);
	assert.deepEqual(runningDetention(trucks, ms("11:00")), { count: 1, cents: 3000 });
	assert.deepEqual(
		trucks.map(truck => brokerState(truck, ms("11:00"))),
		[{ state: "untold" }, { state: "due", at: ms("12:30") }, { state: "sending" }],
	);
});
