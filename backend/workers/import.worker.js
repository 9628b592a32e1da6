import { Refusal } from "../errors.js";
import { readImport } from "../services/imports/reading/readImport.js";

// An error loses its class on the way between threads, so a refusal travels as data.
export default input =>
	readImport(input).catch(error => {
		if (!(error instanceof Refusal)) throw error;
		return { refusal: { status: error.status, message: error.message, fields: error.fields } };
	});
