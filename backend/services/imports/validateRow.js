import { Refusal } from "../../errors.js";
import { validate } from "../../schemas/validate.js";
import { RowFault } from "./RowFault.js";

/** Holds what a row makes to the API's own shape. `cells` says where each field came from. */
export function validateRow(schema, input, row, cells = {}) {
	try {
		return validate(schema, input);
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		const [[path, message]] = Object.entries(error.fields);
		throw new RowFault(cells[path]?.row ?? row, `${cells[path]?.heading ?? path}: ${message}`);
	}
}
