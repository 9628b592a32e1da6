import { UniqueConstraintError } from "sequelize";
import { conflict, notSignedIn } from "../../errors.js";
import { everyCompany } from "../../models/scope.js";
import { hashPassword, passwordMatches } from "../../workers/pools.js";
import { lockUsableInvite } from "./inviteService.js";
import { startSession } from "./sessionService.js";
import { userJson } from "./teamService.js";

const EMAIL_TAKEN = "An account with this e-mail address already exists.";

export async function createAccount({ email, password, name, companyName, inviteCode }) {
	const passwordHash = await hashPassword(password);
	return everyCompany.transaction(async tx => {
		const invite = inviteCode && (await lockUsableInvite(tx, inviteCode));
		const companyId = invite?.companyId ?? (await tx.companies.create({ name: companyName })).id;
		const role = invite?.role ?? "dispatcher";
		const user = await tx.users.create({ companyId, role, name, email, passwordHash }).catch(error => {
			throw error instanceof UniqueConstraintError ? conflict(EMAIL_TAKEN, { email: EMAIL_TAKEN }) : error;
		});
		if (invite) await tx.invites.update({ usedBy: user.id }, { id: invite.id });
		return { token: await startSession(tx, user), user: userJson(user) };
	});
}

export async function checkCredentials({ email, password }) {
	const user = await everyCompany.users.findOne({ where: { email, deactivatedAt: null } });
	if (!(await passwordMatches(password, user?.passwordHash))) {
		throw notSignedIn("That e-mail address and password don't match.");
	}
	return { token: await startSession(everyCompany, user), user: userJson(user) };
}
