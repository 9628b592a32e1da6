import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { priceLoad } from "@docktally/rules/detention";
import { newCarrier } from "../../support/carrier.js";
import { waitUntil } from "../../support/waitUntil.js";
import { photoForm } from "../../support/photos.js";
import { deliver, queuedSteps, times } from "./fleet.js";

const TRUCKS = 6;

/** Kills the server under a stream of steps and uploads. Whatever it acknowledged must be there, once. */
export async function killNine(site, kills) {
	let server = await site.start();
	const { dispatcher, driver, loadInput } = await newCarrier(server.url);
	const worked = [];
	let acknowledged = 0;
	let driving = true;

	async function workLoads() {
		while (driving) {
			const { id, stops } = await deliver(dispatcher, { path: "/loads", body: loadInput() });
			const record = { id, events: [], documents: [] };
			for (const stop of stops) {
				for (const step of queuedSteps(stop)) {
					await deliver(driver, step);
					record.events.push(step.body.id);
					acknowledged++;
				}
				const body = await photoForm(stop, { id: randomUUID() });
				record.documents.push((await deliver(driver, { path: "/documents", body })).id);
			}
			worked.push(record);
		}
	}

	async function killRepeatedly() {
		for (let kill = 0; kill < kills; kill++) {
			const next = acknowledged + 25 + (kill % 11);
			await waitUntil(() => acknowledged >= next);
			await server.stop("SIGKILL");
			server = await site.start({ PORT: new URL(server.url).port });
		}
	}

	await Promise.all([times(TRUCKS, workLoads), killRepeatedly().finally(() => (driving = false))]);

	for (const { id, events, documents } of worked) {
		const load = await dispatcher.get(`/loads/${id}`);
		assert.deepEqual(
			load.events.map(event => event.id),
			events,
		);
		assert.deepEqual(load.documents.map(document => document.id).sort(), documents.sort());
		assert.deepEqual([load.detentionCentsTotal, priceLoad(load).cents], [3000, 3000]);
		for (const document of documents) {
			assert.equal(
				(await dispatcher.get(`/documents/${document}/photo`)).subarray(-2).toString("hex"),
				"ffd9",
			);
		}
	}
	return `${kills} kills; ${acknowledged} steps and ${worked.length * 2} photos acknowledged, and each there once`;
}
