import assert from "node:assert/strict";
import { setTimeout } from "node:timers/promises";
import { newCarrier } from "../../support/carrier.js";
import { openSocket } from "../../support/listen.js";
import { deliver, enlistDrivers, queuedSteps, times } from "./fleet.js";

// 5,000 phones in a minute.
const GAP_MS = 12;

/** Phones come back one after another, each with a stop's steps queued, and do what the app does. */
export async function reconnectStorm(site, count) {
	const carrier = await newCarrier((await site.start()).url);
	const phones = await enlistDrivers(site, carrier, count);
	const loads = [];
	for (const phone of phones) loads.push(await carrier.assign({ driverId: phone.user.id }));

	const startedAt = Date.now();
	await times(count, async index => {
		await setTimeout(index * GAP_MS);
		await openSocket(phones[index]);
		for (const step of queuedSteps(loads[index].stops[0])) await deliver(phones[index], step);
		const { items } = await phones[index].get("/me/loads");
		assert.deepEqual([items[0].events.length, items[0].detentionCentsTotal], [4, 1500]);
	});
	return `${count} phones and ${count * 4} steps; the last was in step after ${Math.round((Date.now() - startedAt) / 1000)} s`;
}
