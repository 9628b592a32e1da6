import { DAY, HOUR, MINUTE } from "@docktally/rules/units";
import { cellFault } from "../RowFault.js";
import { dateOf, minutesOf, parseMoment } from "./writtenTimes.js";

const LONGEST_OVERNIGHT_MS = 14 * HOUR;
const NUMERIC_DATE = /^(\d\d?)[/.-](\d\d?)[/.-]\d\d/;
const ZONE_IN_HEADING = /(?<![a-z])(utc|gmt|[ecmp]t|[cmp][sd]t|edt|est(?=\)))(?![a-z])/i;

const CAUSES = {
	date: "is not a date. Write it month first, such as 3/14/2027 or 3/14/2027 8:00 AM.",
	time: "is not a time. Write it as 8:00 AM, 14:30 or 08:00-10:00.",
};

/** What only a whole column of appointments shows about how to read each. */
export function dateHabits(texts) {
	const dates = texts.map(text => NUMERIC_DATE.exec(text)).filter(Boolean);
	return {
		showsDayFirst: dates.some(([, first, second]) => first > 12 && first <= 31 && second <= 12),
		showsMonthFirst: dates.some(([, first, second]) => first <= 12 && second > 12),
		// Databases export a plain date with a time of zero.
		padsMidnight:
			texts.length > 1 && texts.every(text => /\d[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i.test(text)),
	};
}

function readCell(row, field, usualCause) {
	const cause = !row.column("date") || NUMERIC_DATE.test(row.text(field)) ? CAUSES.date : usualCause;
	const moment = row.value(field, parseMoment, cause) ?? {};
	const { dayFirst, padsMidnight } = row.column(field) ?? {};
	const [, first, second] = NUMERIC_DATE.exec(row.text(field)) ?? [];
	if (dayFirst && first && Number(first) !== Number(second)) {
		throw cellFault(
			row.cell(field),
			"may be day first, as other dates in this file are. Write dates month first, or as 2027-03-14.",
		);
	}
	return padsMidnight ? { date: moment.date } : moment;
}

/** A date's cell and a time's cell as one. Where both give a time, the time's cell is right. */
function readPair(row, dateField, timeField) {
	const day = readCell(row, dateField, CAUSES.date);
	const clock = readCell(row, timeField, CAUSES.time);
	if (clock.time) return { ...clock, date: clock.date ?? day.date };
	const isPadding = row.column(timeField) && day.time && !day.end && minutesOf(day.time) === 0;
	return isPadding ? { date: day.date } : day;
}

const wallClock = ({ year, month, day }, time) => Date.UTC(year, month, day) + minutesOf(time) * MINUTE;

/** A row with one date and a time for each stop is a day's run. */
function laterThatDay(row, time, previous) {
	const date = time && previous && !row.column("date") && dateOf(previous.from);
	return date && wallClock(date, time) > previous.from ? date : undefined;
}

/**
 * A stop's appointment as `{from, to?, zone?, cell}`, or undefined if it has no time. The two times are
 * wall clock readings, held as if they were UTC, since the facility's zone is not yet known.
 */
export function readAppointment(row, previous) {
	const written = readPair(row, "date", "time");
	const start = { ...written, date: written.date ?? laterThatDay(row, written.time, previous) };
	const until = readPair(row, "endDate", "endTime");
	const cell = row.cell("time", "date");
	if (!start.time && until.time)
		throw cellFault(row.cell("endTime", "endDate"), "ends a window that has no start.");
	if (!start.time) return undefined;
	if (!start.date) throw cellFault(cell, "has no date.");
	if (start.date.year < 2000 || start.date.year > 2099)
		throw cellFault(row.cell("date", "time"), "is not in this century.");

	const end = until.time ? until : { date: start.end?.date ?? until.date, time: start.end?.time };
	const zone = start.zone ?? ZONE_IN_HEADING.exec(cell.heading)?.[1] ?? row.text("zone");
	const from = wallClock(start.date, start.time);
	if (!end.time) return { from, zone, cell };

	const sameDay = wallClock(end.date ?? start.date, end.time);
	const overnight =
		!end.date && sameDay < from && sameDay + DAY - from <= LONGEST_OVERNIGHT_MS && start.time.hours > 12;
	const to = overnight ? sameDay + DAY : sameDay;
	if (to < from)
		throw cellFault(
			row.cell("endTime", "endDate", "time", "date"),
			"ends the window before it starts. Add AM or PM, or the day.",
		);
	return { from, to: to > from ? to : undefined, zone, cell };
}
