import { hash } from "node:crypto";
import { splitField } from "@docktally/rules/importFields";
import { badField } from "../../../errors.js";
import { shortened } from "../RowFault.js";
import { guessFields } from "./guessFields.js";
import { DETENTION_TERM_WORDS, EVENT_WORDS, OTHER_MATTERS } from "./headingWords.js";
import { readHeading } from "./readHeading.js";
import { commonKind } from "./valueKinds.js";

const SAMPLES = 50;

function samplesOf(rows, index) {
	const samples = [];
	for (const { cells } of rows) {
		if (cells[index] && samples.push(cells[index]) === SAMPLES) break;
	}
	return samples;
}

/** Returns "addresses", "detention terms" or "appointments" if an unmapped column appears to hold them. */
function detectOverlookedContent(importKind, { heading, samples }, fields) {
	const { key, slot } = readHeading(heading);
	const valueKind = commonKind(samples);
	const isMapped = name => fields.some(field => (slot ? field === `${slot}.${name}` : field?.endsWith(name)));

	if (["address", "town"].includes(valueKind) && !OTHER_MATTERS.test(key))
		return importKind === "facilities" && isMapped("address") ? undefined : "addresses";
	if (importKind !== "loads") return undefined;
	if (DETENTION_TERM_WORDS.test(key)) return "detention terms";

	const hasTimes = ["date", "time"].includes(valueKind) && samples.some(sample => sample.includes(":"));
	const hasAppointmentColumn = isMapped("time") || isMapped(valueKind);
	return hasTimes && !hasAppointmentColumn && !EVENT_WORDS.test(key) ? "appointments" : undefined;
}

function applyMapping(fields, headings, mapping) {
	for (const [heading, field] of Object.entries(mapping)) {
		const index = headings.indexOf(heading.trim().toLowerCase());
		if (index < 0) throw badField("mapping", `The file has no column headed “${shortened(heading)}”.`);
		if (field && fields.includes(field)) fields[fields.indexOf(field)] = null;
		fields[index] = field;
	}
	return fields;
}

/**
 * Each column as `{heading, field, sample, overlooked}`. The mapping comes first, then the layout remembered under
 * `layoutKey` for these headings, then the guess. Rows with no headings have no key.
 */
export function chooseFields(kind, table, mapping, layouts) {
	const columns = table.columns.map((column, index) => ({
		...column,
		samples: samplesOf(table.rows, index),
	}));
	const headings = columns.map(({ heading }) => heading.toLowerCase());
	const layoutKey =
		columns.some(({ written }) => written) && hash("sha256", JSON.stringify([kind, headings.toSorted()]));
	const remembered =
		layouts[layoutKey] &&
		new Map(layouts[layoutKey].map(([heading, field]) => [heading.toLowerCase(), field]));
	const usual = remembered ? headings.map(heading => remembered.get(heading)) : guessFields(kind, columns);
	const fields = applyMapping(usual, headings, mapping);
	return {
		layoutKey,
		columns: columns.map(({ heading, samples }, index) => ({
			heading,
			field: fields[index],
			sample: shortened(samples[0] ?? ""),
			overlooked:
				fields[index] || remembered || heading in mapping
					? undefined
					: detectOverlookedContent(kind, { heading, samples }, fields),
		})),
	};
}

/** What to tell someone whose file lacks a column that every row needs. */
export function missingColumns(kind, columns) {
	const has = (...fields) => columns.some(({ field }) => field && fields.includes(splitField(field).field));
	const locates = has("address", "city", "zip", "lat", "coordinates");
	if (kind === "facilities")
		return locates ? undefined : "No column was recognized as the address or coordinates.";
	if (!has("reference")) return "No column was recognized as the load's reference.";
	return locates || has("name", "savedName")
		? undefined
		: "No column was recognized as a stop's facility or address.";
}
