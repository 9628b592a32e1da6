import { badInput } from "../errors.js";

const UNITS = { string: "characters", array: "items" };
const EXPECTED = {
	string: "Enter text.",
	number: "Enter a number.",
	int: "Enter a whole number.",
	boolean: "Choose true or false.",
	array: "Send a list.",
	object: "Send an object.",
};

const bound = (words, size, origin) =>
	UNITS[origin]
		? `Use ${words} ${size} ${UNITS[origin]}.`
		: `Enter ${words} ${size.toLocaleString("en-US")}.`;

function plainWords({ code, input, expected, origin, minimum, maximum, values }) {
	if ((input ?? "") === "") return "This is required.";
	if (code === "invalid_type") return EXPECTED[expected];
	if (code === "too_small") return bound("at least", minimum, origin);
	if (code === "too_big") return bound("at most", maximum, origin);
	if (code === "invalid_value") return `Choose one of: ${values.join(", ")}.`;
}

// A `makeOmittable` field that was sent as null would otherwise override a default that it is spread over.
const omitUndefined = object =>
	Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));

/** The input as the schema reads it, or a 400 with a message for each wrong field. */
export function validate(schema, input) {
	const { data, error } = schema.safeParse(input, { error: plainWords });
	if (!error) return omitUndefined(data);
	const fields = {};
	for (const issue of error.issues) fields[issue.path.join(".") || "body"] ??= issue.message;
	throw badInput("Some details need correcting.", fields);
}
