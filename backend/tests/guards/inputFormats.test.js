import assert from "node:assert/strict";
import { test } from "node:test";
import { MAGNOLIA, minutesAgo, newCarrier, POLICY } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const { url } = await testServer();
const { dispatcher, assign, loadInput, step } = await newCarrier(url);

test("an ISO 8601 time may omit its seconds or the colon in its offset", async () => {
	for (const at of ["2026-03-01T14:00Z", "2026-03-01T08:00-06:00", "2026-03-01T08:00:00-0600"]) {
		const { stops } = await step((await assign()).stops[0], "arrive", at);
		assert.equal(stops[0].arrivedAt, "2026-03-01T14:00:00.000Z");
	}
});

test("a null radiusM takes the default", async () => {
	assert.equal((await dispatcher.post("/facilities", { ...MAGNOLIA, radiusM: null })).radiusM, 300);
});

test("a load with a null id gets a generated id", async () => {
	assert.equal((await assign({ id: null })).id.length, 36);
});

test("an event with a null id gets a generated id", async () => {
	const { stops } = await assign();
	const { events } = await step(stops[0], "arrive", minutesAgo(5), { id: null });
	assert.equal(events[0].id.length, 36);
});

test("blank query parameters are ignored", async () => {
	assert.deepEqual(await dispatcher.get("/loads?status=&q=&cursor=&limit="), await dispatcher.get("/loads"));
});

test("a JSON body is parsed whatever its Content-Type", async () => {
	const headers = { "Content-Type": "application/x-www-form-urlencoded" };
	assert.equal((await dispatcher.send("PATCH", "/me", { name: "Pat" }, headers)).body.name, "Pat");
});

test("an unknown key inside a term is refused", async () => {
	const policy = { ...POLICY, layover: { afterMinutes: 600, cents: 25_000, maxDays: 2 } };
	const { status, body } = await dispatcher.send("POST", "/loads", loadInput({ policy }));
	assert.deepEqual([status, Object.keys(body.fields)], [400, ["policy.layover"]]);
});
