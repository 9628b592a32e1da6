import assert from "node:assert/strict";
import pg from "pg";
import { newCarrier } from "../../support/carrier.js";
import { waitUntil } from "../../support/waitUntil.js";
import { openSocket } from "../../support/listen.js";
import { queuedSteps, times } from "./fleet.js";

/** SIGTERM comes while requests wait on a lock. They are answered before the process ends. */
export async function gracefulStop(site, count) {
	const server = await site.start();
	const { driver, assign } = await newCarrier(server.url);
	const { socket } = await openSocket(driver);
	const loads = await times(count, () => assign());

	const blocker = new pg.Client(site.database.url);
	await blocker.connect();
	await blocker.query("BEGIN; LOCK stop_events IN SHARE MODE");
	const answers = loads
		.map(load => queuedSteps(load.stops[0])[0])
		.map(({ path, body }) => driver.post(path, body));
	const waiting =
		"SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
	await waitUntil(async () => (await site.database.sql(waiting)).length >= count);

	const exitCode = server.stop();
	await waitUntil(() => !socket.connected);
	await blocker.end();
	for (const load of await Promise.all(answers)) assert.equal(load.status, "active");
	assert.equal(await exitCode, 0);
	return `${count} requests under way; all answered`;
}
