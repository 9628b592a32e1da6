import { LOAD_STATUSES, MAX, STOP_TYPES } from "@docktally/rules/limits";
import { z } from "zod";
import { clearable, email, id, name, makeOmittable, pageQuery, searchQuery, text, time } from "./basics.js";
import { policySchema } from "./policySchema.js";

const plannedStop = z
	.object({
		id: makeOmittable(id),
		type: z.enum(STOP_TYPES),
		facilityId: id,
		appointmentAt: time.nullable().default(null),
		appointmentEndAt: time.nullable().default(null),
	})
	.refine(({ appointmentAt: from, appointmentEndAt: to }) => !to || (from && to >= from), {
		path: ["appointmentEndAt"],
		error: "A window ends after its appointment starts.",
	});

const billing = z.object({
	customerId: clearable(id),
	customerReference: clearable(text(MAX.referenceLength)),
	contactName: clearable(name),
	contactEmail: clearable(email),
});

const billingWas = billing
	.optional()
	.describe("The billing that was edited. If it has changed since, the answer is 409.");

export const billingBody = billing.extend({ billingWas });

export const loadBody = z.object({
	reference: text(MAX.referenceLength),
	driverId: id,
	policy: policySchema,
	stops: z.array(plannedStop).min(1, "Add at least one stop.").max(MAX.stopsPerLoad),
	...billing.shape,
});

export const newLoadBody = loadBody.extend({
	id: makeOmittable(z.guid("Use a UUID.").toLowerCase()).describe(
		"A UUID of your choosing, so that a retry makes no second load.",
	),
});

export const loadEditBody = loadBody.extend({
	revision: z
		.int()
		.optional()
		.describe("The revision that was edited. If the load has moved on, the answer is 409."),
	billingWas,
});

export const loadFilter = z.object({ status: z.enum(LOAD_STATUSES).optional(), q: searchQuery.shape.q });

export const loadQuery = pageQuery.extend({
	...loadFilter.shape,
	ids: z
		.string()
		.transform(list => list.split(","))
		.pipe(z.array(id).max(MAX.pageSize))
		.optional()
		.describe("Only these loads, separated by commas."),
});

const snapshot = z.object({ next: z.int(), running: z.array(z.int()) });
const position = z.object({
	since: snapshot.optional(),
	until: snapshot.optional(),
	after: z.object({ changedIn: z.int(), id }).optional(),
});

function readPosition(cursor, context) {
	try {
		return position.parse(JSON.parse(Buffer.from(cursor, "base64url")));
	} catch {
		context.addIssue("Use the cursor of an earlier answer.");
	}
}

export const changesQuery = pageQuery.extend({
	cursor: z.string().transform(readPosition).optional().describe("The resumeCursor of the last answer."),
});
