import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { hash, randomUUID } from "node:crypto";
import { cp, readdir, readFile } from "node:fs/promises";
import { after, before, describe, test } from "node:test";
import { expect } from "@playwright/test";
import { apiClient } from "../support/apiClient.js";
import { productionSite } from "../support/productionSite.js";
import { getComparableBody, getSnapshotPaths, SNAPSHOTS_DIRECTORY } from "./snapshotFiles.js";

/** Gives the stored session of `userId` a new token, because a snapshot holds no usable credential. */
async function renewSession(database, userId) {
	const token = randomUUID();
	await database.sql(
		"UPDATE sessions SET token_hash = $1, expires_at = now() + interval '1 day' WHERE user_id = $2",
		[hash("sha256", token), userId],
	);
	return token;
}

for (const version of await readdir(SNAPSHOTS_DIRECTORY)) {
	const { dumpFile, photoDirectory, manifestFile } = getSnapshotPaths(version);
	const manifest = JSON.parse(await readFile(manifestFile));

	describe(`a database written by version ${version}`, () => {
		let site;
		let dispatcher;
		let driver;

		before(async () => {
			site = await productionSite();
			execFileSync("pg_restore", ["--no-owner", `--dbname=${site.database.url}`, dumpFile]);
			await cp(photoDirectory, site.settings.PHOTO_DIR, { recursive: true });
			const dispatcherToken = await renewSession(site.database, manifest.dispatcherId);
			const driverToken = await renewSession(site.database, manifest.driverId);
			const { url } = await site.start();
			dispatcher = apiClient(url, dispatcherToken);
			driver = apiClient(url, driverToken);
		});

		after(() => site.close());

		test("returns every stored field, photo and packet unchanged", async () => {
			for (const [path, expected] of Object.entries(manifest.responses)) {
				// A subset match, because a later version may add fields.
				expect(await getComparableBody(dispatcher, path), `GET ${path}`).toMatchObject(expected);
			}
		});

		test("accepts the departure from a stop that was open", async () => {
			const event = { kind: "depart", at: new Date(), source: "gps" };

			const load = await driver.post(`/stops/${manifest.openStopId}/events`, event);

			assert.equal(load.stops[0].status, "departed");
		});
	});
}
