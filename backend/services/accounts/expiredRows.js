import { Op } from "sequelize";
import { everyCompany } from "../../models/scope.js";
import { deleteExcessSessions } from "./sessionService.js";

// The queue keeps a job that has used all its attempts, and with it the text of a mail.
const DELETE_FAILED_JOBS = `SELECT count(*) FROM graphile_worker.complete_jobs(
	ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL)
)`;

export async function clearExpiredRows() {
	for (const table of [everyCompany.sessions, everyCompany.resetCodes, everyCompany.invites]) {
		await table.destroy({ expiresAt: { [Op.lt]: new Date() } });
	}
	await deleteExcessSessions();
	await everyCompany.select(DELETE_FAILED_JOBS);
}
