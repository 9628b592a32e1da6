import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addressKey } from "../../services/geocode/addressKey.js";

const SEEDED = { seed: 26, numRuns: 500 };

const SPELLINGS = [
	["128"],
	["W", "W.", "West"],
	["26", "26th", "26TH"],
	["St", "St.", "Street"],
	["#4", "Suite 4", "Ste. 4", "Suite #4"],
	["St. Johnsbury", "Saint Johnsbury"],
	["VT", "Vermont", "V.T."],
	["05819", "5819", "05819-1234", "5819-1234", "058191234"],
	["", "USA", "United States", "U.S.A."],
];

test("every usual way of writing an address has one key", () => {
	const separator = fc.constantFrom(" ", ", ", ",", "  ", "\n", "\u00a0");
	const written = fc.tuple(...SPELLINGS.flatMap(choices => [fc.constantFrom(...choices), separator]));
	const recase = fc.constantFrom("toString", "toUpperCase", "toLowerCase");
	const hasTheKey = (parts, method) =>
		assert.equal(addressKey(parts.join("")[method]()), "128 w 26 st ste 4 st johnsbury vt 05819");
	fc.assert(fc.property(written, recase, hasTheKey), SEEDED);
});

test("what tells two addresses apart stays in the key", () => {
	assert.equal(addressKey("1 Peña Rd, Wheeling, West Virginia"), "1 pena rd wheeling wv");
	assert.equal(addressKey("100 Main St NE"), "100 main st ne");
	assert.equal(addressKey("12 County Road 1104"), "12 county rd 1104");
	assert.equal(addressKey("12 Oak St #1104"), "12 oak st ste 1104");
});

test("any text gives a key of plain words, with nothing that a LIKE would act on", () => {
	const isPlain = text => /^[\p{L}\p{N} ]*$/u.test(addressKey(text));
	fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), isPlain), SEEDED);
});
