import { parseClockTime, parseDate } from "@docktally/rules/typedValues";
import { DAY } from "@docktally/rules/units";

const LONGEST_MOMENT = 100;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
const MINUTES_A_DAY = 1440;

const NO_TIME =
	/\b(tb[ad]|fcfs|asap|n\/?a|none|null|open|any ?time|no app(ointmen)?t|appt|by)\b|^-+$|^24(\/7| ?h(ou)?rs?)$/g;
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b[.,]*/g;
const NAMED_ZONE =
	/(?<![a-z])\(?(z|utc|gmt|(?:[ecmph]|ak)[sd]?t|eastern|central|mountain|pacific)\b\)?(?![+-]\d)/g;
// "08:00-10:00" is a window. An offset comes after a T or seconds, has a plus, or is written unlike its time.
const OFFSETS = [
	/(?<=\dt[\d:.]+)([+-]\d\d(?::?\d\d)?)$/,
	/(?<=:\d\d:\d\d(?:\.\d+)? ?)([+-]\d\d(?::?\d\d)?)$/,
	/(?<=:\d\d ?(?:[ap]m )?)(\+\d\d:?\d\d|-0\d[03]0)$/,
	/(?:utc|gmt) ?([+-]\d\d?(?::?\d\d)?)$/,
];
const UNTIL = / ?(?:-|\bto\b|\buntil\b|\bthru\b) ?/g;

const clockOf = minutes => ({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
export const minutesOf = ({ hours, minutes }) => hours * 60 + minutes;

export function dateOf(ms) {
	const date = new Date(ms);
	return { year: date.getUTCFullYear(), month: date.getUTCMonth(), day: date.getUTCDate() };
}

/** A cell that lost its format shows Excel's count of days: 46458.25 is 6:00 on 12 March 2027. */
function fromSerial(serial) {
	const minutes = Math.round(serial * MINUTES_A_DAY);
	const days = Math.floor(minutes / MINUTES_A_DAY);
	const time = clockOf(minutes % MINUTES_A_DAY);
	if (serial < 1) return { time };
	return { date: dateOf(EXCEL_DAY_ZERO + days * DAY), time: minutesOf(time) ? time : undefined };
}

const parseTime = text =>
	parseClockTime(
		text
			.replace(/^(12 )?noon$/, "12 pm")
			.replace(/^24:?00$/, "23:59")
			.replace(/(:\d\d):\d\d(\.\d+)?/, "$1")
			.replace(/^(\d\d?)[.h](\d\d)(?= ?[ap]|$)(?<!\.[257][05]$)/, "$1:$2")
			.replace(/ ?h(rs?)?$|(?<=\d{3})\.0$/, ""),
	);

function parseDay(text, today) {
	const whole = parseDate(text);
	if (whole || !/^\d\d?\/\d\d?$|^\d\d?[ -][a-z]+$|^[a-z.]+[ -]\d\d?(st|nd|rd|th)?$/.test(text)) return whole;
	// With no year, a date is the nearest such day.
	const distance = ({ year, month, day }) => Math.abs(Date.UTC(year, month, day) - today);
	return [-1, 0, 1]
		.map(step => parseDate(`${text}/${dateOf(today).year + step}`))
		.find(date => date && distance(date) <= 183 * DAY);
}

/** A date, a time, or a date and then a time. */
function parsePointInTime(text, today) {
	const words = text.split(" ");
	for (let count = words.length; count >= 0; count--) {
		const date = parseDay(words.slice(0, count).join(" ").replace(/,$/, ""), today);
		const clock = words
			.slice(count)
			.join(" ")
			.replace(/^(at|@|-) ?/, "");
		const time = (date || !count) && parseTime(clock);
		if (date && !clock) return { date };
		if (time) return { date, time };
	}
}

function parseWindow(text, today) {
	for (const { index, 0: until } of text.matchAll(UNTIL)) {
		const [from, to] = [text.slice(0, index), text.slice(index + until.length)];
		const [start, end] = [parsePointInTime(from, today), parsePointInTime(to, today)];
		if (!start || !end || (end.time && !start.time)) continue;
		// In "1-3 pm" both are after noon.
		const afternoon = /pm?\.?$/.test(to.replaceAll(".", "")) && parsePointInTime(`${from} pm`, today);
		return { ...(afternoon && minutesOf(afternoon.time) <= minutesOf(end.time) ? afternoon : start), end };
	}
}

/**
 * An appointment's cell, as whichever it has of `{date, time, end: {date, time}, zone}`, or undefined
 * if it can't be read.
 */
export function parseMoment(written, today = Date.now()) {
	if (written.length > LONGEST_MOMENT) return undefined;
	if (/^([3-6]\d{4}([.,]\d+)?|0?[.,]\d+)$/.test(written))
		return fromSerial(Number(written.replace(",", ".")));

	const lowered = written.toLowerCase().replace(/[–—−]/g, "-");
	const offset = OFFSETS.map(pattern => pattern.exec(lowered)).find(Boolean);
	const zones = new Set(offset ? [offset[1]] : Array.from(lowered.matchAll(NAMED_ZONE), match => match[1]));
	const text = lowered
		.slice(0, offset?.index)
		.replace(NAMED_ZONE, "")
		.replace(NO_TIME, "")
		.replace(WEEKDAY, "")
		.replace(/(?<=\d)t(?=\d)|[ ()]+/g, " ")
		.trim();
	if (zones.size > 1) return undefined;
	const moment = text ? (parsePointInTime(text, today) ?? parseWindow(text, today)) : {};
	return moment && { ...moment, zone: [...zones][0] };
}
