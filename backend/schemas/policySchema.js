import { INCREMENTS, MAX, ROUNDINGS, START_BASES, STARTING_POLICY } from "@docktally/rules/limits";
import { z } from "zod";
import { cents } from "./basics.js";

const minutes = z.int().min(0).max(MAX.termMinutes);
const longMinutes = z.int().min(0).max(MAX.longTermMinutes);

const tiers = z
	.array(z.strictObject({ afterMinutes: longMinutes.min(1), ratePerHourCents: cents }))
	.max(MAX.tiers)
	.superRefine((list, context) => {
		const index = list.findIndex((tier, at) => at > 0 && tier.afterMinutes <= list[at - 1].afterMinutes);
		if (index < 0) return;
		const message = "Each tier must start later than the one before.";
		context.addIssue({ code: "custom", path: [index, "afterMinutes"], message });
	});

const withoutBlanks = policy =>
	Object.fromEntries(Object.entries(policy).filter(([, term]) => term !== null && term?.length !== 0));

// Strict, because a misspelt term that was dropped would price the load wrongly.
export const policySchema = z
	.strictObject({
		freeMinutes: minutes.default(STARTING_POLICY.freeMinutes),
		ratePerHourCents: cents,
		// The OpenAPI generator reads only the first value of a literal.
		incrementMinutes: z.literal(INCREMENTS).meta({ enum: INCREMENTS }),
		startBasis: z.enum(START_BASES),
		rounding: z.enum(ROUNDINGS).nullish(),
		minimumMinutes: minutes.nullish(),
		lateGraceMinutes: minutes.nullish(),
		tiers: tiers.nullish(),
		maxMinutesPerStop: longMinutes.nullish(),
		maxCentsPerStop: cents.nullish(),
		maxCentsPerLoad: cents.nullish(),
		layover: z.strictObject({ afterMinutes: longMinutes.min(1), cents }).nullish(),
	})
	.overwrite(withoutBlanks)
	.meta({ id: "Policy" });
