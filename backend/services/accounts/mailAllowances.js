import { DAY } from "@docktally/rules/units";
import { Op } from "sequelize";
import { runtime } from "../../config/runtime.js";

const NEW_FOR_MS = 7 * DAY;
const MAILS_PER_MEMBER = 20;
const SHARES_FOR_NEW_COMPANIES = 4;

const DAILY = {
	perMs: DAY,
	message: "Today's e-mail allowance is used up. The server's operator can raise it.",
};

/**
 * What a company may send in a day to one `audience`, "team" or "outside", so that alerts never crowd out claims.
 * It grows with the fleet. New companies also draw on one shared allowance, so founding many gains little.
 */
export async function mailAllowances(scope, audience) {
	const { MAILS_PER_DAY } = runtime.settings;
	const settledMembers = await scope.wholeCompany.users.count({
		where: { deactivatedAt: null, createdAt: { [Op.lt]: new Date(Date.now() - NEW_FOR_MS) } },
	});
	const own = {
		...DAILY,
		key: ["mail", audience, scope.actor.companyId],
		most: MAILS_PER_DAY + MAILS_PER_MEMBER * settledMembers,
	};
	const shared = { ...DAILY, key: ["mail", audience], most: MAILS_PER_DAY * SHARES_FOR_NEW_COMPANIES };
	return settledMembers ? [own] : [own, shared];
}
