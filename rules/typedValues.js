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

const MONTHS = "january february march april may june july august september october november december".split(
	" ",
);

const DATE_SPELLINGS = [
	/^(?<month>\d{1,2})[/.-](?<day>\d{1,2})[/.-](?<year>\d\d|\d{4})$/,
	/^(?<year>\d{4})[/.-](?<month>\d{1,2}|[a-z]{3,9})[/.-](?<day>\d{1,2})$/,
	/^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
	/^(?<month>[a-z]{3,9})\.?[ /-](?<day>\d{1,2})(?:st|nd|rd|th)?(?:, ?|[ /-])(?<year>\d\d|\d{4})$/,
	/^(?<day>\d{1,2})(?:st|nd|rd|th)?[ /-]?(?<month>[a-z]{3,9})\.?,?[ /-]?(?<year>\d\d|\d{4})$/,
];

/** "3/14/27" (month first), "2027-03-14" or "Mar 14, 2027", as `{year, month, day}` with the month counted from 0. */
export function parseDate(text) {
	const written = text.trim().toLowerCase();
	const parts = DATE_SPELLINGS.find(spelling => spelling.test(written))?.exec(written).groups;
	if (!parts) return undefined;
	const month = /\d/.test(parts.month)
		? parts.month - 1
		: MONTHS.findIndex(name => name.startsWith(parts.month));
	const [day, year] = [Number(parts.day), Number(parts.year.padStart(4, "20"))];
	return new Date(Date.UTC(year, month, day)).getUTCMonth() === month ? { year, month, day } : undefined;
}
