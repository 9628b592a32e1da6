// Each reader gives undefined for text that it can't read.

const NUMBER = /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d*)?$/;

/** "1,250.5" */
export function parseNumber(text) {
	const digits = text.trim();
	return NUMBER.test(digits) && /\d/.test(digits) ? Number(digits.replaceAll(",", "")) : undefined;
}

/** "$1,250.00", as whole cents. */
export function parseMoney(text) {
	const dollars = parseNumber(text.replace("$", ""));
	return dollars === undefined ? undefined : Math.round(dollars * 100);
}

/** "8", "0800", "8:30 pm" or "20:30", as `{hours, minutes}`. */
export function parseClockTime(text) {
	const [, hour, minute = 0, half] = /^(\d{1,2}?):?(\d\d)?\s*(?:([ap])\.?m?\.?)?$/i.exec(text.trim()) ?? [];
	if (hour === undefined || hour > (half ? 12 : 23) || minute > 59) return undefined;
	const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
	return { hours, minutes: Number(minute) };
}

/** "3/14/2027" or "3-14-27", month first, as `{year, month, day}` with the month counted from 0. */
export function parseDate(text) {
	const parts = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d\d|\d{4})$/.exec(text.trim());
	if (!parts) return undefined;
	const [month, day, year] = [parts[1] - 1, Number(parts[2]), Number(parts[3].padStart(4, "20"))];
	return new Date(Date.UTC(year, month, day)).getUTCMonth() === month ? { year, month, day } : undefined;
}
