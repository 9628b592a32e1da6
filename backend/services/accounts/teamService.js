import { Op } from "sequelize";
import { containing } from "../../models/scope.js";

// A deleted account is deactivated too, but has no e-mail address and never comes back.
const DEACTIVATED = { deactivatedAt: { [Op.ne]: null }, email: { [Op.ne]: null } };

export const userJson = ({ id, companyId, role, name, email, remindersOn, tracking, deactivatedAt }) => ({
	id,
	companyId,
	role,
	name,
	email,
	remindersOn,
	tracking,
	deactivatedAt,
});

export async function pageOfUsers(scope, { role, status, q, ...paging }) {
	const where = {
		...(status === "deactivated" ? DEACTIVATED : { deactivatedAt: null }),
		...(role && { role }),
		...(q && { [Op.or]: [{ name: containing(q) }, { email: containing(q) }] }),
	};
	const page = await scope.users.page(paging, { by: "name", where, raw: true });
	return { ...page, items: page.items.map(userJson) };
}
