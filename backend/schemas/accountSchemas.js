import { PASSWORD_LENGTH, ROLES } from "@docktally/rules/limits";
import { z } from "zod";
import { clearable, email, name, searchQuery, text } from "./basics.js";

const newPassword = z
	.string()
	.min(PASSWORD_LENGTH.min)
	.refine(value => Buffer.byteLength(value) <= PASSWORD_LENGTH.max, "Use a shorter password.");

export const signUpBody = z
	.object({
		email,
		password: newPassword,
		name,
		companyName: clearable(name),
		inviteCode: clearable(text(20).toUpperCase()),
	})
	.superRefine(({ companyName, inviteCode }, context) => {
		if (Boolean(companyName) !== Boolean(inviteCode)) return;
		const message = "Give either a company name or an invite code.";
		for (const field of ["companyName", "inviteCode"])
			context.addIssue({ code: "custom", path: [field], message });
	});

export const signInBody = z.object({ email, password: z.string().min(1).max(1000) });

export const inviteBody = z.object({ role: z.enum(ROLES) });

export const userQuery = searchQuery.extend({ role: z.enum(ROLES).optional() });
