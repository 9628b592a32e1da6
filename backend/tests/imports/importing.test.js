import assert from "node:assert/strict";
import { test } from "node:test";
import { MAGNOLIA, minutesAgo, POLICY, REDBUD } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { importForm } from "../support/spreadsheets.js";
import { testServer } from "../support/testServer.js";
import { countsOf, loadRow, newImporter } from "./importer.js";

const server = await testServer();

test("a dry run saves nothing, a real one saves it all, and a repeat changes nothing", async () => {
	const { importLoads, list } = await newImporter(server.url);
	const file = [loadRow({ Customer: "Northline Logistics" })];
	const preview = await importLoads(file, { dryRun: true });
	assert.deepEqual(
		[preview.created, preview.newFacilities, preview.newCustomers, preview.pinsToPlace],
		[1, 1, 1, 1],
	);
	assert.deepEqual(
		[await list("/loads"), await list("/customers"), (await list("/facilities")).length],
		[[], [], 2],
	);

	assert.deepEqual(await importLoads(file), preview);
	const [load] = await list("/loads");
	const [{ facility, appointmentAt, appointmentEndAt }, delivery] = load.stops;
	assert.deepEqual(
		[load.reference, load.customer.name, load.policy.ratePerHourCents],
		["0071", "Northline Logistics", 7500],
	);
	assert.deepEqual(
		[facility.address, facility.approximate],
		["45 Industry Ave, Springfield, MA 01104", true],
	);
	assert.deepEqual(
		[appointmentAt, appointmentEndAt],
		["2027-03-22T12:00:00.000Z", "2027-03-22T14:00:00.000Z"],
	);
	assert.deepEqual([delivery.facility.address, delivery.appointmentAt], [REDBUD.address, null]);

	const respelt = loadRow({
		Customer: "NORTHLINE LOGISTICS",
		"Pickup address": "45 Industry Avenue, Springfield, Massachusetts",
	});
	assert.deepEqual(countsOf(await importLoads([respelt])), [0, 0, 1, []]);
	assert.deepEqual(await list("/loads"), [load]);
});

test("a changed row edits the newest uncancelled load, until its first arrival", async () => {
	const { importLoads, assign, dispatcher, step } = await newImporter(server.url);
	const [older, newest, cancelled] = [
		await assign({ reference: "0071" }),
		await assign({ reference: "0071" }),
		await assign({ reference: "0071" }),
	];
	await dispatcher.post(`/loads/${cancelled.id}/cancel`);

	assert.deepEqual(countsOf(await importLoads([loadRow()])), [0, 1, 0, []]);
	const edited = await dispatcher.get(`/loads/${newest.id}`);
	assert.deepEqual(
		[edited.revision, edited.stops[0].facility.name, edited.stops[1].id],
		[2, "Elm Mill", newest.stops[1].id],
	);
	assert.equal((await dispatcher.get(`/loads/${older.id}`)).revision, 1);
	assert.match(
		(await importLoads([loadRow({ "Load #": "71" })])).rejected[0].message,
		/Is 71 load 0071, without its zeros/,
	);

	await step(edited.stops[0], "arrive", minutesAgo(5), { source: "manual" });
	assert.deepEqual(countsOf(await importLoads([loadRow()])), [0, 0, 1, []]);
	const { rejected } = await importLoads([loadRow({ "Detention rate": "80" })]);
	assert.match(rejected[0].message, /“0071” is active, so it can no longer be edited/);
});

async function importAndCancel() {
	const importer = await newImporter(server.url);
	await importer.importLoads([loadRow()]);
	const [load] = await importer.list("/loads");
	await importer.dispatcher.post(`/loads/${load.id}/cancel`);
	return importer;
}

test("importing a cancelled load's file again does not recreate it", async () => {
	const { importLoads } = await importAndCancel();
	assert.deepEqual(countsOf(await importLoads([loadRow()])), [0, 0, 1, []]);
});

test("a changed row with a cancelled load's reference is a new load, with a warning", async () => {
	const { importLoads } = await importAndCancel();
	const result = await importLoads([loadRow({ "Pickup appt": "3/25/2027 08:00" })]);
	assert.deepEqual(countsOf(result), [1, 0, 0, []]);
	assert.match(result.preview[0].warning, /was cancelled/);
});

test("a reference matches in any letter case", async () => {
	const { importLoads, assign } = await newImporter(server.url);
	await assign({ reference: "Trip-7a" });
	assert.deepEqual(countsOf(await importLoads([loadRow({ "Load #": "TRIP-7A" })])), [0, 1, 0, []]);
});

test("terms come from the file, else the customer, else the policy, and then stay", async () => {
	const { importLoads, dispatcher, list } = await newImporter(server.url);
	await dispatcher.post("/customers", {
		name: "Northline",
		email: "ap@example.com",
		policy: { ...POLICY, ratePerHourCents: 5000 },
	});
	const file = [
		loadRow({ "Load #": "A", "Detention rate": "" }),
		loadRow({ "Load #": "B", "Detention rate": "", Customer: "Northline" }),
		loadRow({ "Load #": "C", Customer: "Northline" }),
	];
	const bare = await importLoads(file, { dryRun: true });
	assert.deepEqual([bare.needsTerms, ...countsOf(bare)], [true, 2, 0, 0, [2]]);

	await importLoads(file, { policy: POLICY });
	const rates = (await list("/loads")).map(load => `${load.reference} ${load.policy.ratePerHourCents}`);
	assert.deepEqual(rates.sort(), ["A 6000", "B 5000", "C 7500"]);
	assert.deepEqual(countsOf(await importLoads(file)), [0, 0, 3, []]);
});

test("a doubtful match is asked about, and its answer holds for the next file", async () => {
	const { importLoads, dispatcher, driver, facilities, list } = await newImporter(server.url);
	const customer = await dispatcher.post("/customers", {
		name: "Northline Logistics",
		email: "ap@example.com",
	});
	const file = [
		loadRow({ "Load #": "A", Shipper: "Magnolia Cold", "Pickup address": MAGNOLIA.address }),
		loadRow({ "Load #": "B", Driver: "D. Driver" }),
		loadRow({ "Load #": "C", Customer: "Northline, LLC" }),
	];
	const { questions, ...asked } = await importLoads(file);
	assert.deepEqual(countsOf(asked), [0, 0, 0, [2, 3, 4]]);
	const answers = Object.fromEntries(questions.map(({ key, options }) => [key, options[0].value]));
	assert.deepEqual(Object.values(answers), [facilities[0].id, driver.user.id, customer.id]);
	assert.equal((await list("/facilities")).length, 2, "A refused load leaves no facility behind.");

	const stranger = await newImporter(server.url);
	assert.deepEqual(countsOf(await stranger.importLoads([file[1]], { answers })), [0, 0, 0, [2]]);
	assert.deepEqual(countsOf(await importLoads(file, { answers })), [3, 0, 0, []]);
	assert.deepEqual(countsOf(await importLoads(file)), [0, 0, 3, []]);
});

test("a load is refused whole, and its rows come back as text that imports once corrected", async () => {
	const { importLoads, refusedLoads } = await newImporter(server.url);
	const file = `Friday\n\nLoad,Driver,Facility,Appointment\nA,Driver 1,${MAGNOLIA.name},\n\nA,Driver 1,${REDBUD.name},=soon`;
	assert.deepEqual(countsOf(await importLoads(file, { policy: POLICY })), [0, 0, 0, [4, 6]]);
	const refused = String(await refusedLoads(file));
	assert.match(refused, /6,"?Appointment: “=soon” is not a date.*,"'=soon"/);
	assert.deepEqual(
		countsOf(await importLoads(refused.replace("'=soon", "3/22/2027 8:00"), { policy: POLICY })),
		[1, 0, 0, []],
	);
});

test("a mapping is remembered for the same headings", async () => {
	const { importLoads, dispatcher } = await newImporter(server.url);
	const file = Ticket => [{ Driver: "Driver 1", Ticket, Facility: REDBUD.name }];
	assert.equal((await dispatcher.send("POST", "/imports/loads", importForm(file("A")))).status, 400);
	assert.equal(
		(await importLoads(file("A"), { mapping: { Ticket: "reference" }, policy: POLICY })).created,
		1,
	);
	assert.equal((await importLoads(file("B"))).created, 1);
});

test("one long file sent three times at once goes in once, with progress", async t => {
	const { importLoads, dispatcher, list } = await newImporter(server.url);
	const progress = [];
	(await listen(t, dispatcher)).socket.on("import:progress", ({ done, total }) =>
		progress.push(`${done}/${total}`),
	);
	const file = Array.from({ length: 600 }, (_, index) =>
		loadRow({ "Load #": `L${index}`, Customer: "Northline" }),
	);
	const results = await Promise.all([1, 2, 3].map(() => importLoads(file)));
	assert.deepEqual(results.map(result => result.created).sort(), [0, 0, 600]);
	assert.deepEqual([(await list("/facilities")).length, (await list("/customers")).length], [3, 1]);
	await waitUntil(() => String(progress) === "250/600,500/600,600/600");
});
