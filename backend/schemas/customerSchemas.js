import { MAX } from "@docktally/rules/limits";
import { z } from "zod";
import { clearable, email, name, searchQuery } from "./basics.js";
import { policySchema } from "./policySchema.js";

const HOURS_IN_A_YEAR = 8760;

export const customerBody = z.object({
	name,
	email: email.describe("Where claims go, and notices too unless noticeEmail is set."),
	noticeEmail: clearable(email),
	policy: policySchema.nullish().describe("The terms that a new load for this customer starts with."),
	noticesOn: z.boolean().optional().describe("Whether the customer is mailed about detention. Off at first."),
	noticeLeadMinutes: z.int().min(0).max(MAX.termMinutes).optional(),
	claimWindowHours: z.int().min(1).max(HOURS_IN_A_YEAR).nullish(),
});

export const customerChangeBody = customerBody.partial();

export const customerQuery = searchQuery.extend({
	show: z.enum(["incomplete"]).optional().describe("Only the customers that have no e-mail address yet."),
});
