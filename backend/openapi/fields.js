import { z } from "zod";

export const text = z.string();
export const id = z.string();
export const time = z.iso.datetime();

/** Several fields of one type. */
export const all = (type, ...names) => Object.fromEntries(names.map(name => [name, type]));

export const listOf = item =>
	z.object({
		items: z.array(item),
		nextCursor: text.nullable().describe("The next page's cursor, or null on the last page."),
	});
