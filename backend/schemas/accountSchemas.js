import { PASSWORD_LENGTH, ROLES } from "@docktally/rules/limits";
import { z } from "zod";
import { anyText, clearable, email, name, searchQuery } from "./basics.js";

const newPassword = z
	.string()
	.min(PASSWORD_LENGTH.min)
	.refine(value => Buffer.byteLength(value) <= PASSWORD_LENGTH.max, "Use a shorter password.");

const typedPassword = z.string().min(1).max(1000);

// People type a code as they heard it: in any letter case, with spaces or dashes.
const code = anyText(20)
	.overwrite(typed => typed.replace(/[\s-]/g, "").toUpperCase())
	.min(1);

export const signUpBody = z
	.object({
		email,
		password: newPassword,
		name,
		companyName: clearable(name),
		inviteCode: clearable(code),
	})
	.superRefine((body, context) => {
		if (Boolean(body.companyName) !== Boolean(body.inviteCode)) return;
		const fields = ["companyName", "inviteCode"];
		const blankFields = fields.filter(field => body[field] === null);
		if (blankFields.length === 1) {
			context.addIssue({ code: "custom", path: blankFields, message: "This is required." });
			return;
		}
		const message = "Give either a company name or an invite code.";
		for (const field of fields) context.addIssue({ code: "custom", path: [field], message });
	});

export const signInBody = z.object({ email, password: typedPassword });

export const forgotBody = z.object({ email });

export const resetBody = z.object({ email, code, password: newPassword });

export const confirmationBody = z.object({ currentPassword: typedPassword });

export const passwordBody = confirmationBody.extend({ password: newPassword });

export const profileBody = z.object({
	name: name.optional(),
	email: email.optional(),
	remindersOn: z.boolean().optional(),
	currentPassword: clearable(typedPassword).describe("Needed to change the e-mail address."),
});

export const inviteBody = z.object({ role: z.enum(ROLES) });

export const keyBody = z.object({ name });

export const userQuery = searchQuery.extend({
	role: z.enum(ROLES).optional(),
	status: z.enum(["active", "deactivated"]).default("active"),
});
