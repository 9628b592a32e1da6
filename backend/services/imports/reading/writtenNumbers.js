import { parseNumber } from "@docktally/rules/typedValues";

// Each reader gives undefined for text that it can't read.

/** "1,250.5", "62,50" or "1.5E+00". A comma before three digits marks thousands. */
export function parseAmount(text) {
	if (/^\d(\.\d+)?e[+-]?\d{1,2}$/i.test(text)) return Number(text);
	return parseNumber(text.replace(/ (?=\d{3}\b)/g, "").replace(/^(\d+),(\d\d?)$/, "$1.$2"));
}

/** "$1,250.00" or "75 USD/hr", as whole cents. "1.250" could be either of two amounts. */
export function parseRate(text) {
	const digits = text.replace(/us\$|\$|usd|(\/|per|an) ?(hour|hr|h)\.?$/gi, "").trim();
	const dollars = /^\d{1,3}\.(?!000)\d{3}$|^\d\.000$/.test(digits) ? undefined : parseAmount(digits);
	return dollars === undefined ? undefined : Math.round(dollars * 100);
}

const HOURS_AND_MINUTES = /^(?:([\d.,]+) ?h(?:ou)?r?s?\.?)? ?(?:(\d+) ?m(?:in(?:ute)?s?)?\.?)?$/i;

/** "2 hrs", "90 min" or "1:30", in minutes. `minutesPerUnit(number)` says what a bare number counts. */
export function parseDuration(text, minutesPerUnit) {
	const [spelt, hours = "0", minutes = 0] =
		HOURS_AND_MINUTES.exec(text) ?? /^(\d\d?):([0-5]\d)(?::00)?$/.exec(text) ?? [];
	const bare = parseAmount(text);
	const total = spelt ? parseAmount(hours) * 60 + Number(minutes) : bare * minutesPerUnit(bare);
	return Number.isNaN(total) ? undefined : Math.round(total);
}

const DEGREES =
	/^(\d+(?:\.\d+)?(?:e[+-]?\d+)?)(?: ?°(?: ?(\d+(?:\.\d+)?) ?['′](?: ?(\d+(?:\.\d+)?) ?["″])?)?)?$/i;

/** "-89.78433", "89,78433 W", "(89.78433)" or 89°47'03.6"W, in degrees. */
export function parseCoordinate(text) {
	const unsigned = text.replace(/^[-−–+(NSEW] ?| ?[-)NSEW]$/gi, "").replace(",", ".");
	const [, degrees, minutes = 0, seconds = 0] = DEGREES.exec(unsigned) ?? [];
	const sign = /^[-−–(SW]|[-SW]$/i.test(text) ? -1 : 1;
	return degrees && sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

/** "34.9921, -89.78433", or "POINT (-89.78433 34.9921)" as open data has it. */
export function parsePoint(text) {
	const [, lonFirst, ...pair] =
		/^(point ?)?[([]?(-?\d+\.\d+)(?:[,;] ?| )(-?\d+\.\d+)[)\]]?$/i.exec(text) ?? [];
	const [lat, lon] = (lonFirst ? pair.reverse() : pair).map(Number);
	return pair.length ? { lat, lon } : undefined;
}
