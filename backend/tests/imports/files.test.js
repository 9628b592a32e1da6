import assert from "node:assert/strict";
import { test } from "node:test";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import { importForm, workbookOf } from "../support/spreadsheets.js";
import { testServer } from "../support/testServer.js";
import { countsOf, loadRow, newImporter } from "./importer.js";

const server = await testServer();

test("facilities are named from their address, kept apart, and moved only by new coordinates", async () => {
	const { importFacilities, dispatcher, list } = await newImporter(server.url);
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
	const { importLoads, importFacilities, dispatcher } = await newImporter(server.url);
	const template = async kind => String(await dispatcher.get(`/imports/${kind}/template`));
	const results = [
		await importFacilities(await template("facilities")),
		await importLoads((await template("loads")).replaceAll("Name or e-mail address", "Driver 1")),
	];
	for (const { created, columns } of results)
		assert.deepEqual([created, columns.filter(column => !column.field)], [1, []]);
});

test("a file past a limit gets 413, and one that can't be read 400", async () => {
	const { dispatcher } = await newImporter(server.url);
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

test("a file with too many stops gets 413", async () => {
	const { dispatcher } = await newImporter(server.url);
	const file = `Load,Stop 1,Stop 2,Stop 3,Stop 4\n${"1,Elm,Oak,Ash,Fir\n".repeat(IMPORT_MAX.stops / 4 + 1)}`;
	const { status, body } = await dispatcher.send("POST", "/imports/loads", importForm(file));
	assert.equal(status, 413);
	assert.match(body.message, /over 50,000 stops/);
});

test("a foreign address is not placed at a US town or ZIP that it resembles", async () => {
	const { importFacilities } = await newImporter(server.url);
	const file = "City,State,ZIP,Country\nWindsor,Ontario,,CA\nMonterrey,NL,64012,\nCaguas,PR,00725,US";
	assert.deepEqual(countsOf(await importFacilities(file)), [1, 0, 0, [2, 3]]);
});
