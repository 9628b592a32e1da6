import { DAY, toIso } from "./units.js";

const TIME = { hour: "numeric", minute: "2-digit" };
const DATE = { weekday: "short", month: "short", day: "numeric" };
const ZONE = { timeZoneName: "short" };

const STYLES = {
	time: TIME,
	zonedTime: { ...TIME, ...ZONE },
	day: DATE,
	date: { month: "short", day: "numeric", year: "numeric" },
	numeric: { month: "numeric", day: "numeric", year: "numeric", ...TIME },
	dayTime: { ...DATE, ...TIME, ...ZONE },
	full: { ...DATE, year: "numeric", ...TIME, ...ZONE },
};

const formatters = new Map();

function buildFormatter(style, timeZone) {
	try {
		return new Intl.DateTimeFormat("en-US", { ...STYLES[style], timeZone });
	} catch {
		// Hermes refuses some valid zone names. A time labelled UTC is still true.
		return new Intl.DateTimeFormat("en-US", { ...STYLES[style], ...ZONE, timeZone: "UTC" });
	}
}

/**
 * A time as people at that place read it; with no zone, as this device does.
 * time "8:02 AM", zonedTime "8:02 AM CST", day "Tue, Jan 5", date "Jan 5, 2027",
 * dayTime "Tue, Jan 5, 8:02 AM CST", full "Tue, Jan 5, 2027, 8:02 AM CST".
 */
export function formatLocal(time, timeZone, style = "dayTime") {
	const key = `${style} ${timeZone}`;
	if (!formatters.has(key)) formatters.set(key, buildFormatter(style, timeZone));
	return formatters.get(key).format(new Date(time)).replace(/\s/g, " ");
}

/**
 * The local date and time in `timeZone`, with `month` counted from 0. Parsed from a formatted string, because
 * @date-fns/tz needs Intl polyfills on Hermes. A phone's settings decide between 12 and 24 hours.
 */
export function toWallClock(time, timeZone) {
	const formatted = formatLocal(time, timeZone, "numeric");
	const [month, day, year, hour, minutes] = formatted.match(/\d+/g).map(Number);
	const dayPeriod = /[AP]M/.exec(formatted)?.[0];
	const hours = dayPeriod ? (hour % 12) + (dayPeriod === "PM" ? 12 : 0) : hour % 24;
	return { year, month: month - 1, day, hours, minutes };
}

const interpretAsUtc = ({ year, month, day, hours = 0, minutes = 0 }) =>
	Date.UTC(year, month, day, hours, minutes);

/** The ISO time of `wallClock` in `timeZone`. One that a DST change repeats or skips takes the earlier offset. */
export function fromWallClock(wallClock, timeZone) {
	const localMs = interpretAsUtc(wallClock);
	const getOffsetMs = time => interpretAsUtc(toWallClock(time, timeZone)) - time;
	const earlierOffsetMs = getOffsetMs(localMs - DAY);
	const laterOffsetMs = getOffsetMs(localMs + DAY);
	const isValidOffset = offsetMs => getOffsetMs(localMs - offsetMs) === offsetMs;
	const offsetMs = [earlierOffsetMs, laterOffsetMs].find(isValidOffset) ?? earlierOffsetMs;
	return toIso(localMs - offsetMs);
}

/** "CST" */
export const zoneName = (time, timeZone) => formatLocal(time, timeZone, "zonedTime").split(" ").at(-1);
