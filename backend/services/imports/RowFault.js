const QUOTED_LENGTH = 60;

/** Why one row can't go in. It is no Error, since a file may have 20,000 and none needs a stack. */
export class RowFault {
	/** `pendingChoice` is "answer" or "terms" if a choice in the preview, and no edit of the file, clears the fault. */
	constructor(row, message, pendingChoice) {
		Object.assign(this, { row, message, pendingChoice });
	}
}

export const shortened = text =>
	text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH).toWellFormed()}…` : text;

/** A fault in a cell, which is `{row, heading, text}`. */
export const cellFault = ({ row, heading, text }, cause) =>
	new RowFault(row, text ? `${heading}: “${shortened(text)}” ${cause}` : `${heading} ${cause}`);
