import { randomInt } from "node:crypto";
import { DAY } from "@docktally/rules/units";
import { Op } from "sequelize";
import { badField } from "../../errors.js";

const INVITE_LIFE_MS = 7 * DAY;

// Without 0, 1, I, L and O, which are misread over the phone.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const newCode = () => Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

export const createInvite = (scope, role) =>
	scope.invites.create({ code: newCode(), role, expiresAt: Date.now() + INVITE_LIFE_MS });

export async function lockUsableInvite(tx, code) {
	const where = { code, usedBy: null, expiresAt: { [Op.gt]: new Date() } };
	const invite = await tx.invites.findOne({ where, lock: true });
	if (!invite)
		throw badField("inviteCode", "This code is wrong, used or expired. Ask your dispatcher for a new one.");
	return invite;
}
