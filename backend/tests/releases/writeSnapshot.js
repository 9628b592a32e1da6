// Writes the database and photos that this version stores, with its API responses, for later versions to open.
import { execFileSync } from "node:child_process";
import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { minutesAgo, POLICY } from "../support/carrier.js";
import { furnishedCarrier } from "../support/furnishedCarrier.js";
import { addPhoto } from "../support/photos.js";
import { productionSite } from "../support/productionSite.js";
import { getComparableBody, getSnapshotPaths } from "./snapshotFiles.js";

async function createPartlyPaidClaim({ dispatcher, driver, customer, completeLoad, act }) {
	const policy = {
		...POLICY,
		maxCentsPerLoad: 25_000,
		tiers: [{ afterMinutes: 30, ratePerHourCents: 9000 }],
	};
	const load = await completeLoad({ customerId: customer.id, policy });
	const [pickup] = load.stops;
	await addPhoto(driver, pickup);
	const claim = await dispatcher.post("/claims", { loadId: load.id });
	await act(claim, "times", { stopId: pickup.id, departedAt: minutesAgo(420), reason: "Signed BOL" });
	await act(claim, "mark-sent");
	return act(claim, "payments", { cents: 5000 });
}

async function createRecords(serverUrl) {
	const carrier = await furnishedCarrier(serverUrl);
	const { dispatcher, driver, ids } = carrier;
	const sentClaim = await createPartlyPaidClaim(carrier);
	const paths = [
		"/company",
		"/users",
		"/keys",
		"/facilities",
		"/customers",
		"/loads",
		`/loads/${ids.loadId}`,
		`/loads/${sentClaim.loadId}`,
		`/documents/${ids.documentId}/photo`,
		`/claims/${ids.claimId}`,
		`/claims/${sentClaim.id}`,
		`/claims/${sentClaim.id}/pdf`,
	];
	const responses = {};
	for (const path of paths) responses[path] = await getComparableBody(dispatcher, path);
	return { dispatcherId: dispatcher.user.id, driverId: driver.user.id, openStopId: ids.stopId, responses };
}

const { version } = JSON.parse(await readFile(new URL("../../../package.json", import.meta.url)));
const { dumpFile, photoDirectory, manifestFile } = getSnapshotPaths(version);
const site = await productionSite();
try {
	const server = await site.start();
	const manifest = await createRecords(server.url);
	await server.stop();
	await rm(photoDirectory, { recursive: true, force: true });
	await cp(site.settings.PHOTO_DIR, photoDirectory, { recursive: true });
	await writeFile(manifestFile, `${JSON.stringify(manifest)}\n`);
	execFileSync("pg_dump", ["--format=custom", `--file=${dumpFile}`, site.database.url]);
} finally {
	await site.close();
}
