import { customersOf, facilitiesOf } from "./loadImport.js";
import { isAccepted, needsSaving, outcomeOf, rejectedRows } from "./records.js";

const PREVIEWED = 50;
const QUESTIONS_SHOWN = 20;
const FAULTS_SHOWN = 10;

function getWarning({ input: { stops = [] }, values, isRebooked }) {
	if (values?.isFinished)
		return "The file says that this load is finished. Importing it assigns it to its driver.";
	const timed = stops.filter(stop => stop.appointmentAt);
	if (isRebooked) return "A load with this reference was cancelled. This row differs, so it is a new load.";
	if (stops.length === 1) return "This load has only one stop.";
	if (
		timed.some(
			(stop, index) => (stop.appointmentEndAt ?? stop.appointmentAt) < timed[index - 1]?.appointmentAt,
		)
	) {
		return "The appointments are not in the order of the stops.";
	}
}

const loadPreview = ({ input, driver, customer, stops }) => ({
	reference: input.reference,
	driver: driver.name,
	customer: customer?.name,
	policy: input.policy,
	stops: input.stops.map(({ type, appointmentAt, appointmentEndAt }, index) => {
		const { name, address, lat, lon, timeZone } = stops[index].facility;
		return { type, appointmentAt, appointmentEndAt, facility: { name, address, lat, lon, timeZone } };
	}),
});

const facilityPreview = ({ input: { id, ...facility } }) => facility;

/** The records most worth a look: those with a warning, then changes, then the file's first. */
function preview(kind, records) {
	const urgency = ({ record, warning }) => (warning ? 2 : Number(Boolean(record.changes)));
	return records
		.map(record => ({ record, warning: getWarning(record) }))
		.sort((one, other) => urgency(other) - urgency(one))
		.slice(0, PREVIEWED)
		.map(({ record, warning }) => ({
			row: record.rows[0],
			changes: record.changes,
			warning,
			...(kind === "loads" ? loadPreview : facilityPreview)(record),
		}));
}

/** What an import did or would do. Only `rejected` grows with the file. */
export function summarizeImport({ kind, records, questions, sheet, columns, missing, policy }) {
	const count = outcome => records.filter(record => outcomeOf(record) === outcome).length;
	const saved = records.filter(needsSaving);
	const faults = records.map(record => record.fault).filter(fault => fault && !fault.pendingChoice);
	const accepted = records.filter(isAccepted);
	const facilities = kind === "loads" ? facilitiesOf(accepted) : accepted.map(record => record.input);
	const open = questions.all.filter(question => !question.answer);
	const shown = new Set([
		...open.slice(0, QUESTIONS_SHOWN),
		...questions.all.filter(question => question.answer).slice(-QUESTIONS_SHOWN),
	]);
	return {
		created: count("created"),
		updated: count("updated"),
		unchanged: count("unchanged"),
		refused: count("refused"),
		rejected: rejectedRows(records),
		pending: count("refused") - faults.length,
		faults: faults.slice(0, FAULTS_SHOWN).map(({ row, message }) => ({ row, message })),
		pinsToPlace: facilities.filter(facility => facility?.approximate).length,
		...(kind === "loads" && {
			newFacilities: facilitiesOf(saved).filter(facility => facility.isNew).length,
			newCustomers: customersOf(saved).filter(customer => customer.isNew).length,
			policy,
			needsTerms: records.some(record => record.fault?.pendingChoice === "terms"),
		}),
		sheet,
		columns,
		missing,
		openQuestions: open.length,
		questions: questions.all.filter(question => shown.has(question)),
		preview: preview(kind, saved),
	};
}

/** The refused rows with their reasons, as a table that can be corrected and imported again. */
export function tabulateRefusedRows({ columns, rows, records }) {
	const cellsByRow = new Map(rows.map(({ number, cells }) => [number, cells]));
	const padCells = cells => Object.assign(Array(columns.length).fill(""), cells);
	return {
		headings: ["Refused row", "Reason", ...columns.map(column => column.heading)],
		rows: rejectedRows(records).map(({ row, message }) => [row, message, ...padCells(cellsByRow.get(row))]),
	};
}
