import assert from "node:assert/strict";
import { test } from "node:test";
import { minutesAgo, newCarrier } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

test("a driver is pushed each assignment, change, reassignment and cancellation, and no idle save", async () => {
	const { dispatcher, driver, hire, loadInput } = await newCarrier(server.url);
	const other = await hire("driver");
	await driver.patch("/me/phone", { pushToken: "first" });
	await other.patch("/me/phone", { pushToken: "second" });

	const input = loadInput({ reference: "RF-1" });
	const { id } = await dispatcher.post("/loads", input);
	await dispatcher.put(`/loads/${id}`, input);
	await dispatcher.put(`/loads/${id}`, { ...input, stops: input.stops.toReversed() });
	await dispatcher.put(`/loads/${id}`, { ...input, driverId: other.user.id });
	await dispatcher.post(`/loads/${id}/cancel`);

	await waitUntil(() => server.pushes.length >= 5);
	assert.deepEqual(server.pushes.map(({ token, title }) => `${token}: ${title}`).sort(), [
		"first: Load RF-1 changed",
		"first: Load RF-1 was reassigned",
		"first: New load RF-1",
		"second: Load RF-1 was cancelled",
		"second: New load RF-1",
	]);
});

test("only a load that the phone has not fetched is mailed to its driver", async () => {
	const { dispatcher, driver, assign } = await newCarrier(server.url);
	const fetched = await assign({ reference: "FETCHED" });
	await driver.get("/me/loads");
	await assign({ reference: "UNSEEN" });
	await server.hurryJobs();
	await waitUntil(async () => (await server.sql("SELECT FROM graphile_worker.jobs")).length === 0);

	assert.deepEqual(
		server.mailbox.to(driver.user.email).map(mail => mail.subject),
		["New load UNSEEN"],
	);
	assert.ok((await dispatcher.get(`/loads/${fetched.id}`)).deliveredAt);
});

test("history pages through completed loads, latest first, and totals only the last 30 days", async () => {
	const { driver, assign, visit, completeLoad } = await newCarrier(server.url);
	const recent = await completeLoad();
	const old = await assign();
	const longAgo = 40 * 24 * 60;
	await visit(old.stops[0], minutesAgo(longAgo), minutesAgo(longAgo - 180));
	await visit(old.stops[1], minutesAgo(longAgo - 300), minutesAgo(longAgo - 330));
	await assign();

	assert.deepEqual(await driver.get("/me/totals"), { days: 30, loadCount: 1, minutes: 15, cents: 1500 });
	const first = await driver.get("/me/history?limit=1");
	const second = await driver.get(`/me/history?limit=1&cursor=${first.nextCursor}`);
	assert.deepEqual([first.items[0].id, second.items[0].id, second.nextCursor], [recent.id, old.id, null]);
});
