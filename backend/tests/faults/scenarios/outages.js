import assert from "node:assert/strict";
import { rename, rm, writeFile } from "node:fs/promises";
import { administer } from "../../../../dev/postgres.js";
import { newCarrier, newLogin } from "../../support/carrier.js";
import { waitUntil } from "../../support/waitUntil.js";
import { openSocket } from "../../support/listen.js";
import { photoForm } from "../../support/photos.js";
import { deliver, queuedSteps } from "./fleet.js";

async function withDatabaseAway({ name, cutConnections }, during) {
	await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
	await waitUntil(async () => (await cutConnections()).length === 0);
	await during().finally(() => administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`));
}

/** The database goes away and comes back: a 503 meanwhile, and then steps, sockets and jobs work again. */
export async function databaseOutages(site, count) {
	const server = await site.start();
	const { dispatcher, driver, assign } = await newCarrier(server.url);
	const { changed } = await openSocket(dispatcher);
	for (let outage = 0; outage < count; outage++) {
		const { id, stops } = await assign();
		const [arrival] = queuedSteps(stops[0]);
		await withDatabaseAway(site.database, async () => {
			const { status, body } = await driver.send("POST", arrival.path, arrival.body);
			assert.deepEqual([status, (await driver.send("GET", "/health")).status], [503, 503]);
			assert.match(body.message, /database is not answering/);
		});
		changed.length = 0;
		assert.equal((await deliver(driver, arrival)).events.length, 1);
		await waitUntil(() => changed.includes(id));
	}
	await assign();
	await site.database.hurryJobs();
	await site.mailbox.next(driver.user.email);
	assert.equal(await server.stop(), 0);
	return `${count} outages; 503 during each, and no restart, sign-out or lost step`;
}

/** The mail server and the photo disk fail, then recover: a retry for the one and a 503 for the other. */
export async function mailAndDiskOutages(site, count) {
	const { dispatcher, driver, completeLoad } = await newCarrier((await site.start()).url);
	const { PHOTO_DIR } = site.settings;
	const { email } = newLogin();
	const customer = await dispatcher.post("/customers", { name: "Northline Logistics", email });

	for (let outage = 1; outage <= count; outage++) {
		const load = await completeLoad({ customerId: customer.id });
		const photo = await photoForm(load.stops[0]);
		// A file in the folder's place fails every write, as a full disk does.
		await rename(PHOTO_DIR, `${PHOTO_DIR}.away`).then(() => writeFile(PHOTO_DIR, ""));
		const refused = await driver.send("POST", "/documents", photo);
		await rm(PHOTO_DIR).then(() => rename(`${PHOTO_DIR}.away`, PHOTO_DIR));
		assert.deepEqual([refused.status, (await driver.get(`/loads/${load.id}`)).documents], [503, []]);
		await driver.post("/documents", photo);

		site.mailbox.down = true;
		const claim = await dispatcher.post("/claims", { loadId: load.id });
		await dispatcher.post(`/claims/${claim.id}/send`);
		await waitUntil(
			async () =>
				(await site.database.sql("SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL")).length,
		);
		site.mailbox.down = false;
		await site.database.hurryJobs();
		await site.mailbox.next(email, outage);
	}
	assert.equal(site.mailbox.to(email).length, count);
	return `${count} of each; every photo stored and every claim mailed once`;
}
