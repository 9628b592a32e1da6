import { LOAD_HEADINGS, PLACE_HEADINGS, SIDE_WORDS } from "./headingWords.js";

const LONGEST_HEADING = 80;
const HINT = /\((required|optional|column [a-z]+|24 ?h(ou)?r?|[mdyh/:. -]{5,})\)/gi;
const RUN_TOGETHER =
	/^(pickup|delivery|dropoff|origin(?!al)|destination|dest(?!ination)|shipper|shipto|shipfrom|consignee|receiver)(?=[a-z])/;
// The 2 of "address 2" is a line, not a stop.
const STOP_NUMBER = /^(?:number )?([1-9]\d?)\b(?: (?:nd|rd|th)\b)?|(?<!address|addr|street|line) ([1-9]\d?)$/;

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

/** "delivery 2 city", "2nd delivery city" and "delivery city 2" are all the city of the slot "delivery2". */
function splitSlot(heading) {
	const words = heading
		.replace(RUN_TOGETHER, "$1 ")
		.replace(/^second /, "2 ")
		.replace(/^third /, "3 ")
		.replace(/^(1 st|first|final|last) /, "");
	const [, stopNumber, ofStop] = /^stop (?:number )?([1-9]\d?)\b(.*)/.exec(words) ?? [];
	if (stopNumber) return { slot: `stop${stopNumber}`, rest: ofStop };

	const sides = Object.keys(SIDE_WORDS).filter(side => words.match(SIDE_WORDS[side]));
	if (sides.length !== 1) return { slot: "", rest: heading };
	const rest = words.replace(SIDE_WORDS[sides[0]], "").trim();
	const [, leading, trailing] = STOP_NUMBER.exec(rest) ?? [];
	const number = Number(leading ?? trailing ?? 1);
	return { slot: sides[0] + (number > 1 ? number : ""), rest: rest.replace(STOP_NUMBER, "") };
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
