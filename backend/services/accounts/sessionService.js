import { hash, randomBytes } from "node:crypto";
import { DAY } from "@docktally/rules/units";
import { everyCompany } from "../../models/scope.js";
import { disconnect, sessionRoom } from "../broadcast.js";

const SESSION_LIFE_MS = 180 * DAY;

const hashToken = token => hash("sha256", token);

export async function startSession(scope, user) {
	const token = randomBytes(32).toString("base64url");
	await scope.sessions.create({
		companyId: user.companyId,
		userId: user.id,
		tokenHash: hashToken(token),
		expiresAt: Date.now() + SESSION_LIFE_MS,
	});
	return token;
}

/** Who holds this token: `{id, companyId, role, sessionId}`, or undefined. */
export async function findActor(token) {
	const [actor] = await everyCompany.select(
		`SELECT users.id, users.company_id AS "companyId", users.role, sessions.id AS "sessionId"
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE token_hash = $1 AND expires_at > now() AND deactivated_at IS NULL`,
		[hashToken(token)],
	);
	return actor;
}

export async function endSession(scope) {
	await scope.sessions.destroy({ id: scope.actor.sessionId });
	disconnect(scope, sessionRoom(scope.actor.sessionId));
}
