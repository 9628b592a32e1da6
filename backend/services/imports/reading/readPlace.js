import { MAX, RADIUS_M } from "@docktally/rules/limits";
import { stateCode } from "../../geocode/addressKey.js";
import { cellFault } from "../RowFault.js";
import { parseAmount, parseCoordinate, parsePoint } from "./writtenNumbers.js";

const UNITED_STATES = /^(u\.?s\.?(a\.?)?|united states( of america)?)?$/i;

const REGION_NAMES = new Intl.DisplayNames("en", { type: "region" });

// At the end of an address, the country code CA or DE would read as a state.
const getCountryName = text => (/^[a-z]{2}$/i.test(text) ? REGION_NAMES.of(text.toUpperCase()) : text);

/** A spreadsheet takes a ZIP for a number, and drops its leading zeros. */
function restoreZip(text) {
	const [, first, plusFour] = /^(\d{3,5})[- ]?(\d{4})$/.exec(text) ?? [];
	const digits = first ?? String(parseAmount(text.replace(/^(\d\d?)\.(\d{3})$/, "$1$2")));
	if (!/^\d{3,5}$/.test(digits)) return text;
	return digits.padStart(5, "0") + (plusFour ? `-${plusFour}` : "");
}

function readAddress(row) {
	const [written, city, region, zip, country] = ["address", "city", "state", "zip", "country"].map(field =>
		row.filled(field),
	);
	const atHome = UNITED_STATES.test(country);
	const code = atHome && row.value("state", text => stateCode(text) ?? null);
	const state = code || region;
	const postal = code || (atHome && !region) ? restoreZip(zip) : zip;
	const line = written.replace(/(?<=, ?(?:CT|MA|ME|NH|NJ|RI|VT),? )\d{4}$/i, "0$&");
	const street = [row.filled("houseNumber"), line, row.filled("unit")].filter(Boolean).join(" ");

	// A full address may come with its parts in columns of their own too.
	const afterStreet = ` ${line
		.replace(/^[^,]*/, "")
		.replaceAll(",", " ")
		.toLowerCase()} `;
	const missing = part => part && !afterStreet.includes(` ${part.toLowerCase()} `);
	const area = [missing(region) && state, postal].filter(missing).join(" ");
	return [street, missing(city) && city, area, !atHome && missing(country) && getCountryName(country)]
		.filter(Boolean)
		.join(", ")
		.replace(/(?<=, [A-Z]{2}), (?=\d{5})/, " ");
}

const isInStates = address => stateCode(/\b([A-Z]{2}),? \d{5}\b/.exec(address)?.[1] ?? "");

function readPoint(row, address) {
	const degrees = (field, most, example) =>
		row.value(
			field,
			text => (Math.abs(parseCoordinate(text)) <= most ? parseCoordinate(text) : undefined),
			`is not a number of degrees from -${most} to ${most}, such as ${example}.`,
		);
	const apart = row.filled("lat") || row.filled("lon");
	if (!apart && !row.filled("coordinates")) return {};
	const { lat, lon } = apart
		? { lat: degrees("lat", 90, "34.9921"), lon: degrees("lon", 180, "-89.7843") }
		: row.value("coordinates", parsePoint, "is not a latitude and a longitude, such as 34.9921, -89.7843.");

	if (lat === undefined || lon === undefined) {
		throw cellFault(
			row.cell(lat === undefined ? "lat" : "lon"),
			"is empty. Give both coordinates, or neither.",
		);
	}
	// Systems write 0, 0 for a place that they never found.
	if (!lat && !lon) return {};
	if (Math.abs(lat) > 90 || Math.abs(lon) > 180 || lat < -60) {
		throw cellFault(
			row.cell("lat", "coordinates"),
			"is nowhere that a truck goes. Are latitude and longitude swapped?",
		);
	}
	if (lon > 60 && lon < 130 && isInStates(address)) {
		throw cellFault(row.cell("lon", "coordinates"), "is in Asia. A longitude in the US has a minus sign.");
	}
	return { lat, lon };
}

function parseRadius(text) {
	const meters = Math.round(parseAmount(text.replace(/ ?m$/i, "")));
	return meters >= RADIUS_M.min && meters <= RADIUS_M.max ? meters : undefined;
}

export const placeCell = row => row.cell("address", "city", "zip", "savedName", "name", "lat", "coordinates");

/** Whichever a row has of a facility's `{name, address, lat, lon, radiusM}`, with the `cell` to blame for it. */
export function readPlace(row) {
	const address = readAddress(row);
	const cell = placeCell(row);
	if (address.length > MAX.addressLength)
		throw cellFault(cell, `makes an address of over ${MAX.addressLength} characters.`);
	const nameField = ["savedName", "name"].find(field => row.filled(field));
	return {
		name: nameField ? row.limitedText(nameField, MAX.nameLength) : "",
		address,
		...readPoint(row, address),
		radiusM: row.value(
			"radius",
			parseRadius,
			`is not a radius from ${RADIUS_M.min} to ${RADIUS_M.max} meters.`,
		),
		cell: { ...cell, text: address || cell.text },
	};
}

export const isBlankPlace = ({ name, address, lat }) => !name && !address && lat === undefined;
