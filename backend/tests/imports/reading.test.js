import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { Refusal } from "../../errors.js";
import { readImport } from "../../services/imports/reading/readImport.js";
import { workbookOf } from "../support/spreadsheets.js";

const SEEDED = { seed: 20270314, numRuns: 120 };

const read = async (bytes, kind = "loads") => (await readImport({ kind, bytes: Buffer.from(bytes) })).records;
const meaningOf = records =>
	JSON.stringify(records, (key, value) => (["rows", "cell", "cells"].includes(key) ? undefined : value));

const TABLE = [
	[
		"Load #",
		"Driver",
		"Stop name",
		"Address",
		"ZIP",
		"Latitude",
		"Longitude",
		"Date",
		"Time",
		"Detention rate",
	],
	[
		"0044",
		"Maria Ortiz",
		"Peña’s Produce",
		"45 Mill Rd, Springfield, MA",
		"01104",
		"42.1288",
		"-72.5778",
		"3/12/2027",
		"8:00",
		"$1,250.00",
	],
	["0044", "Maria Ortiz", 'The "Big" Dock', "2 Oak St, Dayton, OH", "45404", "", "", "3/14/2027", "", ""],
];

test("a file reads the same however it was saved", async () => {
	const clean = meaningOf(await read(Papa.unparse(TABLE)));
	assert.match(clean, /"ratePerHourCents":125000,"reference":"0044".*Peña’s Produce.*MA 01104/);
	const saving = fc.record({
		delimiter: fc.constantFrom(",", ";", "\t", "|"),
		newline: fc.constantFrom("\n", "\r\n", "\r"),
		quotes: fc.boolean(),
		encoding: fc.constantFrom(["utf8", false], ["utf8", true], ["utf16le", true], ["windows-1252", false]),
		above: fc.subarray([["Loads for Friday, March 12"], [], ["Customer:", "All"]]),
		below: fc.subarray([[], ["", ""], ["Total", "", "2"], TABLE[0]]),
		pad: fc.constantFrom("", " ", "\u00A0"),
	});
	const sameMeaning = async ({ encoding: [encoding, addBOM], above, below, pad, ...style }) => {
		const rows = [...above, ...TABLE.map(row => row.map(cell => pad + cell + pad)), ...below];
		assert.equal(meaningOf(await read(iconv.encode(Papa.unparse(rows, style), encoding, { addBOM }))), clean);
	};
	await fc.assert(fc.asyncProperty(saving, sameMeaning), SEEDED);
});

test("a workbook's dates, times and numbers read as their text does", async () => {
	const typed = [
		TABLE[0],
		[
			...TABLE[1].slice(0, 4),
			1104,
			42.1288,
			-72.5778,
			new Date("2027-03-12"),
			new Date("1899-12-30T08:00Z"),
			1250,
		],
		[...TABLE[2].slice(0, 4), 45404, "", "", new Date("2027-03-14")],
	];
	assert.equal(
		meaningOf(await read(await workbookOf([["Read me first"]], typed))),
		meaningOf(await read(Papa.unparse(TABLE))),
	);
});

const ACCENTED_NAMES = ["Peña Produce", "José Foods", "García Farms", "González Bros", "León Mill", "Müller"];
const encodeFacility = (name, encoding) => iconv.encode(`Name,ZIP\n${name},74116`, encoding);

test("accented names are read from Windows-1252", async () => {
	for (const name of [...ACCENTED_NAMES, "O’Neil’s – Dock 4", "CAFÉ PEÑA", "São João"]) {
		const [{ place }] = await read(encodeFacility(name, "windows-1252"), "facilities");
		assert.equal(place.name, name);
	}
});

test("accented names in a Mac or MS-DOS file are refused, not garbled", async () => {
	for (const encoding of ["macintosh", "cp437", "cp850"]) {
		for (const name of ACCENTED_NAMES)
			await assert.rejects(
				read(encodeFacility(name, encoding), "facilities"),
				/Row 2, Name: .*CSV UTF-8/,
				name,
			);
	}
});

test("an unescaped quote inside a quoted cell is kept", async () => {
	const [{ place }] = await read('Name,Address,ZIP\n"Elm","1 Flying "J" Rd","74116"', "facilities");
	assert.equal(place.address, '1 Flying "J" Rd, 74116');
});

test("stops follow their numbers, a merged reference and no repeated row", async () => {
	const [load] = await read("Load,Driver,Stop #,Facility\nA,Maria,2,Oak\n,,1,Elm\n,,3,Ash\nA,Maria,3,Ash");
	assert.deepEqual(
		load.stops.map(({ type, place }) => `${type} ${place.name}`),
		["pickup Elm", "delivery Oak", "delivery Ash"],
	);
});

test("a row with only a further stop continues the load above it", async () => {
	const [load] = await read("Load,Driver,Shipper,Consignee\nA,Maria,Elm,Oak\n,,,Ash\n,,Fir,");
	assert.deepEqual(
		load.stops.map(({ type, place }) => `${type} ${place.name}`),
		["pickup Elm", "pickup Fir", "delivery Oak", "delivery Ash"],
	);
});

test("any bytes or cells give records or a refusal", async () => {
	const cell = fc.oneof(
		fc.string({ unit: "binary" }),
		fc.stringMatching(/^[\d:/ .apmt-]{0,18}$/),
		fc.constantFrom(...TABLE.flat()),
	);
	const table = fc.array(fc.array(cell, { maxLength: 10 })).map(rows => Papa.unparse([TABLE[0], ...rows]));
	const survives = bytes =>
		read(bytes).then(Array.isArray, error => error instanceof Refusal || Promise.reject(error));
	await fc.assert(
		fc.asyncProperty(fc.oneof(table, fc.uint8Array({ maxLength: 300, size: "max" })), survives),
		{ ...SEEDED, numRuns: 300 },
	);
});
