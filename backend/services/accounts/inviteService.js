import { DAY } from "@docktally/rules/units";
import { Op } from "sequelize";
import { badField, notFound } from "../../errors.js";
import { everyCompany } from "../../models/scope.js";
import { getInviteCodeAllowances } from "./accountAllowances.js";
import { guess } from "./allowance.js";
import { newCode } from "./secrets.js";

const INVITE_LIFE_MS = 7 * DAY;

const usable = () => ({ usedBy: null, expiresAt: { [Op.gt]: new Date() } });

const wrongCode = () =>
	badField("inviteCode", "This code is wrong, used or expired. Ask your dispatcher for a new one.");

export const createInvite = (scope, role) =>
	scope.invites.create({ code: newCode(), role, expiresAt: Date.now() + INVITE_LIFE_MS });

export const pageOfInvites = (scope, paging) =>
	scope.invites.page(paging, { by: "expiresAt", descending: true, where: usable(), raw: true });

export async function revokeInvite(scope, id) {
	if (!(await scope.invites.destroy({ id, usedBy: null }))) throw notFound("invite");
}

export async function findInvite(code, address) {
	const where = { code, ...usable() };
	const invite = await guess(getInviteCodeAllowances(address), () => everyCompany.invites.findOne({ where }));
	if (!invite) throw wrongCode();
	return invite;
}

/** Of two people who race for one code, the second is refused here. */
export async function redeemInvite(tx, { id }, user) {
	const [redeemed] = await tx.invites.update({ usedBy: user.id }, { id, ...usable() });
	if (!redeemed) throw wrongCode();
}
