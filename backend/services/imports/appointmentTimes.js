import { tzOffset } from "@date-fns/tz";
import { DAY, MINUTE, toIso } from "@docktally/rules/units";
import { LRUCache } from "lru-cache";
import { cellFault } from "./RowFault.js";

// People write EST all year, so a name stands for that zone's clocks, whatever the season.
const NAMED_ZONES = [
	[/^(e[sd]?t|(us\/)?eastern.*)$/i, "America/New_York"],
	[/^(c[sd]?t|(us\/)?central.*)$/i, "America/Chicago"],
	[/^(m[sd]?t|(us\/)?mountain.*)$/i, "America/Denver"],
	[/^(p[sd]?t|(us\/)?pacific( .*)?)$/i, "America/Los_Angeles"],
	[/^ak[sd]?t$/i, "America/Anchorage"],
	[/^hs?t$/i, "Pacific/Honolulu"],
	[/^(z|utc|gmt)$/i, "UTC"],
];
const REGIONS = new Set(Intl.supportedValuesOf("timeZone"));
const OFFSET = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;

// Asking Intl is slow, and a file's appointments fall on few days.
const offsetsAround = new LRUCache({
	max: 2000,
	memoMethod: (key, stale, { context: { zone, day } }) => [
		...new Set([-1, 2].map(step => tzOffset(zone, new Date((day + step) * DAY)))),
	],
});

/** The moments at which a zone's clocks read this: none in the hour that they skip, two in the one that they repeat. */
function momentsOf(wallClock, zone) {
	const day = Math.floor(wallClock / DAY);
	const offsets = offsetsAround.memo(`${zone} ${day}`, { context: { zone, day } });
	return offsets
		.filter(
			offset => offsets.length === 1 || tzOffset(zone, new Date(wallClock - offset * MINUTE)) === offset,
		)
		.map(offset => wallClock - offset * MINUTE);
}

function regionOf(written, localZone) {
	if (!written || written === localZone || /^local$/i.test(written)) return localZone;
	if (localZone === "America/Phoenix" && /^(ms?t|mountain)$/i.test(written)) return localZone;
	return REGIONS.has(written) ? written : NAMED_ZONES.find(([name]) => name.test(written))?.[1];
}

function toUtc(wallClock, { zone, cell }, localZone) {
	const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
	if (sign) return toIso(wallClock - (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) * MINUTE);

	const region = regionOf(zone, localZone);
	if (!region)
		throw cellFault(cell, "has a time zone that is not known. Use one such as CT or America/Chicago.");
	const moments = momentsOf(wallClock, region);
	if (!moments.length) throw cellFault(cell, "does not exist that day, since the clocks go forward then.");
	if (moments.length > 1 && !/[sd]t$/i.test(zone)) {
		throw cellFault(
			cell,
			"comes twice that day, since the clocks go back then. Add its zone, such as CDT or CST.",
		);
	}
	return toIso(/st$/i.test(zone) ? Math.max(...moments) : Math.min(...moments));
}

/** A stop's two appointment fields. A time with no zone is local to its facility. */
export const appointmentTimes = (appointment, localZone) => ({
	appointmentAt: appointment ? toUtc(appointment.from, appointment, localZone) : null,
	appointmentEndAt: appointment?.to ? toUtc(appointment.to, appointment, localZone) : null,
});
