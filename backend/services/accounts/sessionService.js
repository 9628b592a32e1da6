import { DAY } from "@docktally/rules/units";
import { Op } from "sequelize";
import { everyCompany } from "../../models/scope.js";
import { disconnect, sessionRoom } from "../broadcast.js";
import { hashSecret, newToken } from "./secrets.js";

// Counted from a session's last use.
const SESSION_LIFE_MS = 180 * DAY;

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

export const endSession = scope =>
	scope.transaction(async tx => {
		const { id, sessionId } = tx.actor;
		await tx.users.update({ pushToken: null }, { id });
		await tx.sessions.destroy({ id: sessionId });
		disconnect(tx, sessionRoom(sessionId));
	});

/** Ends a user's sessions, sockets and reset codes, but for the session that is `kept`. */
export async function endAccess(tx, userId, kept = null) {
	const where = { userId, id: { [Op.ne]: kept } };
	const ended = await tx.sessions.findAll({ attributes: ["id"], where, raw: true });
	await tx.sessions.destroy(where);
	await tx.wholeCompany.resetCodes.destroy({ userId });
	// An empty list of rooms would mean everyone.
	if (ended.length)
		disconnect(
			tx,
			ended.map(session => sessionRoom(session.id)),
		);
}
