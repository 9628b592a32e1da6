import { APPOINTMENT_WORDS, END_WORDS, EVENT_WORDS, OTHER_MATTERS, PLAN_WORDS } from "./headingWords.js";

// A heading's own patterns rank from 0. These come after them all.
const RANK = { bare: 2.5, ending: 10, values: 20 };

const NUMBERS = ["number", "zip", "lat", "lon"];
const isText = kind => ![...NUMBERS, "date", "time", "email", "coordinates"].includes(kind);

// What a column's values must be like for its heading to be believed. `st` may hold a number.
const BELIEVABLE = {
	name: (kind, rank) => rank < 2 || ["text", "code", "blank"].includes(kind),
	address: kind => kind !== "email",
	city: kind => !NUMBERS.includes(kind),
	state: (kind, rank) => (rank ? kind === "state" : isText(kind)),
	lat: (kind, rank) => !rank || kind === "lat",
	lon: (kind, rank) => !rank || kind === "lon",
	date: (kind, rank) => rank < 2 || kind === "date",
	type: (kind, rank) => !rank || kind === "type",
	seq: (kind, rank) => !rank || kind === "number",
};

// Cryptic headings, such as STRCITY, are known by how they end and by their values.
const ENDINGS = [
	["address", /(addr|address|street)1?$/, ["address", "text"]],
	["lat", /latitude(83|wgs84)?$/, NUMBERS],
	["lon", /longitude(83|wgs84)?$/, NUMBERS],
	["city", /(?<!capa|ethni|electri|velo)city$/, ["text", "state"]],
	["zip", /(zip|postal)(code)?$/, ["zip"]],
];

const DATES_AND_TIMES = [
	["date", "time"],
	["endDate", "endTime"],
];
const FIELD_OF_KIND = { address: "address", town: "city", coordinates: "coordinates" };
const PLAIN_TO_SEE = { ...FIELD_OF_KIND, state: "state", lat: "lat", lon: "lon", type: "type" };
const WITHOUT_HEADINGS = { date: "date", time: "time" };

/** "Pickup time" may hold dates too, "Appointment" only times, and "Late" neither. */
function asDateOrTime({ field, rank }, { key, kind }) {
	const [date, time] = DATES_AND_TIMES.find(pair => pair.includes(field)) ?? [];
	if (!date) return [{ field, rank }];
	const namesTime = /time|app?t|appointment|window/.test(key);
	if (kind === "date") return [{ field: date, rank }, namesTime && { field: time, rank: rank + 3 }];
	if (kind !== "time" && !namesTime && !key.includes("date")) return [];
	return [{ field: kind !== "time" && key.includes("date") ? date : time, rank }];
}

/** Matches a heading that no pattern covers, such as "Load Pick Appt Start Date" or "Deliver By". */
function matchLooseAppointment({ key, slot, kind }) {
	if (!["date", "time"].includes(kind) || EVENT_WORDS.test(key)) return [];
	const isEnd = END_WORDS.test(key);
	if (APPOINTMENT_WORDS.test(key))
		return asDateOrTime({ field: isEnd ? "endDate" : "date", rank: RANK.ending }, { key, kind });
	// A plan's end is left out, since it might be paired with an appointment's start.
	return slot && !isEnd && PLAN_WORDS.test(key) ? [{ field: kind, rank: RANK.values }] : [];
}

function matchHeading({ key, slot, bare, placeFields, kind }, next) {
	const vague = bare || placeFields.some(({ field, rank }) => field === "name" && rank >= 2);
	const byKind = vague && { ...FIELD_OF_KIND, ...(bare && WITHOUT_HEADINGS) }[kind];
	const mayBeTown = bare && /^(orig|dest|from|to)/.test(key) && kind === "text";
	return [
		...placeFields
			.filter(({ field, rank }) => BELIEVABLE[field]?.(kind, rank) ?? true)
			.filter(({ field }) => field !== "houseNumber" || (/street/.test(next?.key) && next.kind !== "address"))
			.flatMap(candidate => asDateOrTime(candidate, { key, kind })),
		...(placeFields.length ? [] : matchLooseAppointment({ key, slot, kind })),
		byKind && { field: byKind, rank: RANK.bare },
		mayBeTown && { field: "city", rank: next?.kind === "state" ? RANK.bare : RANK.ending },
		vague && isText(kind) && { field: "name", rank: RANK.bare + (mayBeTown || byKind ? 1 : 0) },
		...ENDINGS.map(
			([field, ending, kinds]) =>
				ending.test(key) && !OTHER_MATTERS.test(key) && kinds.includes(kind) && { field, rank: RANK.ending },
		),
	];
}

function byValues({ key, kind }, previous, next, unheaded) {
	if (OTHER_MATTERS.test(key)) return undefined;
	if (kind === "zip" && previous?.kind === "state") return "zip";
	if (kind === "text" && next?.kind === "state" && previous?.kind === "address") return "city";
	if (["text", "town"].includes(kind) && unheaded && ["address", "lat", "coordinates"].includes(next?.kind))
		return "name";
	return PLAIN_TO_SEE[kind] ?? (unheaded ? WITHOUT_HEADINGS[kind] : undefined);
}

/** The fields of a place or stop that a column could be, as `{field, rank}`. A lower rank is likelier. */
export function placeCandidates(column, previous, next, unheaded) {
	const named = matchHeading(column, next).filter(Boolean);
	const seen = !named.length && byValues(column, previous, next, unheaded);
	return seen ? [{ field: seen, rank: RANK.values }] : named;
}

/** The field of the load itself that a column is, if any. */
export function loadCandidate({ key, slot, loadField, kind, index }, unheaded) {
	if (loadField?.field === "driverName" && kind === "email") return { field: "driverEmail", rank: 1 };
	if (loadField) return loadField;
	if (kind === "email" && !slot && !OTHER_MATTERS.test(key))
		return { field: "driverEmail", rank: RANK.values, unless: "driverName" };
	if (unheaded && index === 0 && ["code", "number", "zip"].includes(kind))
		return { field: "reference", rank: RANK.values };
}
