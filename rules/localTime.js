import { TZDate } from "@date-fns/tz";
import { toIso } from "./units.js";

const TIME = { hour: "numeric", minute: "2-digit" };
const DATE = { weekday: "short", month: "short", day: "numeric" };
const ZONE = { timeZoneName: "short" };

const STYLES = {
	time: TIME,
	zonedTime: { ...TIME, ...ZONE },
	day: DATE,
	date: { month: "short", day: "numeric", year: "numeric" },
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

/** What a clock on the wall in that zone reads. The month counts from 0. */
export function toWallClock(time, timeZone) {
	const local = new TZDate(new Date(time), timeZone);
	return {
		year: local.getFullYear(),
		month: local.getMonth(),
		day: local.getDate(),
		hours: local.getHours(),
		minutes: local.getMinutes(),
	};
}

export function fromWallClock({ year, month, day, hours = 0, minutes = 0 }, timeZone) {
	const parts = [year, month, day, hours, minutes];
	return toIso((timeZone ? new TZDate(...parts, timeZone) : new Date(...parts)).getTime());
}

/** "CST" */
export const zoneName = (time, timeZone) => formatLocal(time, timeZone, "zonedTime").split(" ").at(-1);
