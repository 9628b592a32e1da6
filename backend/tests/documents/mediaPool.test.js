import assert from "node:assert/strict";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { test } from "node:test";
import { newCarrier } from "../support/carrier.js";
import { photoForm } from "../support/photos.js";
import { testServer } from "../support/testServer.js";

const { url } = await testServer({ LOG_LEVEL: "silent" });

function killChildOnSpawn({ process: child }) {
	child.once("spawn", () => child.kill("SIGKILL"));
}

test(
	"an upload whose media worker is killed at startup fails and can be retried",
	{ timeout: 30_000 },
	async () => {
		const { driver, assign } = await newCarrier(url);
		const form = await photoForm((await assign()).stops[0]);

		subscribe("child_process", killChildOnSpawn);
		const firstResponse = await driver.send("POST", "/documents", form);
		unsubscribe("child_process", killChildOnSpawn);
		const retryResponse = await driver.send("POST", "/documents", form);

		assert.deepEqual([firstResponse.status, retryResponse.status], [500, 201]);
	},
);
