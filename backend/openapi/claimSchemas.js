import { CLAIM_STATUS_LABELS } from "@docktally/rules/claimLedger";
import { z } from "zod";
import { all, id, text, time } from "./fields.js";
import { loadWithRecord } from "./recordSchemas.js";

export const claim = z
	.object({
		...all(id, "id", "loadId"),
		status: z.enum(Object.keys(CLAIM_STATUS_LABELS)),
		...all(z.int(), "number", "cents", "paidCents"),
		createdAt: time,
		...all(time.nullable(), "sentAt", "paidAt"),
	})
	.meta({ id: "Claim" });

const entry = z
	.object({
		id,
		kind: text,
		at: time,
		cents: z.int().nullable(),
		...all(text.nullable(), "note", "recipient", "copiedTo"),
	})
	.meta({ id: "ClaimEntry" });

export const claimWithRecord = z
	.object({
		...claim.shape,
		revision: z.int(),
		load: loadWithRecord.omit({ claim: true, updatedAt: true }).describe("Frozen once the claim is sent."),
		entries: z.array(entry).describe("The claim's ledger, oldest first."),
	})
	.meta({ id: "ClaimWithRecord" });
