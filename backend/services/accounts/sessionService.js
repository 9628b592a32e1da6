import { DAY } from "@docktally/rules/units";
import { Op } from "sequelize";
import { everyCompany } from "../../models/scope.js";
import { disconnect, sessionRoom } from "../broadcast.js";
import { hashSecret, newToken } from "./secrets.js";

// Counted from a session's last use.
const SESSION_LIFE_MS = 180 * DAY;
const IDLE_AFTER_MS = 2 * DAY;
const MAX_IDLE_SESSIONS = 50;

const nextExpiry = () => new Date(Date.now() + SESSION_LIFE_MS);

export async function startSession(scope, user) {
	const token = newToken();
	await scope.sessions.create({
		companyId: user.companyId,
		userId: user.id,
		tokenHash: hashSecret(token),
		expiresAt: nextExpiry(),
	});
	return token;
}

/** Who holds this session token or API key: `{id, companyId, role, sessionId?}`, or null. */
export async function findActor(token) {
	const [{ actor }] = await everyCompany.select("SELECT find_actor($1, $2) AS actor", [
		hashSecret(token),
		nextExpiry(),
	]);
	return actor;
}

/** Ends these sessions of a user, with their sockets and the pushes to their phone. */
async function endSessions(tx, userId, ids) {
	await tx.users.update({ pushToken: null }, { id: userId, pushSessionId: ids });
	await tx.sessions.destroy({ id: ids });
	// An empty list of rooms would mean everyone.
	if (ids.length) disconnect(tx, ids.map(sessionRoom));
}

export const endSession = scope =>
	scope.transaction(tx => endSessions(tx, tx.actor.id, [tx.actor.sessionId]));

/** Ends a user's sessions and reset codes, but for the session that is `kept`. */
export async function endAccess(tx, userId, kept = null) {
	const where = { userId, id: { [Op.ne]: kept } };
	const ids = (await tx.sessions.findAll({ attributes: ["id"], where, raw: true })).map(({ id }) => id);
	await endSessions(tx, userId, ids);
	await tx.wholeCompany.resetCodes.destroy({ userId });
}

/** Deletes all but the latest MAX_IDLE_SESSIONS of each user's sessions that are unused for IDLE_AFTER_MS. */
export const deleteExcessSessions = () =>
	everyCompany.select(
		`DELETE FROM sessions USING (
			SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY expires_at DESC) FROM sessions WHERE expires_at < $1
		) idle WHERE idle.id = sessions.id AND idle.row_number > $2`,
		[new Date(nextExpiry().getTime() - IDLE_AFTER_MS), MAX_IDLE_SESSIONS],
	);
