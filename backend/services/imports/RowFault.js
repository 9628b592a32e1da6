const QUOTED_LENGTH = 60;

/** Why one row can't go in. It is no Error, since a file may have 20,000 and none needs a stack. */
export class RowFault {
	constructor(row, message) {
		Object.assign(this, { row, message });
	}
}

export const shortened = text =>
	text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH).toWellFormed()}…` : text;

/** A fault in a cell, which is `{row, heading, text}`. */
export const cellFault = ({ row, heading, text }, cause) =>
	new RowFault(row, text ? `${heading}: “${shortened(text)}” ${cause}` : `${heading} ${cause}`);
