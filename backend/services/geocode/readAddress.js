import { shortWords, splitAddress, townKey } from "./addressKey.js";

const LONGEST_TOWN_NAME = 6;
const REMARK = /\([^()]*\)/g;
const UNIT = / (ste|unit|apt|bldg|rm|floor|dock|door|gate) (\w?\d\w*|[a-z])\b.*/;
const NUMBER_AND_STREET = /^\w?\d\S* \S/;
const STREET_END = /^(st|ave|rd|blvd|dr|ln|ct|cir|pl|way|pkwy|hwy|[ns]?[ew]?)$/;

/** The towns whose name these words end with, and the words before that name. No name spans a comma. */
function townAtEnd(towns, words, commas, state) {
	const first = Math.max(
		words.length - LONGEST_TOWN_NAME,
		...commas.filter(comma => comma < words.length),
		0,
	);
	for (let start = first; start < words.length; start++) {
		const named = towns.get(words.slice(start).join("")) ?? [];
		const places = named.filter(place => !state || place.state === state);
		// There is a town called Lane, but "12 Oak Lane" is not in it.
		const standsApart = state || commas.includes(start) || STREET_END.test(words[start - 1]);
		if (places.length && standsApart) return { places, before: words.slice(0, start) };
	}
	return undefined;
}

/** Whether the comma-separated `parts` name both a town and a region, and neither is the town of `zip`. */
function hasOtherTownAndRegion(parts, zip) {
	const names = parts.map(words => words.join("").replace(zip.zip, "")).filter(name => /^\D+$/.test(name));
	return names.length > 1 && !names.includes(townKey(zip.town)) && !/^usa?$/.test(names.at(-1));
}

/**
 * What an address names, with or without its commas: a known `zip`, the `towns` that it could be in,
 * its `centre` if the ZIP or the state settles that, and the `streetKeys` that its number and street could have.
 */
export function readAddress({ zips, towns }, written) {
	const text = written.replace(REMARK, " ");
	const { words, beforeState, state, zip: code } = splitAddress(text);
	const parts = text.split(/[,\n]/).map(shortWords);
	const commas = parts.map((_, index) => parts.slice(0, index).flat().length);

	const inState = state && townAtEnd(towns, beforeState, commas, state);
	// A ZIP in another state than the town is likelier a typo. In "Monterrey, NL 64012" it is not a ZIP at all.
	const knownZip = zips.get(code);
	const isContradicted =
		knownZip && knownZip.state !== state && (inState || hasOtherTownAndRegion(parts, knownZip));
	const zip = isContradicted ? undefined : knownZip;
	const town = inState ?? townAtEnd(towns, words, commas, zip?.state);

	const streets = [town?.before, zip?.state === state && beforeState, words, ...parts];
	const keys = streets.filter(Boolean).map(street => street.join(" ").replace(UNIT, ""));
	return {
		zip,
		towns: town?.places ?? [],
		centre: zip ?? inState?.places[0],
		streetKeys: [...new Set(keys)].filter(key => NUMBER_AND_STREET.test(key)),
	};
}
