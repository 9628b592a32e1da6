import { runtime } from "../../config/runtime.js";
import { forbidden, notSignedIn } from "../../errors.js";
import { everyCompany } from "../../models/scope.js";
import { hashPassword, verifyPassword } from "../../workers/pools.js";
import { getPasswordAllowances, signUps } from "./accountAllowances.js";
import { guess, spend } from "./allowance.js";
import { findInvite, redeemInvite } from "./inviteService.js";
import { refuseTakenEmail } from "./profileService.js";
import { startSession } from "./sessionService.js";
import { userJson } from "./teamService.js";

const noMatch = () => notSignedIn("That e-mail address and password don't match.");

export async function createAccount({ email, password, name, companyName, inviteCode }, address) {
	if (companyName && runtime.settings.NEW_COMPANIES === "closed") {
		throw forbidden("This server takes no new companies. Ask your dispatcher for an invite code.");
	}
	const invite = inviteCode && (await findInvite(inviteCode, address));
	await spend(signUps(address));
	const passwordHash = await hashPassword(password);
	return everyCompany.transaction(async tx => {
		const companyId = invite?.companyId ?? (await tx.companies.create({ name: companyName })).id;
		const role = invite?.role ?? "dispatcher";
		const user = await tx.users
			.create({ companyId, role, name, email, passwordHash })
			.catch(refuseTakenEmail);
		if (invite) await redeemInvite(tx, invite, user);
		return { token: await startSession(tx, user), user: userJson(user) };
	});
}

export async function checkCredentials({ email, password }, address) {
	const { id, passwordHash } = (await everyCompany.users.findOne({ where: { email } })) ?? {};
	if (!(await guess(getPasswordAllowances(email, address), () => verifyPassword(password, passwordHash))))
		throw noMatch();
	return everyCompany.transaction(async tx => {
		// Read again under a lock: a password that was changed during the check must start no session.
		const user = await tx.users.findOne({ where: { id, passwordHash }, lock: "SHARE" });
		if (!user) throw noMatch();
		if (user.deactivatedAt)
			throw notSignedIn("This account is deactivated. Ask your dispatcher to reactivate it.");
		return { token: await startSession(tx, user), user: userJson(user) };
	});
}
