import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeEach, test } from "node:test";
import { promisify } from "node:util";
import { MAGNOLIA, minutesAgo, newCarrier, newLogin } from "../support/carrier.js";
import { furnishedCarrier } from "../support/furnishedCarrier.js";
import { addPhoto, paperSheet, photoForm } from "../support/photos.js";
import { importForm } from "../support/spreadsheets.js";
import { testServer } from "../support/testServer.js";

const QUOTA_BYTES = 2 * 1024 * 1024;
const { url, databaseUrl, sql, nobody, photoStore } = await testServer({ STORAGE_MB_PER_COMPANY: "2" });

beforeEach(() => sql("DELETE FROM storage_usage"));

const addUsage = ({ user }, bytes) =>
	sql("INSERT INTO storage_usage (company_id, bytes) VALUES ($1, $2)", [user.companyId, bytes]);

const runApproveCommand = (...args) =>
	promisify(execFile)(process.execPath, [join(import.meta.dirname, "../../cli/approveCompany.js"), ...args], {
		env: { ...process.env, DATABASE_URL: databaseUrl },
		cwd: tmpdir(),
	});

test("over its quota, a company gets 413 for each request that adds data", async () => {
	const { dispatcher, driver, loadInput, ids } = await furnishedCarrier(url);
	await addUsage(dispatcher, QUOTA_BYTES);
	for (const [method, path, body, client = dispatcher] of [
		["POST", "/loads", loadInput()],
		["POST", "/facilities", MAGNOLIA],
		["PUT", `/facilities/${ids.facilityId}`, { ...MAGNOLIA, radiusM: 500 }],
		["POST", "/imports/facilities", importForm([{ ...MAGNOLIA, name: "Annex", address: "1 Elm St" }])],
		["POST", "/customers", { name: "Lakeside", email: "ap@example.com" }],
		["POST", "/invites", { role: "driver" }],
		["POST", "/keys", { name: "TMS" }],
		["POST", `/stops/${ids.stopId}/calls`, { recipient: "Dana" }],
		["POST", "/claims", { loadId: ids.cancelledLoadId }],
		["POST", `/claims/${ids.claimId}/mark-sent`],
		["POST", "/documents", await photoForm({ id: ids.stopId }), driver],
	]) {
		const response = await client.send(method, path, body);
		assert.equal(response.status, 413, path);
		assert.match(response.body.message, /operator to approve/);
	}
});

test("a packet or photo that the quota refuses leaves no stored file", async () => {
	const { dispatcher, driver, ids } = await furnishedCarrier(url);
	await addUsage(dispatcher, QUOTA_BYTES);
	const fileCount = photoStore.files.size;
	await dispatcher.send("POST", `/claims/${ids.claimId}/mark-sent`);
	await driver.send("POST", "/documents", await photoForm({ id: ids.stopId }));
	assert.equal(photoStore.files.size, fileCount);
});

test("over its quota, a company's driver still signs in", async () => {
	const { driver } = await newCarrier(url);
	await addUsage(driver, QUOTA_BYTES);
	const credentials = { email: driver.user.email, password: driver.password };
	assert.equal((await nobody.send("POST", "/auth/signin", credentials)).status, 200);
});

test("over its quota, a company's driver still records events", async () => {
	const { driver, assign, visit } = await newCarrier(url);
	const { stops } = await assign();
	await addUsage(driver, QUOTA_BYTES);
	assert.equal((await visit(stops[0], minutesAgo(127), minutesAgo(0))).detentionCentsTotal, 1500);
});

test("a photo counts toward the quota until it is withdrawn", async () => {
	const { driver, assign } = await newCarrier(url);
	const [stop] = (await assign()).stops;
	const photo = Buffer.concat([await paperSheet().jpeg().toBuffer()], QUOTA_BYTES / 2);
	const form = await photoForm(stop, { photo });
	const { id } = await addPhoto(driver, stop, "BOL", { photo });
	assert.equal((await driver.send("POST", "/documents", form)).status, 413);
	await driver.delete(`/documents/${id}`);
	assert.equal((await driver.send("POST", "/documents", form)).status, 201);
});

test("unapproved companies share four times one company's quota", async () => {
	const { dispatcher } = await newCarrier(url);
	const createCompany = () =>
		nobody.send("POST", "/auth/signup", { ...newLogin(), name: "Founder", companyName: "New Haul" });
	await addUsage(dispatcher, 3 * QUOTA_BYTES);
	assert.equal((await createCompany()).status, 201);
	await addUsage(dispatcher, QUOTA_BYTES);
	assert.equal((await createCompany()).status, 413);
});

test("the approve command lifts a company's quota", async () => {
	const { dispatcher, loadInput } = await newCarrier(url);
	await addUsage(dispatcher, QUOTA_BYTES);
	await runApproveCommand(dispatcher.user.email.toUpperCase());
	assert.equal((await dispatcher.send("POST", "/loads", loadInput())).status, 201);
});

test("the approve command with --revoke restores a company's quota", async () => {
	const { dispatcher, loadInput } = await newCarrier(url);
	await addUsage(dispatcher, QUOTA_BYTES);
	await sql("UPDATE companies SET approved = true WHERE id = $1", [dispatcher.user.companyId]);
	await runApproveCommand("--revoke", dispatcher.user.email);
	assert.equal((await dispatcher.send("POST", "/loads", loadInput())).status, 413);
});
