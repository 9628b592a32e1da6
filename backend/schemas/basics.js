import { formatMoney } from "@docktally/rules/format";
import { MAX } from "@docktally/rules/limits";
import { toIso } from "@docktally/rules/units";
import { z } from "zod";

const whenGiven = message => ({ error: issue => (issue.input ? message : undefined) });

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const isStorable = value => !value.includes("\0") && value.isWellFormed();

/** Trimmed text that may be empty. */
export const anyText = max =>
	z.string().trim().max(max).refine(isStorable, "Remove the unprintable characters.");

export const text = max => anyText(max).min(1);

/** A field that may be left out, or cleared with null or an empty string. */
export const clearable = schema =>
	z.preprocess(value => (value === "" ? null : value), schema.nullish()).optional();

/** An optional field for which null or an empty string means the same as leaving it out. */
export const makeOmittable = schema =>
	z.preprocess(value => (value === null || value === "" ? undefined : value), schema.optional()).optional();

export const id = z.guid(whenGiven("That was not found.")).toLowerCase();

export const name = text(MAX.nameLength);

export const email = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.regex(z.regexes.email, whenGiven("Enter an e-mail address, such as name@example.com."));

export const cents = z
	.int(whenGiven("Enter an amount of money."))
	.min(0, "The amount can't be negative.")
	.max(MAX.cents, `Enter at most ${formatMoney(MAX.cents)}.`);

// ISO 8601 also allows "08:00Z" and "-0600", which Java and strftime write.
const toRfc3339 = value =>
	value.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00").replace(/([+-]\d\d)(\d\d)$/, "$1:$2");

/** An ISO 8601 time with any offset, converted to UTC. */
export const time = z
	.string()
	.overwrite(toRfc3339)
	.check(
		z.iso.datetime({ offset: true, abort: true, ...whenGiven("Enter a time such as 2027-01-05T14:00:00Z.") }),
	)
	.refine(value => value >= "1900" && value < "2200", "Enter a year from 1900 to 2199.")
	.overwrite(value => (Number.isNaN(Date.parse(value)) ? value : toIso(value)))
	.meta({ format: "date-time" });

export const pageQuery = z.object({
	limit: z.coerce.number().int().min(1).max(MAX.pageSize).default(50),
	cursor: z.guid("Use the nextCursor of the page before.").optional(),
});

export const searchQuery = pageQuery.extend({ q: anyText(MAX.addressLength).optional() });
