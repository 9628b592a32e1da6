import { formatCoordinates, isLink, parseCoordinates } from "@docktally/rules/coordinates";
import { MAX } from "@docktally/rules/limits";
import { pageOfFacilities } from "../facilities/facilityService.js";
import { townKey, withoutHalfWord } from "./addressKey.js";
import { openGazetteer } from "./gazetteer.js";
import { readAddress } from "./readAddress.js";
import { suggestStreets } from "./streetAddresses.js";

const MOST_OF_A_KIND = 5;
const SHORTEST_TOWN_START = 3;

const labelOf = ({ street, town, state, zip }) =>
	[street, town, [state, zip].filter(Boolean).join(" ")].filter(Boolean).join(", ");

function asResults(source, places, approximate) {
	const distinct = new Map(places.map(place => [labelOf(place) + place.lat, place]));
	return [...distinct.values()]
		.slice(0, MOST_OF_A_KIND)
		.map(place => ({ label: labelOf(place), lat: place.lat, lon: place.lon, approximate, source }));
}

function townsStartingWith({ towns }, text) {
	const start = townKey(text);
	const found = [];
	if (start.length < SHORTEST_TOWN_START) return found;
	for (const key of towns.keys()) {
		if (key.startsWith(start) && found.push(towns.get(key)[0]) === MOST_OF_A_KIND) break;
	}
	return found;
}

async function ownFacilities(scope, q) {
	const { items } = await pageOfFacilities(scope, { q, limit: MOST_OF_A_KIND });
	return items.map(({ name, address, lat, lon, approximate }) => ({
		label: `${name}, ${address}`,
		lat,
		lon,
		approximate,
		source: "facility",
		address,
	}));
}

async function findPlaces(scope, text) {
	const gazetteer = await openGazetteer();
	const address = readAddress(gazetteer, text);
	const [facilities, streets] = await Promise.all([
		ownFacilities(scope, text),
		suggestStreets(scope, address),
	]);
	const towns = address.zip ? [address.zip] : [...address.towns, ...townsStartingWith(gazetteer, text)];
	return [...facilities, ...asResults("address", streets, false), ...asResults("town", towns, true)];
}

/** Pasted coordinates as they are. Otherwise the company's facilities, then street addresses, then towns. */
export async function searchPlaces(scope, text) {
	const point = parseCoordinates(text);
	if (point) {
		return [{ label: formatCoordinates(point), ...point, approximate: false, source: "coordinates" }];
	}
	if (!text || isLink(text) || text.length > MAX.addressLength) return [];

	const places = await findPlaces(scope, text);
	const shorter = withoutHalfWord(text);
	return places.length || !shorter || shorter === text ? places : findPlaces(scope, shorter);
}
