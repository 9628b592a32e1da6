import { UniqueConstraintError } from "sequelize";
import { badField, conflict } from "../../errors.js";
import { confirmPassword } from "./passwordService.js";
import { userJson } from "./teamService.js";

const EMAIL_TAKEN = "An account with this e-mail address already exists.";

export function refuseTakenEmail(error) {
	throw error instanceof UniqueConstraintError ? conflict(EMAIL_TAKEN, { email: EMAIL_TAKEN }) : error;
}

export async function readProfile(scope) {
	const user = await scope.users.find(scope.actor.id, {
		include: { association: "company", attributes: ["name"] },
	});
	return { ...userJson(user), companyName: user.company.name };
}

export async function editProfile(scope, { currentPassword, ...changes }) {
	const { id, email } = await scope.users.find(scope.actor.id);
	// Whoever holds the address can reset the password, so an unlocked phone is not enough to change it.
	if (changes.email && changes.email !== email) {
		if (!currentPassword)
			throw badField("currentPassword", "Enter your password to change your e-mail address.");
		await confirmPassword(scope, currentPassword);
		await scope.wholeCompany.resetCodes.destroy({ userId: id });
	}
	await scope.users.update(changes, { id, deactivatedAt: null }).catch(refuseTakenEmail);
	return readProfile(scope);
}
