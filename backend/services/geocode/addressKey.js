import { SHORT_FORMS, STATE_CODES } from "./abbreviations.js";

const COUNTRY = / (usa?|united states( of america)?)$/;
const ZIP = /(?:^| )(?:(\d{5})(?: ?\d{4})?|(\d{3,4})(?: \d{4})?)$/;
const NUMBERED = /\b(hwy|rte|rd|cr|fm|sr|us|i|loop|box|ste|unit|apt|bldg|rm|dock|door|gate)$/;
const LONGEST_STATE_NAME = 3;

/** The words of any text, without capitals, accents or punctuation. */
export const plainWords = text =>
	text
		.normalize("NFKD")
		.toLowerCase()
		.replace(/\b([a-z])\.(?=[a-z]\b)/g, "$1")
		.replace(/[\p{M}'’]/gu, "")
		.match(/[\p{L}\p{N}]+/gu) ?? [];

/** "128 West 26th Street #4" gives 128, w, 26, st, ste, 4. */
export const shortWords = text =>
	plainWords(text.replace(/(\b(suite|ste)\b\.? ?)?#/gi, " ste ")).map(
		word => SHORT_FORMS.get(word) ?? word.replace(/^(\d+)(st|nd|rd|th)$/, "$1"),
	);

/** One spelling for O'Fallon and O Fallon, or St. Louis and Saint Louis. */
export const townKey = name => shortWords(name).join("");

/** "OK" for "Oklahoma" or "ok", and undefined for what is no state. */
export const stateCode = text => STATE_CODES.get(shortWords(text).join(" "));

function splitState(words) {
	for (let length = LONGEST_STATE_NAME; length > 0; length--) {
		const state = STATE_CODES.get(words.slice(-length).join(" "));
		if (state) return { words, beforeState: words.slice(0, -length), state };
	}
	return { words, beforeState: words };
}

/**
 * An address as its `zip` and the short `words` before that. If those end in what could be a state,
 * as "Oak Ct" does too, `state` is its code and `beforeState` the rest.
 */
export function splitAddress(text) {
	const line = shortWords(text).join(" ").replace(COUNTRY, "");
	const wordsOf = part => splitState(part.split(" ").filter(Boolean));
	const ending = ZIP.exec(line);
	if (!ending) return wordsOf(line);

	const [, whole, short] = ending;
	const rest = line.slice(0, ending.index);
	const parts = wordsOf(rest);
	// A spreadsheet drops a ZIP's leading zeros, but a short number may also be a highway's or a suite's.
	const isZip = whole || parts.state || (short.length === 4 && !NUMBERED.test(rest));
	return isZip ? { ...parts, zip: whole ?? short.padStart(5, "0") } : wordsOf(line);
}

const KNOWN_WORDS = [...SHORT_FORMS.keys(), ...STATE_CODES.keys()];

/** The text less a last word that is on its way to a known one: "128 W 26th Stre", "Memphis T". */
export const withoutHalfWord = text =>
	text.replace(/[ ,]+([a-z]+)$/i, (ending, word) =>
		KNOWN_WORDS.some(known => known.startsWith(word.toLowerCase()) && known.length > word.length)
			? ""
			: ending,
	);

/** The same text for every usual way of writing one address. */
export function addressKey(text) {
	const { beforeState, state, zip } = splitAddress(text);
	return [...beforeState, state?.toLowerCase(), zip].filter(Boolean).join(" ");
}
