import assert from "node:assert/strict";
import { test } from "node:test";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import { MAGNOLIA, minutesAgo, newCarrier, POLICY, REDBUD } from "../support/carrier.js";
import { eventually } from "../support/eventually.js";
import { listen } from "../support/listen.js";
import { importForm, workbookOf } from "../support/spreadsheets.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

async function newImporter() {
	const carrier = await newCarrier(server.url);
	const send = path => (file, fields) =>
		carrier.dispatcher.post(`/imports/${path}`, importForm(file, fields));
	const list = async path => (await carrier.dispatcher.get(path)).items;
	return {
		...carrier,
		list,
		importLoads: send("loads"),
		importFacilities: send("facilities"),
		refusedLoads: send("loads/refused"),
	};
}

const loadRow = cells => ({
	"Load #": "0071",
	Driver: "Driver 1",
	Customer: "",
	Shipper: "Elm Mill",
	"Pickup address": "45 Industry Ave, Springfield, MA 1104",
	"Pickup appt": "3/22/2027 08:00-10:00",
	Consignee: REDBUD.name,
	"Detention rate": "$75.00",
	...cells,
});

const countsOf = ({ created, updated, unchanged, rejected }) => [
	created,
	updated,
	unchanged,
	rejected.map(({ row }) => row),
];

test("a dry run saves nothing, a real one saves it all, and a repeat changes nothing", async () => {
	const { importLoads, list } = await newImporter();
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
	const { importLoads, assign, dispatcher, step } = await newImporter();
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

test("terms come from the file, else the customer, else the policy, and then stay", async () => {
	const { importLoads, dispatcher, list } = await newImporter();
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
	const { importLoads, dispatcher, driver, facilities, list } = await newImporter();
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

	const stranger = await newImporter();
	assert.deepEqual(countsOf(await stranger.importLoads([file[1]], { answers })), [0, 0, 0, [2]]);
	assert.deepEqual(countsOf(await importLoads(file, { answers })), [3, 0, 0, []]);
	assert.deepEqual(countsOf(await importLoads(file)), [0, 0, 3, []]);
});

test("a load is refused whole, and its rows come back as text that imports once corrected", async () => {
	const { importLoads, refusedLoads } = await newImporter();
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
	const { importLoads, dispatcher } = await newImporter();
	const file = Ticket => [{ Driver: "Driver 1", Ticket, Facility: REDBUD.name }];
	assert.equal((await dispatcher.send("POST", "/imports/loads", importForm(file("A")))).status, 400);
	assert.equal(
		(await importLoads(file("A"), { mapping: { Ticket: "reference" }, policy: POLICY })).created,
		1,
	);
	assert.equal((await importLoads(file("B"))).created, 1);
});

test("one long file sent three times at once goes in once, with progress", async t => {
	const { importLoads, dispatcher, list } = await newImporter();
	const progress = [];
	(await listen(t, dispatcher)).socket.on("import:progress", ({ done, total }) =>
		progress.push(`${done}/${total}`),
	);
	const file = Array.from({ length: 300 }, (_, index) =>
		loadRow({ "Load #": `L${index}`, Customer: "Northline" }),
	);
	const results = await Promise.all([1, 2, 3].map(() => importLoads(file)));
	assert.deepEqual(results.map(result => result.created).sort(), [0, 0, 300]);
	assert.deepEqual([(await list("/facilities")).length, (await list("/customers")).length], [3, 1]);
	await eventually(() => String(progress) === "250/300,300/300");
});

test("facilities are named from their address, kept apart, and moved only by new coordinates", async () => {
	const { importFacilities, dispatcher, list } = await newImporter();
	const site = (Street, Lat, Lon) => ({ Street, City: "Rogers", State: "AR", Lat, Lon });
	const file = [site("1 Elm St", 36.34, -94.07), site("9 Oak St", 36.34, -94.07), site("5 Ash St", "", "")];
	assert.deepEqual(
		countsOf(await importFacilities([...file, file[0], { ...file[2], City: "Nowhere At All" }])),
		[3, 0, 1, [6]],
	);
	const [elm, ash] = await list("/facilities?q=Rogers");
	assert.deepEqual([elm.name, elm.approximate, ash.approximate], ["1 Elm St, Rogers", false, true]);

	await dispatcher.put(`/facilities/${elm.id}`, { ...elm, lat: 36.341 });
	assert.deepEqual(countsOf(await importFacilities(file.with(2, site("5 Ash St", 36.3, -94.1)))), [
		0,
		1,
		2,
		[],
	]);
	const pins = (await list("/facilities?q=Rogers")).map(({ lat, approximate }) => approximate || lat);
	assert.deepEqual(pins, [36.341, 36.3, 36.34]);
});

test("the templates import once their driver is filled in", async () => {
	const { importLoads, importFacilities, dispatcher } = await newImporter();
	const template = async kind => String(await dispatcher.get(`/imports/${kind}/template`));
	const results = [
		await importFacilities(await template("facilities")),
		await importLoads((await template("loads")).replaceAll("Name or e-mail address", "Driver 1")),
	];
	for (const { created, columns } of results)
		assert.deepEqual([created, columns.filter(column => !column.field)], [1, []]);
});

test("a file past a limit gets 413, and one that can't be read 400", async () => {
	const { dispatcher } = await newImporter();
	const statusOf = async (file, fields) =>
		(await dispatcher.send("POST", "/imports/loads", importForm(file, fields))).status;
	const workbook = await workbookOf([["Load", "Facility"]]);
	const swollen = Buffer.from(workbook);
	// The size that the archive's first part claims once unpacked.
	swollen.writeUInt32LE(1e9, swollen.indexOf("PK\x01\x02") + 24);

	for (const file of [
		"x".repeat(IMPORT_MAX.bytes + 1),
		`Load,Facility\n${"1,A\n".repeat(IMPORT_MAX.rows + 1)}`,
		swollen,
	]) {
		assert.equal(await statusOf(file), 413);
	}
	for (const file of ["", workbook, workbook.subarray(0, 200), Buffer.from("d0cf11e0a1b11ae1", "hex")])
		assert.equal(await statusOf(file), 400);
	for (const fields of [
		{ mapping: { Absent: "rate" } },
		{ mapping: { Driver: "constructor" } },
		{ policy: "cheap" },
		{ dryRun: "maybe" },
	]) {
		assert.equal(await statusOf([loadRow()], fields), 400);
	}
});
