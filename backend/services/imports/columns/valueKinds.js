import { shortWords, stateCode } from "../../geocode/addressKey.js";
import { parseCoordinate, parsePoint } from "../reading/writtenNumbers.js";
import { parseMoment } from "../reading/writtenTimes.js";

const LONGEST_VALUE = 300;
const STREET =
	/^\d+[a-z]? ([nsew] \w|[ns][ew] \w|.*\b(st|ave|rd|blvd|dr|hwy|ln|way|pkwy|ct|pl|cir|rte|pike|loop)\b)/;

const TOWN_AND_STATE = [/^[^\d,]+, ?([a-z. ]+?)( \d{5})?$/i, /^[^\d,]+ (?!DC|CO)([A-Z]{2})( \d{5})?$/];

const STOP_TYPE_WORDS = {
	pickup: /^(p|p\/?u|pk|pick[ -]?up|pick|(live )?load(ing)?|origin|shipper|collection)\.?$/i,
	delivery:
		/^(d|del|dl|dlv|do|so|deliver|delivery|drop([ -]?off)?|(live )?unload(ing)?|dest(ination)?|consignee|receiver)\.?$/i,
};

export const parseStopType = text =>
	Object.keys(STOP_TYPE_WORDS).find(type => STOP_TYPE_WORDS[type].test(text));

const preciseWithin = (low, high) => text =>
	/[.,]\d{4}/.test(text) && parseCoordinate(text) > low && parseCoordinate(text) < high;

// In the order that they are tried. Coordinates are known by their values only in North America.
const KINDS = {
	email: text => /^[^\s@]+@[^\s@]+\.\w+$/.test(text),
	zip: text => /^\d{4,5}(-\d{4})?$/.test(text),
	lat: preciseWithin(14, 72),
	lon: preciseWithin(-170, -52),
	coordinates: text => /\.\d/.test(text) && parsePoint(text),
	number: text => /^-?[\d,.]+$/.test(text),
	date: text => /\d/.test(text) && parseMoment(text)?.date,
	time: text => /\d/.test(text) && parseMoment(text)?.time,
	type: parseStopType,
	state: stateCode,
	address: text => STREET.test(shortWords(text).join(" ")) || /\d.*, ?[A-Z]{2}\b(,? \d{4,5}|$)/.test(text),
	town: text => TOWN_AND_STATE.some(pattern => stateCode(pattern.exec(text)?.[1] ?? "")),
	code: text => /^[\w#/-]*\d[\w/-]*$/.test(text),
};

const kindOf = text =>
	(text.length <= LONGEST_VALUE && Object.keys(KINDS).find(kind => KINDS[kind](text))) || "text";

/** What most of these values are: a key of KINDS, "text" or, with no values, "blank". */
export function commonKind(values) {
	if (!values.length) return "blank";
	const kinds = values.map(kindOf);
	return (
		[...new Set(kinds)].find(kind => kinds.filter(other => other === kind).length > kinds.length / 2) ??
		"text"
	);
}

const NEVER_HEADINGS = ["email", "lat", "lon", "coordinates", "time"];

/** Whether a cell shows its row to be data rather than headings. */
export const looksLikeData = text =>
	NEVER_HEADINGS.includes(kindOf(text)) ||
	(["address", "town"].includes(kindOf(text)) && /^(?!(19|20)\d\d [^,]*$)\d{2,}|,/.test(text));
