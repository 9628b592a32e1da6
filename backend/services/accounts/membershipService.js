import { Op } from "sequelize";
import { conflict, notFound, notSignedIn } from "../../errors.js";
import { confirmPassword } from "./passwordService.js";
import { endAccess } from "./sessionService.js";
import { userJson } from "./teamService.js";

const NO_LOGIN = { email: null, passwordHash: null, tracking: null };

/** Changes to a team take turns, so that two dispatchers can't each leave, or remove the other, at once. */
const changeTeam = (scope, change) =>
	scope.wholeCompany.transaction(async tx => {
		await tx.companies.find(tx.actor.companyId, { lock: "NO KEY UPDATE" });
		const actor = await tx.users.find(scope.actor.id);
		if (actor.deactivatedAt) throw notSignedIn();
		return change(tx);
	});

async function updateMember(tx, id, values) {
	const [member] = await tx.users.update(values, { id, email: { [Op.ne]: null } });
	if (!member) throw notFound("member");
	return userJson(member);
}

async function shutOut(tx, id, values) {
	const member = await updateMember(tx, id, { deactivatedAt: new Date(), pushToken: null, ...values });
	await endAccess(tx, id);
	return member;
}

export const deactivateMember = (scope, id) =>
	changeTeam(scope, async tx => {
		if (id === scope.actor.id) throw conflict("You can't deactivate yourself. Ask another dispatcher.");
		const member = await shutOut(tx, id);
		// A dispatcher has seen the open codes, and could come back with one.
		if (member.role === "dispatcher") await tx.invites.destroy({ role: "dispatcher", usedBy: null });
		return member;
	});

export const reactivateMember = (scope, id) =>
	changeTeam(scope, tx => updateMember(tx, id, { deactivatedAt: null }));

async function closeCompany(tx, others) {
	// Invites go first: whoever is joining at this moment is then either refused or counted.
	await tx.invites.destroy({ usedBy: null });
	if (await tx.users.count({ where: others })) {
		throw conflict("You are the only dispatcher. Invite another, or deactivate the rest of the team first.");
	}
	await tx.apiKeys.destroy({});
	await tx.users.update(NO_LOGIN, { deactivatedAt: { [Op.ne]: null } });
}

/** Erases the login. The name stays on the company's records, which are evidence for its claims. */
export async function deleteAccount(scope, currentPassword) {
	await confirmPassword(scope, currentPassword);
	await changeTeam(scope, async tx => {
		const others = { id: { [Op.ne]: scope.actor.id }, deactivatedAt: null };
		if (!(await tx.users.count({ where: { ...others, role: "dispatcher" } }))) await closeCompany(tx, others);
		await shutOut(tx, scope.actor.id, NO_LOGIN);
	});
}
