import { isOpen } from "@docktally/rules/loadStatus";
import { DAY } from "@docktally/rules/units";
import { Op } from "sequelize";
import { everyCompany } from "../../models/scope.js";
import { broadcast, officeRoom } from "../broadcast.js";
import { findLoadPageJson } from "./loadPage.js";
import { findLoads } from "./loadReader.js";

// Long enough to add the POD with no signal, and to be reminded of it.
const KEPT_AFTER_CLOSING_MS = 2 * DAY;
const KEPT_AFTER_ASKING_MS = 7 * DAY;
const HISTORY_DAYS = 30;

const within = ms => ({ [Op.gt]: new Date(Date.now() - ms) });

function tellOffice(scope, loads) {
	const ids = loads.map(load => load.id);
	if (ids.length) broadcast(scope, officeRoom(scope.actor.companyId), "loads:changed", { ids });
}

/** What a driver's phone keeps: loads that are open, just closed or short of paperwork. They now count as delivered. */
export async function deliverLoads(scope) {
	const kept = [
		{ closedAt: null },
		{ closedAt: within(KEPT_AFTER_CLOSING_MS) },
		{ paperworkAskedAt: within(KEPT_AFTER_ASKING_MS) },
	];
	const loads = await findLoads(scope, { where: { [Op.or]: kept }, order: [["createdAt", "ASC"]] });
	const fresh = loads.filter(load => isOpen(load) && !load.deliveredAt);
	if (fresh.length) {
		const revisions = fresh.map(({ id, revision }) => ({ id, revision }));
		tellOffice(scope, await scope.loads.update({ deliveredAt: new Date() }, { [Op.or]: revisions }));
	}
	return loads;
}

export const findHistoryPageJson = (scope, paging) =>
	findLoadPageJson(scope, { ...paging, status: "completed" }, "closed_at");

export async function historyTotals(scope) {
	const [totals] = await scope.select(
		`SELECT count(*) AS "loadCount",
			coalesce(sum(detention_minutes_total), 0)::bigint AS minutes,
			coalesce(sum(detention_cents_total), 0)::bigint AS cents
		FROM loads WHERE status = 'completed' AND closed_at >= $1`,
		[new Date(Date.now() - HISTORY_DAYS * DAY)],
	);
	return { days: HISTORY_DAYS, ...totals };
}

/** Saves whether the driver's phone can track, and where its pushes go. */
export async function savePhone(scope, phone) {
	const { pushToken, tracking } = phone;
	const { id, sessionId } = scope.actor;
	// A phone that changed hands must not go on getting its last owner's loads.
	if (pushToken) await everyCompany.users.update({ pushToken: null }, { pushToken, id: { [Op.ne]: id } });
	await scope.users.update({ ...phone, ...(pushToken && { pushSessionId: sessionId }) }, { id });
	if (tracking)
		tellOffice(scope, await scope.loads.findAll({ attributes: ["id"], where: { closedAt: null } }));
}
