import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { apiClient } from "../../support/apiClient.js";
import { newClaimant } from "../../support/claims.js";
import { addPhoto } from "../../support/photos.js";
import { productionSite } from "../../support/productionSite.js";

async function followManual(heading, { settings }, cwd) {
	const manual = await readFile(new URL("../../../../docs/operator.md", import.meta.url), "utf8");
	const [, commands] = /```sh\n(.*?)```/s.exec(manual.split(`## ${heading}\n`)[1]);
	await promisify(execFile)("sh", ["-ec", commands], { cwd, env: { ...process.env, ...settings } });
}

/** The operator's own commands bring records, photos and sent packets back on an empty server. */
export async function backupAndRestore(site, count) {
	const { dispatcher, driver, customer, completeLoad, loadInput, act } = await newClaimant(
		(await site.start()).url,
	);
	const paths = [];
	while (paths.length < count * 3) {
		const load = await completeLoad({ customerId: customer.id });
		const photo = await addPhoto(driver, load.stops[0]);
		const claim = await act(await dispatcher.post("/claims", { loadId: load.id }), "mark-sent");
		paths.push(`/loads/${load.id}`, `/documents/${photo.id}/photo`, `/claims/${claim.id}/pdf`);
	}

	const [folder, newSite] = await Promise.all([
		mkdtemp(join(tmpdir(), "docktally-backup-")),
		productionSite(),
	]);
	try {
		await followManual("Back up", site, folder);
		await followManual("Restore", newSite, folder);
		const restored = apiClient((await newSite.start()).url, dispatcher.token);
		for (const path of paths) assert.deepEqual(await restored.get(path), await dispatcher.get(path));
		assert.equal((await restored.post("/loads", loadInput())).status, "assigned");
	} finally {
		await Promise.all([rm(folder, { recursive: true }), newSite.close()]);
	}
	return `${count} loads, photos and packets came back the same`;
}
