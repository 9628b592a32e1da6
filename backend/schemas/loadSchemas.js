import { LOAD_STATUSES, MAX, STOP_TYPES } from "@docktally/rules/limits";
import { z } from "zod";
import { clearable, email, id, name, searchQuery, text, time } from "./basics.js";
import { policySchema } from "./policySchema.js";

const plannedStop = z
	.object({
		id: id.optional(),
		type: z.enum(STOP_TYPES),
		facilityId: id,
		appointmentAt: time.nullable().default(null),
		appointmentEndAt: time.nullable().default(null),
	})
	.refine(({ appointmentAt: from, appointmentEndAt: to }) => !to || (from && to >= from), {
		path: ["appointmentEndAt"],
		error: "A window ends after its appointment starts.",
	});

export const billingBody = z.object({
	customerId: clearable(id),
	customerReference: clearable(text(MAX.referenceLength)),
	contactName: clearable(name),
	contactEmail: clearable(email),
});

export const loadBody = z.object({
	reference: text(MAX.referenceLength),
	driverId: id,
	policy: policySchema,
	stops: z.array(plannedStop).min(1, "Add at least one stop.").max(MAX.stopsPerLoad),
	...billingBody.shape,
});

export const loadEditBody = loadBody.extend({
	revision: z
		.int()
		.optional()
		.describe("The revision that was edited. If the load has moved on, the answer is 409."),
});

export const loadQuery = searchQuery.extend({ status: z.enum(LOAD_STATUSES).optional() });
