import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE, toIso, toMs } from "@docktally/rules/units";
import { minutesAgo, newCarrier } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

const MARCH = "from=2026-03-01T00:00:00Z&to=2026-04-01T00:00:00Z";

async function stay({ assign, visit }, facility, arrivedAt, minutes) {
	const { stops } = await assign({ stops: [{ type: "pickup", facilityId: facility.id }] });
	return visit(stops[0], arrivedAt, toIso(toMs(arrivedAt) + minutes * MINUTE));
}

const columns = ({ items }, ...names) => items.map(row => names.map(name => row[name]));

test("reports total the period's settled stops by facility, driver and week", async () => {
	const carrier = await newCarrier(server.url);
	const [magnolia, redbud] = carrier.facilities;
	await stay(carrier, magnolia, "2026-03-03T14:00:00Z", 60);
	await stay(carrier, magnolia, "2026-03-09T03:00:00Z", 180);
	await stay(carrier, redbud, "2026-03-10T14:00:00Z", 240);
	await stay(carrier, redbud, "2026-04-01T00:00:00Z", 600);
	await carrier.step((await carrier.assign()).stops[0], "arrive", "2026-03-20T14:00:00Z");
	const report = (name, more = "") => carrier.dispatcher.get(`/reports/${name}?${MARCH}${more}`);

	assert.deepEqual(await report("totals"), {
		visits: 3,
		detained: 2,
		dwellMinutes: 160,
		minutes: 180,
		cents: 18_000,
	});
	assert.deepEqual(
		columns(await report("facilities"), "name", "visits", "detained", "dwellMinutes", "cents"),
		[
			[redbud.name, 1, 1, 240, 12_000],
			[magnolia.name, 2, 1, 120, 6000],
		],
	);
	assert.deepEqual(columns(await report("drivers"), "name", "cents"), [["Driver 1", 18_000]]);
	// 03:00 UTC on Monday the 9th is still Sunday in Chicago.
	assert.deepEqual(columns(await report("weeks", "&utcOffsetMinutes=-300"), "id", "cents"), [
		["2026-03-09", 12_000],
		["2026-03-02", 6000],
	]);

	const { nextCursor } = await report("facilities", "&limit=1");
	const second = await report("facilities", `&limit=1&cursor=${nextCursor}`);
	assert.deepEqual([columns(second, "name"), second.nextCursor], [[[magnolia.name]], null]);
	const backwards = await carrier.dispatcher.send(
		"GET",
		`/reports/weeks?from=${minutesAgo(0)}&to=${minutesAgo(1)}`,
	);
	assert.deepEqual([backwards.status, Object.keys(backwards.body.fields)], [400, ["to"]]);
});

test("the customer report sets what was billed against what was paid, without drafts or voids", async () => {
	const { dispatcher, completeLoad } = await newCarrier(server.url);
	const customer = await dispatcher.post("/customers", { name: "Northline", email: "ap@example.com" });
	const claim = async () =>
		dispatcher.post("/claims", { loadId: (await completeLoad({ customerId: customer.id })).id });
	const [paid, unpaid, voided] = [await claim(), await claim(), await claim(), await claim()];
	for (const { id } of [paid, unpaid, voided]) await dispatcher.post(`/claims/${id}/mark-sent`);
	await server.sql("UPDATE claims SET sent_at = sent_at - interval '12 days' WHERE id = $1", [paid.id]);
	await dispatcher.post(`/claims/${paid.id}/payments`, { cents: 1500 });
	await dispatcher.post(`/claims/${voided.id}/status`, { status: "void" });

	const { items } = await dispatcher.get(
		`/reports/customers?from=${minutesAgo(20_000)}&to=${minutesAgo(-60)}`,
	);
	assert.deepEqual(items, [
		{ id: customer.id, name: "Northline", claimCount: 2, billedCents: 3000, paidCents: 1500, daysToPay: 12 },
	]);
});

test("a facility has a usual wait from its fifth visit, which a driver sent there sees too", async () => {
	const carrier = await newCarrier(server.url);
	const [facility] = carrier.facilities;
	const path = `/facilities/${facility.id}/wait`;
	for (const minutes of [30, 60, 90, 130]) await stay(carrier, facility, minutesAgo(3000), minutes);
	assert.equal((await carrier.dispatcher.get(path)).minutes, null);

	await stay(carrier, facility, minutesAgo(3000), 2000);
	const newcomer = await carrier.hire("driver");
	assert.equal((await newcomer.send("GET", path)).status, 404);
	await carrier.assign({ driverId: newcomer.user.id });
	assert.deepEqual(await newcomer.get(path), { visits: 5, detained: 2, minutes: 90 });
});
