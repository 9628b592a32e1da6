import { sourceLabel } from "@docktally/rules/evidence";
import { laneLabel, STATUS_LABELS, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { policySentence } from "@docktally/rules/policySentence";
import { MINUTE, toIso, toMs } from "@docktally/rules/units";
import { tzOffset } from "@date-fns/tz";
import { searchLoads } from "./loadSearch.js";

const dollars = cents => (cents / 100).toFixed(2);

/** "2027-01-05 08:02:10" on the facility's clock, which a spreadsheet reads as a time. */
function local(time, { facility }) {
	if (!time) return null;
	const shifted = toMs(time) + tzOffset(facility.timeZone, new Date(time)) * MINUTE;
	return toIso(shifted).slice(0, 19).replace("T", " ");
}

const recordedBy = (source, estimated) => source && sourceLabel({ source, estimated });

const WHOSE = {
	Reference: load => load.reference,
	Status: load => STATUS_LABELS[load.status],
	Driver: load => load.driver.name,
	Customer: load => load.customer?.name,
	"Customer reference": load => load.customerReference,
};

const LOAD_COLUMNS = {
	...WHOSE,
	Lane: laneLabel,
	Stops: load => load.stops.length,
	"First appointment": ({ stops: [first] }) => local(first.appointmentAt, first),
	Completed: load => local(load.completedAt, load.stops.at(-1)),
	Cancelled: load => local(load.cancelledAt, load.stops[0]),
	"Detention minutes": load => load.detentionMinutesTotal,
	"Detention dollars": load => dollars(load.detentionCentsTotal),
	Terms: load => policySentence(load.policy),
};

const timeAt = field => (_, stop) => local(stop[field], stop);

const STOP_COLUMNS = {
	...WHOSE,
	Stop: (_, stop) => stop.seq,
	Type: (_, stop) => STOP_TYPE_LABELS[stop.type],
	Facility: (_, stop) => stop.facility.name,
	Address: (_, stop) => stop.facility.address,
	"Time zone": (_, stop) => stop.facility.timeZone,
	Appointment: timeAt("appointmentAt"),
	"Appointment end": timeAt("appointmentEndAt"),
	Arrived: timeAt("arrivedAt"),
	"Arrival source": (_, stop) => recordedBy(stop.arrivalSource, stop.arrivalEstimated),
	"Checked in": timeAt("checkedInAt"),
	"At door": timeAt("atDoorAt"),
	Departed: timeAt("departedAt"),
	"Departure source": (_, stop) => recordedBy(stop.departureSource, stop.departureEstimated),
	"Minutes on site": (_, { arrivedAt, departedAt }) =>
		departedAt && Math.floor((toMs(departedAt) - toMs(arrivedAt)) / MINUTE),
	"Detention minutes": (_, stop) => stop.detentionMinutes,
	"Detention dollars": (_, stop) => dollars(stop.detentionCents),
};

const COLUMNS_BY_TABLE = { loads: LOAD_COLUMNS, stops: STOP_COLUMNS };

// A page this small is freed by a young-generation collection, so the heap does not grow during an export.
const PAGE_SIZE = 40;

async function* readLoadPages(scope, filter) {
	let cursor = null;
	do {
		const page = JSON.parse(await searchLoads(scope, { ...filter, limit: PAGE_SIZE, cursor }));
		yield page.items;
		cursor = page.nextCursor;
	} while (cursor);
}

/** Returns `{headings, batches}` for the rows of `tableName` ("loads" or "stops") that match `filter`. */
export function exportTable(scope, tableName, filter) {
	const columns = COLUMNS_BY_TABLE[tableName];
	const buildRow = (load, stop) => Object.values(columns).map(getCell => getCell(load, stop));
	const buildRows = load =>
		tableName === "stops" ? load.stops.map(stop => buildRow(load, stop)) : [buildRow(load)];

	async function* readBatches() {
		for await (const loads of readLoadPages(scope, filter)) yield loads.flatMap(buildRows);
	}

	return { headings: Object.keys(columns), batches: readBatches() };
}
