import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { everyCompany } from "../../models/scope.js";
import { runtime } from "../../config/runtime.js";
import { locateAddresses } from "../../services/geocode/locateAddresses.js";
import { newCarrier } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const COMMAND = join(import.meta.dirname, "../../cli/loadAddresses.js");

// The first row is from OpenAddresses. The rest are made up.
const ADDRESSES = `\uFEFFLON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
-73.992703,40.7452372,128,West 26 Street,,,,,10001,1018318,000004
-72.55,42.14,45,INDUSTRY AVENUE,A,SPRINGFIELD,,,1104,,
-72.55,42.14,45,INDUSTRY AVENUE,B,SPRINGFIELD,,,1104,,
-95.85,36.19,11500,E Apache St,,Tulsa,,OK,74116,,
-90.05,35.14,100,Main St,,Memphis,,TN,,,
-90.05,35.14,,No Number Rd,,,,,,,
0,0,1,Null Island Rd,,,,,,,
`;

async function loadAddresses(csv) {
	const folder = await mkdtemp(join(tmpdir(), "docktally-addresses-"));
	await writeFile(join(folder, "list.csv"), csv);
	const env = { ...process.env, INIT_CWD: folder, DATABASE_URL: runtime.settings.DATABASE_URL };
	return promisify(execFile)(process.execPath, [COMMAND, "list.csv"], { env }).finally(() =>
		rm(folder, { recursive: true }),
	);
}

const server = await testServer();
const [{ dispatcher }] = await Promise.all([newCarrier(server.url), loadAddresses(ADDRESSES)]);

const search = q => dispatcher.get(`/geocode?${new URLSearchParams({ q })}`);
const firstLabel = async q => (await search(q))[0]?.label;

test("loading a list again changes nothing, and another kind of file is refused", async () => {
	const stored = () => server.sql("SELECT * FROM street_addresses ORDER BY key");
	const before = await stored();
	assert.match((await loadAddresses(ADDRESSES)).stdout, /loaded 5 rows, skipped 2 incomplete rows/);
	assert.deepEqual([before.length, await stored()], [4, before]);
	await assert.rejects(loadAddresses("Name,Lat\nDepot,35\n"), /lacks LON, NUMBER, STREET/);
});

test("a loaded address is found first and exact, however it is written", async () => {
	const place = { label: "128 West 26 Street, New York, NY 10001", lat: 40.7452372, lon: -73.992703 };
	for (const q of [
		"128 W 26th St 10001",
		"128 west 26 street, new york, new york 10001-1234, USA",
		"128 W 26th St NY 10001",
		"128 W 26th St New York",
		"Acme, 128 W. 26th St. #4, Manhattan, NY",
		"128 W 26th Stre",
	]) {
		assert.deepEqual((await search(q))[0], { ...place, approximate: false, source: "address" }, q);
	}
	assert.equal(await firstLabel("45 industry ave 01104"), "45 Industry Avenue, Springfield, MA 01104");
});

test("the company's own facilities come first, then addresses, then an approximate town", async () => {
	assert.deepEqual(
		(await search("11500 East Apache Street, Tulsa, Oklahoma")).map(place => [
			place.source,
			place.approximate,
		]),
		[
			["facility", false],
			["address", false],
			["town", true],
		],
	);
});

test("towns and ZIP codes are found by their usual spellings", async () => {
	for (const [q, label] of Object.entries({
		"Saint Louis, Missouri": "St. Louis, MO",
		"ofallon mo": "O'Fallon, MO",
		"Washington, D.C.": "Washington, DC",
		1104: "Springfield, MA 01104",
		portl: "Portland, OR",
		"west memphis ar": "West Memphis, AR",
		"1 Franklin Mills Blvd, Philadelphia (NE), PA": "Philadelphia, PA",
		"1417 Hwy 62 N, Little Rock, AR": "Little Rock, AR",
		"128 W 26th St, Dayton, OH 10001": "Dayton, OH",
	})) {
		assert.equal(await firstLabel(q), label, q);
	}
});

test("coordinates are taken as they are, and what names no place finds nothing", async () => {
	assert.deepEqual(await search("https://www.google.com/maps/@34.9921,-89.78433,17z"), [
		{ label: "34.99210, -89.78433", lat: 34.9921, lon: -89.78433, approximate: false, source: "coordinates" },
	]);
	for (const q of ["", "%", "99999", "123 Nowhere Lane", "https://maps.app.goo.gl/tulsa"]) {
		assert.deepEqual(await search(q), [], q);
	}
});

test("an imported address is exact only where street and ZIP or town agree", async () => {
	const cases = Object.entries({
		"128 W 26th St, New York, NY 10001": false,
		"45 Industry Ave Suite 2 Springfield MA 1104": false,
		"100 Main Street, Memphis, TN 38103": false,
		"128 W 26th St, New York, NY 10010": true,
		"100 Main St W, Memphis, TN": true,
		"100 Main St, West Memphis, AR": true,
		"100 Main St": undefined,
	});
	const places = await locateAddresses(
		everyCompany,
		cases.map(([address]) => address),
	);
	assert.deepEqual(
		places.map((place, index) => [cases[index][0], place?.approximate]),
		cases,
	);
	assert.deepEqual(places[0], { lat: 40.7452372, lon: -73.992703, approximate: false });
});
