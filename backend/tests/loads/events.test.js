import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MINUTE, toIso } from "@docktally/rules/units";
import { minutesAgo, newCarrier } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();
const { dispatcher, driver, assign, step, visit, hire } = await newCarrier(server.url);

const tryStep = (stop, kind, at, { as = driver, ...fields } = {}) =>
	as.send("POST", `/stops/${stop.id}/events`, { kind, at, source: "manual", ...fields });

test("a load goes from assigned through active to completed, and is priced", async () => {
	const { stops, status } = await assign();
	assert.equal(status, "assigned");
	assert.equal((await step(stops[0], "arrive", "2027-01-05T02:00:00-06:00")).status, "active");
	await step(stops[0], "depart", "2027-01-05T10:07:00Z");
	const load = await visit(stops[1], "2027-01-05T15:00:00Z", "2027-01-05T16:00:00Z");

	assert.deepEqual(
		[load.status, load.completedAt, load.detentionMinutesTotal, load.detentionCentsTotal],
		["completed", "2027-01-05T16:00:00.000Z", 15, 1500],
	);
	assert.equal(load.stops[0].arrivedAt, "2027-01-05T08:00:00.000Z");
	assert.equal(load.stops[0].facility.timeZone, "America/Chicago");
	assert.deepEqual(await dispatcher.get(`/loads/${load.id}`), load);
});

test("a step out of order gets 409, and one from the future 400", async () => {
	const { stops } = await assign();
	assert.equal((await tryStep(stops[0], "checkIn", minutesAgo(50))).status, 409);
	await step(stops[0], "arrive", minutesAgo(50));
	assert.equal((await tryStep(stops[0], "atDoor", minutesAgo(40))).status, 409);
	assert.equal((await tryStep(stops[0], "checkIn", minutesAgo(51))).status, 409);
	assert.equal((await tryStep(stops[1], "arrive", minutesAgo(10))).status, 409);
	const { status, body } = await tryStep(stops[0], "checkIn", minutesAgo(-25 * 60));
	assert.deepEqual([status, Object.keys(body.fields)], [400, ["at"]]);
});

test("copies of one event that race leave one record, and all succeed", async () => {
	const { id, stops } = await assign();
	const copy = { id: randomUUID() };
	const answers = await Promise.all(
		Array.from({ length: 8 }, () => tryStep(stops[0], "arrive", minutesAgo(5), copy)),
	);
	assert.deepEqual(new Set(answers.map(answer => answer.status)), new Set([200]));
	assert.equal((await driver.get(`/loads/${id}`)).events.length, 1);
});

test("another driver's stop is not found, and a dispatcher records no steps", async () => {
	const { stops } = await assign();
	assert.equal((await tryStep(stops[0], "arrive", minutesAgo(5), { as: await hire("driver") })).status, 404);
	assert.equal((await tryStep(stops[0], "arrive", minutesAgo(5), { as: dispatcher })).status, 403);
});

test("cancelling prices an open stop up to then, and a late step from before it still counts", async () => {
	const { id, stops } = await assign();
	await step(stops[0], "arrive", minutesAgo(170));
	assert.equal((await dispatcher.post(`/loads/${id}/cancel`)).detentionCentsTotal, 6000);
	assert.equal((await tryStep(stops[0], "depart", minutesAgo(-10))).status, 409);
	const load = await step(stops[0], "depart", minutesAgo(40));
	assert.deepEqual([load.status, load.detentionCentsTotal], ["cancelled", 1500]);
});

test("an event keeps its evidence, its fence and how far the phone's clock was out", async () => {
	const { stops } = await assign();
	const evidence = { distanceM: 84.6, accuracyM: 8, mocked: true, sentAt: toIso(Date.now() + 5 * MINUTE) };
	const [event] = (await step(stops[0], "arrive", minutesAgo(5), evidence)).events;
	assert.deepEqual([event.distanceM, event.accuracyM, event.mocked, event.fence.radiusM], [85, 8, true, 300]);
	assert.equal(Math.round(event.clockSkewMs / MINUTE), 5);
});

test("the database itself refuses to rewrite a record", async () => {
	const { stops } = await assign();
	await step(stops[0], "arrive", minutesAgo(5));
	const change = values => server.sql(`UPDATE stops SET ${values} WHERE id = $1`, [stops[0].id]);
	await assert.rejects(server.sql("DELETE FROM stop_events"), /never rewritten/);
	await assert.rejects(change("arrived_at = now()"), /never rewritten/);
	await assert.rejects(change("at_door_at = now()"), /steps_in_order/);
});

test("a step reaches the sockets of dispatchers and its driver, and no one else's", async t => {
	const stranger = await listen(t, await hire("driver"));
	const listeners = [await listen(t, dispatcher), await listen(t, driver)];
	const { id, stops } = await assign();
	await step(stops[0], "arrive", minutesAgo(5));
	for (const { changed } of listeners)
		await waitUntil(() => changed.filter(heard => heard === id).length === 2);
	assert.deepEqual(stranger.changed, []);
	await assert.rejects(listen(t, { url: server.url, token: "wrong" }), /unauthorized/);
});
