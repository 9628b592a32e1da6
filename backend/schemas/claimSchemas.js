import { AGE_BANDS, CLAIM_STATUS_LABELS, MARKED_STATUSES } from "@docktally/rules/claimLedger";
import { MAX } from "@docktally/rules/limits";
import { DAY, toMs } from "@docktally/rules/units";
import { z } from "zod";
import { cents, clearable, email, id, name, searchQuery, text, time } from "./basics.js";
import { policySchema } from "./policySchema.js";
import { weeksQuery } from "./reportSchemas.js";

// More would push the amount off the packet's first page.
const MOST_LINES = 6;

const note = text(MAX.noteLength);
const pastTime = time.refine(at => toMs(at) <= Date.now() + DAY, "This is in the future.");
const addressLines = text(MAX.addressLength).refine(
	value => value.split("\n").length <= MOST_LINES,
	`Use at most ${MOST_LINES} lines.`,
);

export const companyBody = z.object({
	name: name.optional(),
	address: clearable(addressLines),
	phone: clearable(text(MAX.referenceLength)),
	mcNumber: clearable(
		z
			.string()
			.trim()
			.overwrite(value => value.replace(/^MC[\s#-]*/i, ""))
			.regex(/^\d{1,8}$/, "Enter up to 8 digits, such as 123456."),
	),
	payTo: clearable(addressLines),
});

export const claimBody = z.object({ loadId: id });

export const moveBody = z.object({
	revision: z
		.int()
		.optional()
		.describe("The revision that was acted on. If the claim has moved on, the answer is 409."),
	note: clearable(note),
});

export const mailBody = moveBody.extend({ to: email.optional() });

export const statusBody = moveBody.extend({ status: z.enum(MARKED_STATUSES) });

export const paymentBody = moveBody.extend({
	cents: cents.min(1, "Enter the amount that was paid."),
	at: pastTime.optional(),
});

const correctionBody = moveBody.omit({ note: true }).extend({ reason: note });

export const termsCorrectionBody = correctionBody.extend({ policy: policySchema });

export const timesCorrectionBody = correctionBody.extend({
	stopId: id,
	arrivedAt: pastTime.nullish(),
	checkedInAt: pastTime.nullish(),
	atDoorAt: pastTime.nullish(),
	departedAt: pastTime.nullish(),
	appointmentAt: time.nullish(),
	appointmentEndAt: time.nullish(),
});

export const claimQuery = searchQuery.extend({
	status: z.enum([...Object.keys(CLAIM_STATUS_LABELS), "unpaid"]).optional(),
	age: z.enum(Object.keys(AGE_BANDS)).optional().describe("Only unpaid claims of this age."),
	customerId: id.optional(),
});

export const ledgerExportQuery = claimQuery.omit({ limit: true, cursor: true }).extend({
	utcOffsetMinutes: weeksQuery.shape.utcOffsetMinutes.describe("Dates are written this far ahead of UTC."),
});
