import { townKey } from "./addressKey.js";

// How far an address may lie from the centre of its ZIP or town: about 55 km.
const REACH_DEGREES = 0.5;
// How near an address under another town's name is still offered, as New York's is for Manhattan.
const NEIGHBOUR_DEGREES = 0.06;
const MOST_ROWS = 40;
const MOST_TOWNS = 5;

const WHOLE_KEY = "key = wanted.key";
// No letter or digit of a US address sorts after a tilde.
const START_OF_KEY = "key >= wanted.key AND key < wanted.key || '~'";
const ANYWHERE = { lat: 0, lon: 0, reach: 180 };

const findRows = (scope, keyCondition, wanted) =>
	scope.select(
		`SELECT wanted.index, found.* FROM json_to_recordset($1)
			AS wanted (index integer, key text, lat float8, lon float8, reach float8),
		LATERAL (
			SELECT key, street, town, state, zip, lat, lon FROM street_addresses
			WHERE ${keyCondition}
				AND lat BETWEEN wanted.lat - reach AND wanted.lat + reach
				AND lon BETWEEN wanted.lon - reach AND wanted.lon + reach
			ORDER BY key LIMIT ${MOST_ROWS}
		) found`,
		[JSON.stringify(wanted)],
	);

const around = ({ streetKeys }, { lat, lon, reach = REACH_DEGREES }, index) =>
	streetKeys.map(key => ({ index, key, lat, lon, reach }));

/** Whether a row lies in the address's ZIP or town. Undefined when they have neither in common. */
function liesIn({ zip, towns }, row) {
	if (zip && row.zip) return zip.zip === row.zip;
	const named = [zip, ...towns].filter(Boolean);
	return named.length && row.town ? named.some(({ town }) => townKey(town) === townKey(row.town)) : undefined;
}

/** For each result of `readAddress`, the one loaded row that is surely it, if there is one. */
export async function matchStreets(scope, addresses) {
	const wanted = addresses.flatMap((address, index) =>
		address.centre ? around(address, address.centre, index) : [],
	);
	const matches = addresses.map(() => []);
	for (const row of await findRows(scope, WHOLE_KEY, wanted)) {
		if (liesIn(addresses[row.index], row)) matches[row.index].push(row);
	}
	return matches.map(rows => (rows.length === 1 ? rows[0] : undefined));
}

/** The loaded rows that a typed, or half-typed, address could mean, with whole matches first. */
export async function suggestStreets(scope, address) {
	const { centre, towns } = address;
	const named = centre ? [centre] : [...towns.slice(0, MOST_TOWNS), ANYWHERE];
	const wanted = named.flatMap(place => around(address, place));
	const rows = await findRows(scope, START_OF_KEY, wanted);
	const isNear = ({ lat, lon }) => Math.hypot(lat - centre.lat, lon - centre.lon) < NEIGHBOUR_DEGREES;
	const possible = rows.filter(row => !centre || liesIn(address, row) !== false || isNear(row));
	const rank = row => 2 * address.streetKeys.includes(row.key) + Boolean(liesIn(address, row));
	return possible.sort((one, other) => rank(other) - rank(one));
}
