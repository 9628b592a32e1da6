import { isOnEarth } from "@docktally/rules/coordinates";
import { MAX } from "@docktally/rules/limits";
import { parseNumber } from "@docktally/rules/typedValues";
import { shortWords, stateCode, townKey } from "./addressKey.js";
import { openGazetteer } from "./gazetteer.js";

const NEEDED_COLUMNS = ["LON", "LAT", "NUMBER", "STREET"];
const BATCH_SIZE = 2000;

// Many counties publish in capitals.
const readable = text =>
	text === text.toUpperCase()
		? text.toLowerCase().replace(/\b[ns][ew]\b|(?<![\p{L}\d])\p{L}/gu, start => start.toUpperCase())
		: text;

function toAddress(row, { zips }) {
	const cell = column => (row[column] ?? "").replaceAll("\0", "").trim();
	const [lat, lon] = [cell("LAT"), cell("LON")].map(parseNumber);
	const street = `${cell("NUMBER")} ${readable(cell("STREET"))}`;
	const isWhole = NEEDED_COLUMNS.every(cell) && (street + cell("CITY")).length <= MAX.addressLength;
	if (!isWhole || !isOnEarth({ lat, lon }) || (lat === 0 && lon === 0)) return undefined;

	const zip = /^\d{3,5}/.exec(cell("POSTCODE"))?.[0].padStart(5, "0");
	const town = readable(cell("CITY")) || zips.get(zip)?.town;
	const state = stateCode(cell("REGION")) ?? zips.get(zip)?.state;
	const area = zip ?? `${townKey(town ?? "")} ${lat.toFixed(1)} ${lon.toFixed(1)}`;
	return { key: shortWords(street).join(" "), area, street, town, state, zip, lat, lon };
}

const save = (scope, addresses) =>
	scope.select(
		`INSERT INTO street_addresses AS stored SELECT * FROM json_populate_recordset(NULL::street_addresses, $1)
		ON CONFLICT (key, area) DO UPDATE
		SET (street, town, state, lat, lon) = (excluded.street, excluded.town, excluded.state, excluded.lat, excluded.lon)
		WHERE stored IS DISTINCT FROM excluded`,
		[JSON.stringify([...addresses.values()])],
	);

function checkColumns(row) {
	const missing = NEEDED_COLUMNS.filter(column => !(column in row));
	if (missing.length) throw new Error(`This is not an OpenAddresses CSV: it lacks ${missing.join(", ")}.`);
}

/** Stores a stream of OpenAddresses rows, one to a building, over any that are there. Returns `{read, skipped}`. */
export async function storeAddresses(scope, rows) {
	const counts = { read: 0, skipped: 0 };
	const batch = new Map();
	for await (const row of rows) {
		if (counts.read++ === 0) checkColumns(row);
		const address = toAddress(row, await openGazetteer());
		if (address) batch.set(`${address.key}, ${address.area}`, address);
		else counts.skipped++;
		if (batch.size < BATCH_SIZE) continue;
		await save(scope, batch);
		batch.clear();
	}
	await save(scope, batch);
	return counts;
}
