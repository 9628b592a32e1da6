import { Op } from "sequelize";
import { containing } from "../../models/scope.js";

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

export async function pageOfUsers(scope, { role, q, ...paging }) {
	const where = {
		deactivatedAt: null,
		...(role && { role }),
		...(q && { [Op.or]: [{ name: containing(q) }, { email: containing(q) }] }),
	};
	const page = await scope.users.page(paging, { by: "name", where, raw: true });
	return { ...page, items: page.items.map(userJson) };
}
