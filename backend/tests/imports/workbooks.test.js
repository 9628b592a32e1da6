import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import writeExcelFile from "write-excel-file/node";
import { readWorkbook } from "../../services/imports/reading/readWorkbook.js";

async function readGrid(rows) {
	const [{ grid }] = await readWorkbook(await writeExcelFile(rows, { buffer: true }));
	return grid;
}

test("a date's format tells midnight from no time", async () => {
	const cells = ["m/d/yyyy", "m/d/yyyy h:mm"].map(format => ({
		type: Date,
		value: new Date("2027-03-12"),
		format,
	}));
	assert.deepEqual(await readGrid([cells]), [["2027-03-12", "2027-03-12 00:00:00"]]);
});

test("a number keeps the leading zeros of its format", async () => {
	assert.deepEqual(await readGrid([[{ type: Number, value: 4417, format: "000000" }]]), [["004417"]]);
});

test("a cell merged down applies to each of its rows", async () => {
	const rows = [
		[{ value: "Northline", rowSpan: 2 }, { value: "A" }],
		[null, { value: "B" }],
		[null, { value: "C" }],
	];
	assert.deepEqual(await readGrid(rows), [
		["Northline", "A"],
		["Northline", "B"],
		["", "C"],
	]);
});

test("a chart sheet with a worksheet's file name does not change how the worksheet is read", async () => {
	// Both sheets are named sheet1.xml. In the worksheet, A1:A2 is merged and B1 is a formula error.
	const [{ grid }] = await readWorkbook(await readFile(new URL("chartSheet.xlsx", import.meta.url)));
	assert.deepEqual(grid, [
		["1", "#ERROR!", "3"],
		["1", "", "4"],
	]);
});
