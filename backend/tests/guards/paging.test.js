import assert from "node:assert/strict";
import { test } from "node:test";
import { newCarrier } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

test("a cursor whose row was deleted returns 409 instead of an empty page", async () => {
	const { dispatcher } = await newCarrier(server.url);
	const { items, nextCursor } = await dispatcher.get("/facilities?limit=1");
	await dispatcher.delete(`/facilities/${items[0].id}`);

	const response = await dispatcher.send("GET", `/facilities?limit=1&cursor=${nextCursor}`);

	assert.equal(response.status, 409);
});
