import { Op } from "sequelize";
import { everyCompany } from "../../models/scope.js";

export async function clearExpiredRows() {
	for (const table of [everyCompany.sessions, everyCompany.resetCodes, everyCompany.invites]) {
		await table.destroy({ expiresAt: { [Op.lt]: new Date() } });
	}
}
