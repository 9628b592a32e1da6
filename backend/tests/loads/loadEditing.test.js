import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { billingOf } from "@docktally/rules/loadEdits";
import { minutesAgo, newCarrier, POLICY } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();
const [carrier, stranger] = await Promise.all([newCarrier(server.url), newCarrier(server.url)]);
const { dispatcher, facilities, loadInput, assign, step, visit } = carrier;

const terms = changes => ({ policy: { ...POLICY, ...changes } });
const stopWith = changes => ({ type: "pickup", facilityId: facilities[0].id, ...changes });
const oneStop = changes => ({ stops: [stopWith(changes)] });
const tier = afterMinutes => ({ afterMinutes, ratePerHourCents: 9000 });
const put = (load, changes) => dispatcher.send("PUT", `/loads/${load.id}`, { ...load, ...changes });

test("a value out of range is refused at its own field", async () => {
	const cases = [
		["reference", { reference: " " }],
		["reference", { reference: "R".repeat(41) }],
		["driverId", { driverId: dispatcher.user.id }],
		["driverId", { driverId: stranger.driver.user.id }],
		["customerId", { customerId: randomUUID() }],
		["contactEmail", { contactEmail: "nobody" }],
		["stops", { stops: [] }],
		["stops", { stops: Array(51).fill(stopWith()) }],
		["stops.0.type", oneStop({ type: "fuel" })],
		["stops.0.facilityId", oneStop({ facilityId: stranger.facilities[0].id })],
		["stops.0.appointmentAt", oneStop({ appointmentAt: "2027-02-30T08:00:00Z" })],
		["stops.0.appointmentEndAt", oneStop({ appointmentEndAt: minutesAgo(0) })],
		["stops.0.appointmentEndAt", oneStop({ appointmentAt: minutesAgo(0), appointmentEndAt: minutesAgo(1) })],
		["policy", terms({ maxCents: 1 })],
		["policy.tiers.0.afterMinutes", terms({ tiers: [tier(0)] })],
		["policy.tiers.1.afterMinutes", terms({ tiers: [tier(60), tier(60)] })],
		["policy.layover.cents", terms({ layover: { afterMinutes: 600 } })],
		...Object.entries({
			freeMinutes: [-1, 601, 1.5, "120"],
			ratePerHourCents: [-1, 0.5, null],
			incrementMinutes: [0, 20],
			startBasis: ["gate"],
			rounding: ["half"],
			minimumMinutes: [-1, 601],
			lateGraceMinutes: [-1, 601],
			maxMinutesPerStop: [-1],
			maxCentsPerStop: [-1],
			maxCentsPerLoad: [-1],
		}).flatMap(([term, values]) => values.map(value => [`policy.${term}`, terms({ [term]: value })])),
	];
	for (const [path, changes] of cases) {
		const { status, body } = await dispatcher.send("POST", "/loads", loadInput(changes));
		assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, [path]], JSON.stringify(changes));
	}
});

test("the ends of each range are accepted, and a zero is kept where a blank is dropped", async () => {
	const edges = { freeMinutes: 600, ratePerHourCents: 0, lateGraceMinutes: 0, maxCentsPerLoad: 0 };
	const load = await assign({ reference: "R".repeat(40), ...terms({ ...edges, layover: null, tiers: [] }) });
	assert.deepEqual(load.policy, { ...POLICY, ...edges });
	assert.equal((await assign(terms({ freeMinutes: 0 }))).policy.freeMinutes, 0);
	assert.equal((await assign(terms({ freeMinutes: undefined }))).policy.freeMinutes, 120);
});

test("windows, tiers and the load's cap all reach the stored price", async () => {
	const window = { appointmentAt: minutesAgo(960), appointmentEndAt: minutesAgo(890) };
	const { stops } = await assign({
		...terms({ lateGraceMinutes: 0, tiers: [tier(60)], maxCentsPerLoad: 20_000 }),
		stops: [stopWith(window), stopWith()],
	});
	await visit(stops[0], minutesAgo(900), minutesAgo(660));
	const load = await visit(stops[1], minutesAgo(300), minutesAgo(60));
	assert.deepEqual(
		load.stops.map(stop => stop.detentionCents),
		[15_000, 5000],
	);
	assert.deepEqual([load.detentionMinutesTotal, load.detentionCentsTotal], [240, 20_000]);
});

test("an edit keeps the ids of the stops that stay, and refuses a stop of another load", async () => {
	const [load, other] = [await assign({ customerReference: "NL-1" }), await assign()];
	const { status, body } = await put(load, {
		customerReference: undefined,
		stops: [load.stops[1], stopWith()],
	});
	assert.deepEqual(
		[status, body.revision, body.createdAt, body.customerReference],
		[200, 2, load.createdAt, "NL-1"],
	);
	assert.deepEqual([body.stops[0].id, body.stops[0].seq], [load.stops[1].id, 1]);
	assert.notEqual(body.stops[1].id, load.stops[0].id);

	assert.equal((await put(body, { stops: other.stops })).status, 400);
	assert.equal((await put(body, { stops: [body.stops[0], body.stops[0]] })).status, 400);
	assert.equal(
		(await stranger.dispatcher.send("PUT", `/loads/${load.id}`, stranger.loadInput())).status,
		404,
	);
});

test("editing ends at the first arrival, while billing can still be set", async () => {
	const load = await assign();
	await step(load.stops[0], "arrive", minutesAgo(5));
	const { status, body } = await put(load, { reference: "LATE" });
	assert.equal(status, 409);
	assert.match(body.message, /has arrived/);

	const customer = await dispatcher.post("/customers", {
		name: "Northline",
		email: "ap@example.com",
		...terms({ freeMinutes: 0 }),
	});
	const billed = await dispatcher.patch(`/loads/${load.id}/billing`, { customerId: customer.id });
	assert.deepEqual([billed.customer.name, billed.policy, billed.revision], ["Northline", POLICY, 1]);
});

test("of two dispatchers who edit one load's plan or its billing, one wins and the other is told", async () => {
	const load = await assign();
	const bill = contactName =>
		dispatcher.send("PATCH", `/loads/${load.id}/billing`, { contactName, billingWas: billingOf(load) });
	for (const [field, save] of Object.entries({
		reference: reference => put(load, { reference }),
		contactName: bill,
	})) {
		const [won, lost] = (await Promise.all(["A", "B"].map(save))).sort(
			(one, other) => one.status - other.status,
		);
		assert.deepEqual([won.status, lost.status], [200, 409]);
		assert.match(lost.body.message, /Someone else changed/);
		assert.equal((await dispatcher.get(`/loads/${load.id}`))[field], won.body[field]);
	}
});

test("a create that is retried, or races its own copies, makes one load", async () => {
	const input = loadInput({ id: randomUUID(), reference: "ONCE" });
	const create = changes => dispatcher.send("POST", "/loads", { ...input, ...changes });
	for (const { status, body } of await Promise.all(Array.from({ length: 8 }, create))) {
		assert.deepEqual([status, body.id, body.stops.length], [201, input.id, 2]);
	}
	assert.equal((await dispatcher.get("/loads?q=ONCE")).items.length, 1);
	assert.equal((await create({ reference: "OTHER" })).status, 409);
	assert.equal(
		(await stranger.dispatcher.send("POST", "/loads", stranger.loadInput({ id: input.id }))).status,
		409,
	);

	await dispatcher.post(`/loads/${input.id}/cancel`);
	assert.equal((await create()).body.status, "cancelled");
});
