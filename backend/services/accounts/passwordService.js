import { badField } from "../../errors.js";
import { scopeOf } from "../../models/scope.js";
import { hashPassword, verifyPassword } from "../../workers/pools.js";
import { currentPasswordGuesses } from "./accountAllowances.js";
import { guess } from "./allowance.js";
import { endAccess } from "./sessionService.js";

/** Refuses with a 400, since a 401 would sign the app out. */
export async function confirmPassword(scope, password) {
	const { id, passwordHash } = await scope.users.find(scope.actor.id);
	if (!(await guess(currentPasswordGuesses(id), () => verifyPassword(password, passwordHash)))) {
		throw badField("currentPassword", "That is not your current password.");
	}
}

export async function changePassword(scope, { currentPassword, password }) {
	await confirmPassword(scope, currentPassword);
	const passwordHash = await hashPassword(password);
	await scope.transaction(async tx => {
		await tx.users.update({ passwordHash }, { id: tx.actor.id });
		await endAccess(tx, tx.actor.id, tx.actor.sessionId);
	});
}

/** Sets a forgotten password, and signs the user out everywhere. */
export async function replacePassword({ id, companyId }, password) {
	const passwordHash = await hashPassword(password);
	await scopeOf({ companyId }).transaction(async tx => {
		await tx.users.update({ passwordHash }, { id });
		await endAccess(tx, id);
	});
}
