import { INCREMENTS, MAX } from "@docktally/rules/limits";
import { cellFault } from "../RowFault.js";
import { parseAmount, parseDuration, parseRate } from "./writtenNumbers.js";

const BILLING_FIELD = /^(customer|contact)/;
const CALLED_OFF = /^(cancel+ed|cancel|void(ed)?|tonu|rejected|declined|deleted)\b/i;
const FINISHED = /^(delivered|completed?|invoiced|billed|paid|closed)\b/i;

const START_BASIS_WORDS = {
	appointmentOrArrival: /^app(ointmen)?t/i,
	arrival: /^arriv(al|e)$/i,
	checkIn: /^check.?in$/i,
};

const within = (value, most) => (Number.isInteger(value) && value >= 0 && value <= most ? value : undefined);

const freeTime = (minutesPerUnit, example) => [
	"freeMinutes",
	text => within(parseDuration(text, minutesPerUnit), MAX.termMinutes),
	`is not a free time of up to ${MAX.termMinutes / 60} hours, such as ${example}.`,
];

// No broker gives 8 minutes free, or 15 hours. Between the two, the unit has to be written.
const likelyUnit = number => (number <= 8 ? 60 : number >= 15 ? 1 : NaN);

const shortText = (key, max) => [
	key,
	text => (text.length > max ? undefined : text),
	`is over ${max} characters long.`,
];

// Each field's key in the load or its policy, its reader, and what to say of a cell that it can't read.
const READERS = {
	driverEmail: shortText("driverEmail", MAX.addressLength),
	driverName: shortText("driverName", MAX.nameLength),
	driverSurname: shortText("driverSurname", MAX.nameLength),
	customer: shortText("customer", MAX.nameLength),
	customerReference: shortText("customerReference", MAX.referenceLength),
	contactName: shortText("contactName", MAX.nameLength),
	contactEmail: shortText("contactEmail", MAX.addressLength),
	freeTime: freeTime(likelyUnit, "2 h or 90 min"),
	freeHours: freeTime(() => 60, "2 or 1.5"),
	freeMinutes: freeTime(() => 1, "120"),
	rate: [
		"ratePerHourCents",
		text => within(parseRate(text), MAX.cents),
		"is not an hourly rate, such as $75.00.",
	],
	rateCents: [
		"ratePerHourCents",
		text => within(parseAmount(text), MAX.cents),
		"is not a whole number of cents.",
	],
	increment: [
		"incrementMinutes",
		text => INCREMENTS.find(minutes => minutes === parseDuration(text, () => 1)),
		`is not one of ${INCREMENTS.join(", ")} minutes.`,
	],
	startBasis: [
		"startBasis",
		text => Object.keys(START_BASIS_WORDS).find(basis => START_BASIS_WORDS[basis].test(text)),
		"is not Arrival, Appointment or Check-in.",
	],
};

/** What a load's rows say of the load itself: its `values`, and the `cells` that they came from. The rows must agree. */
export function readLoadFields(rows) {
	const values = {};
	const cells = {};
	for (const row of rows) {
		if (CALLED_OFF.test(row.text("status")))
			throw cellFault(
				row.cell("status"),
				"marks this load as called off. An import never cancels or assigns such a load.",
			);
		for (const [field, [key, parse, cause]] of Object.entries(READERS)) {
			if (BILLING_FIELD.test(field) && !row.filled(field)) continue;
			const value = row.value(field, parse, cause);
			if (value === undefined) continue;
			values[key] ??= value;
			cells[key] ??= row.cell(field);
			if (String(value).toLowerCase() !== String(values[key]).toLowerCase()) {
				throw cellFault(row.cell(field), `differs from row ${cells[key].row}, which is the same load.`);
			}
		}
	}
	if (rows.every(row => FINISHED.test(row.text("status")))) values.isFinished = true;
	return { values, cells };
}
