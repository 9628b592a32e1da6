import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { apiClient } from "../../support/apiClient.js";
import { minutesAgo, newCarrier, newLogin } from "../../support/carrier.js";
import { waitUntil } from "../../support/waitUntil.js";
import { openSocket } from "../../support/listen.js";
import { deliver, queuedSteps, times } from "./fleet.js";

async function startRelay() {
	const pushes = [];
	const relay = createServer((req, res) => json(req).then(push => res.end(String(pushes.push(push)))));
	await once(relay.listen(0, "127.0.0.1").unref(), "listening");
	return { pushes, PUSH_RELAY_URL: `http://127.0.0.1:${relay.address().port}` };
}

/** Two servers on one database: sockets hear across them, and no push or notice goes out twice. */
export async function twoProcesses(site, count) {
	const { pushes, PUSH_RELAY_URL } = await startRelay();
	const [first, second] = await times(2, () => site.start({ PUSH_RELAY_URL }));
	const { dispatcher, driver, assign } = await newCarrier(first.url);
	const { email } = newLogin();
	const customer = await dispatcher.post("/customers", {
		name: "Northline Logistics",
		email,
		noticesOn: true,
	});
	await driver.patch("/me/phone", { pushToken: driver.user.id });
	const loads = await times(count, () => assign({ customerId: customer.id }));
	await waitUntil(() => pushes.length >= count);

	const { changed } = await openSocket({ ...dispatcher, url: second.url });
	for (const { stops } of loads) {
		const [arrival] = queuedSteps(stops[0]);
		arrival.body.at = minutesAgo(130);
		await deliver(driver, arrival);
		await deliver(apiClient(second.url, driver.token), arrival);
	}

	await waitUntil(() => loads.every(load => changed.includes(load.id)));
	await waitUntil(
		async () => (await site.database.hurryJobs()) && site.mailbox.to(email).length >= count,
		120_000,
	);
	assert.deepEqual(await Promise.all([first.stop(), second.stop()]), [0, 0]);
	assert.deepEqual([pushes.length, site.mailbox.to(email).length], [count, count]);
	return `${count} loads; each heard across processes, with one push and one notice`;
}
