import { inBatches } from "../inBatches.js";
import { RowFault } from "./RowFault.js";

// A record is the `rows` of one load or facility. Each step adds to it, until it has an `input` to save or a `fault`.
// One that is already stored gains a list of `changes`.

export const isAccepted = record => !record.fault;

export function outcomeOf({ fault, changes }) {
	if (fault) return "refused";
	if (!changes) return "created";
	return changes.length ? "updated" : "unchanged";
}

export const needsSaving = record => ["created", "updated"].includes(outcomeOf(record));

/** Adds what `work` makes of a record to it, or the fault that `work` throws. */
export function advance(record, work) {
	if (record.fault) return record;
	try {
		return Object.assign(record, work(record));
	} catch (fault) {
		if (!(fault instanceof RowFault)) throw fault;
		return Object.assign(record, { fault });
	}
}

export const advanceAll = (records, work) =>
	inBatches(records, batch => batch.map(record => advance(record, work)));

/** `{row, message}` for every row that stays out, in the file's order. */
export const rejectedRows = records =>
	records
		.filter(record => record.fault)
		.flatMap(({ rows, fault }) =>
			rows.map(row => ({
				row,
				message:
					row === fault.row ? fault.message : `Its load is refused at row ${fault.row}. ${fault.message}`,
			})),
		)
		.sort((one, other) => one.row - other.row);
