import { z } from "zod";
import { pageQuery, time } from "./basics.js";

const MOST_OFFSET_MINUTES = 14 * 60;

export const periodQuery = z
	.object({ from: time, to: time.describe("The first moment after the period.") })
	.refine(({ from, to }) => from < to, { path: ["to"], error: "A period ends after it starts." });

export const reportQuery = periodQuery.safeExtend({
	limit: pageQuery.shape.limit,
	cursor: z.coerce.number().int().min(0).default(0),
});

export const weeksQuery = reportQuery.safeExtend({
	utcOffsetMinutes: z.coerce
		.number()
		.int()
		.min(-MOST_OFFSET_MINUTES)
		.max(MOST_OFFSET_MINUTES)
		.default(0)
		.describe("Weeks start at midnight on Monday, this far ahead of UTC."),
});
