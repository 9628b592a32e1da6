import { fieldLabel, joinField } from "@docktally/rules/importFields";
import { cellFault, RowFault } from "../RowFault.js";

const PLACEHOLDER = /^(n\/a|null|none|nan|tbd|-+)$/i;
const SPREADSHEET_ERROR = /^#(n\/a|error!|ref!|value!|name\?|div\/0!|#+)$/i;

/** One row's cells by field. */
export class RowReader {
	constructor(columnsBySlot, row, slot = "") {
		this.columnsBySlot = columnsBySlot;
		this.row = row;
		this.slot = slot;
	}

	inSlot(slot) {
		return new RowReader(this.columnsBySlot, this.row, slot);
	}

	column(field) {
		return this.columnsBySlot[this.slot]?.[field];
	}

	text(field) {
		const column = this.column(field);
		return (column && this.row.cells[column.index]) ?? "";
	}

	/** A name or part of an address. "N/A" is neither. */
	filled(field) {
		const text = this.text(field);
		if (SPREADSHEET_ERROR.test(text)) throw cellFault(this.cell(field), "is a spreadsheet error.");
		return PLACEHOLDER.test(text) ? "" : text;
	}

	/** The first of these fields' cells that is filled or, failing that, that the file has. */
	cell(...fields) {
		const field = fields.find(one => this.text(one)) ?? fields.find(one => this.column(one)) ?? fields[0];
		const heading = this.column(field)?.heading ?? fieldLabel(joinField(this.slot, field));
		return { row: this.row.number, heading, text: this.text(field) };
	}

	/** What `parse` makes of a cell, or undefined for a blank one. One that it can't read refuses the row. */
	value(field, parse, cause) {
		const text = this.text(field);
		if (!text) return undefined;
		// A column repeats few dates and rates, so each is read once.
		const { parsed } = this.column(field);
		if (!parsed.has(text)) parsed.set(text, parse(text));
		const value = parsed.get(text);
		if (value === undefined) throw cellFault(this.cell(field), cause);
		return value;
	}

	limitedText(field, max) {
		return this.value(
			field,
			text => (text.length > max ? undefined : text),
			`is over ${max} characters long.`,
		);
	}

	/** An unquoted comma moves every later cell into the wrong column. */
	checkWidth(width) {
		if (this.row.cells.length <= width) return;
		throw new RowFault(
			this.row.number,
			"This row has more cells than there are headings. Look for a comma outside quotes, or give the last column a heading.",
		);
	}
}
