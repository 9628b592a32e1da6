import { isImportField } from "@docktally/rules/importFields";
import { z } from "zod";
import { policySchema } from "./policySchema.js";

function parseJson(text) {
	try {
		return text === "" ? undefined : (JSON.parse(text) ?? undefined);
	} catch {
		return text;
	}
}

/** A form's fields are text, so each of these holds JSON. */
const jsonField = (schema, description) =>
	z.preprocess(parseJson, schema.optional()).optional().describe(description);

function formFor(kind) {
	const field = z
		.string()
		.refine(key => isImportField(kind, key), "This is not a field that can be imported.");
	return z.object({
		mapping: jsonField(
			z.record(z.string(), field.nullable()),
			"JSON: a field, or null, for each heading that was guessed wrong.",
		),
		answers: jsonField(
			z.record(z.string(), z.string()),
			'JSON: an id, or "new", for the key of each question.',
		),
		dryRun: jsonField(
			z.union([z.boolean(), z.literal(0), z.literal(1)], "Choose true or false."),
			"With true, nothing is saved.",
		),
		policy: jsonField(policySchema, "JSON: the terms for loads whose file and customer give none."),
	});
}

export const importForms = { loads: formFor("loads"), facilities: formFor("facilities") };
