import { shortWords, splitAddress } from "./addressKey.js";

const LONGEST_TOWN_NAME = 6;
const UNIT = / (ste|unit|apt|bldg|rm|floor|dock|door|gate) (\w?\d\w*|[a-z])\b.*/;
const NUMBER_AND_STREET = /^\w?\d\S* \S/;

/** The towns whose name these words end with, and the words before that name. */
function townAtEnd(towns, words, state) {
	for (let length = Math.min(words.length, LONGEST_TOWN_NAME); length > 0; length--) {
		const named = towns.get(words.slice(-length).join("")) ?? [];
		const places = named.filter(place => !state || place.state === state);
		if (places.length) return { places, before: words.slice(0, -length) };
	}
	return undefined;
}

/**
 * What an address names, with or without its commas: a known `zip`, the `towns` that it could be in,
 * its `centre` if the ZIP or the state settles that, and the `streetKeys` that its number and street could have.
 */
export function readAddress({ zips, towns }, text) {
	const { words, beforeState, state, zip: code } = splitAddress(text);
	const inState = state && townAtEnd(towns, beforeState, state);
	// A ZIP in another state than the town is more likely the slip.
	const zip = inState && zips.get(code)?.state !== state ? undefined : zips.get(code);
	const town = inState ?? townAtEnd(towns, words, zip?.state);

	const streets = [
		town?.before,
		zip?.state === state && beforeState,
		words,
		...text.split(/[,\n]/).map(shortWords),
	];
	const keys = streets.filter(Boolean).map(street => street.join(" ").replace(UNIT, ""));
	return {
		zip,
		towns: town?.places ?? [],
		centre: zip ?? inState?.places[0],
		streetKeys: [...new Set(keys)].filter(key => NUMBER_AND_STREET.test(key)),
	};
}
