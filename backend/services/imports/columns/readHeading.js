import { LOAD_HEADINGS, PLACE_HEADINGS, SIDE_WORDS } from "./headingWords.js";

const LONGEST_HEADING = 80;
const HINT = /\((required|optional|column [a-z]+|24 ?h(ou)?r?|[mdyh/:. -]{5,})\)/gi;

const wordsOf = heading =>
	heading
		.slice(0, LONGEST_HEADING)
		.replace(HINT, "")
		.replace(/([a-z])([A-Z])/g, "$1 $2")
		.toLowerCase()
		.replaceAll("#", " number ")
		.match(/\p{L}+|\d+/gu)
		?.join(" ") ?? "";

const squash = words => words.replaceAll(" ", "");

const matching = (patterns, key) => (key ? patterns.filter(({ pattern }) => pattern.test(key)) : []);

/** "delivery 2 city" is the city of the slot "delivery2". */
function splitSlot(heading) {
	const words = heading.replace(
		/^(pickup|delivery|origin(?!al)|destination|shipper|consignee)(?=[a-z])/,
		"$1 ",
	);
	const [, stopNumber, ofStop] = /^stop (?:number )?([1-9]\d?)\b(.*)/.exec(words) ?? [];
	if (stopNumber) return { slot: `stop${stopNumber}`, rest: ofStop };

	const sides = Object.keys(SIDE_WORDS).filter(side => words.match(SIDE_WORDS[side]));
	if (sides.length !== 1) return { slot: "", rest: words };
	const [, number = "1", rest] = /^ *(?:([1-9]\d?)\b)?(.*)/.exec(words.replace(SIDE_WORDS[sides[0]], ""));
	return { slot: sides[0] + (number === "1" ? "" : number), rest };
}

/**
 * What a heading could mean: a `loadField`, or `placeFields` of the stop in `slot`, each as `{field, rank}`.
 * A `bare` one, such as "Origin", names a stop and leaves the rest to its values.
 */
export function readHeading(heading) {
	const words = wordsOf(heading);
	const { slot, rest } = splitSlot(words);
	return {
		key: squash(words),
		slot,
		bare: Boolean(slot) && !rest.trim(),
		loadField: matching(LOAD_HEADINGS, squash(words))[0],
		placeFields: matching(PLACE_HEADINGS, squash(rest)),
	};
}

export function isKnownHeading(heading) {
	const { bare, loadField, placeFields } = readHeading(heading);
	return bare || Boolean(loadField) || placeFields.length > 0;
}
