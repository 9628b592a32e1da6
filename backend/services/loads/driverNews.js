import { loadNews } from "@docktally/rules/loadNews";
import { OPEN_STATUSES } from "@docktally/rules/loadStatus";
import { laneLabel } from "@docktally/rules/labels";
import { MINUTE } from "@docktally/rules/units";
import { Op } from "sequelize";
import { runtime } from "../../config/runtime.js";
import { enqueue } from "../../jobs/enqueue.js";
import { deliverMail } from "../mailService.js";
import { idsByDriver } from "./loadChanges.js";
import { findLoads } from "./loadReader.js";

const UNSEEN_AFTER_MS = 5 * MINUTE;

/** Queues a push for each load, and a mail for a new one that the phone then fails to fetch. */
export async function tellDrivers(tx, change, loads) {
	const where = { id: [...new Set(loads.map(load => load.driverId))], pushToken: { [Op.ne]: null } };
	const reachable = new Set(
		(await tx.users.findAll({ attributes: ["id"], where, raw: true })).map(user => user.id),
	);
	const pushes = loads
		.filter(load => reachable.has(load.driverId))
		.map(load => ({
			task: "sendPush",
			payload: { userId: load.driverId, ...loadNews(change, load) },
		}));
	const mails = idsByDriver(change === "assigned" ? loads : []).map(([driverId, loadIds]) => ({
		task: "mailUnseenLoads",
		payload: { driverId, loadIds },
		runAt: Date.now() + UNSEEN_AFTER_MS,
	}));
	return enqueue(tx, [...pushes, ...mails]);
}

export async function sendPush(scope, { userId, title, body, data }) {
	const { pushToken } = await scope.users.find(userId);
	if (pushToken) await runtime.pushSender.send(pushToken, title, body, data);
}

export async function mailUnseenLoads(scope, { driverId, loadIds }) {
	if (!runtime.mailer) return;
	const loads = await findLoads(scope, {
		where: { id: loadIds, driverId, status: OPEN_STATUSES, deliveredAt: null },
	});
	const driver = await scope.users.find(driverId);
	if (!loads.length || driver.deactivatedAt) return;
	await deliverMail(scope, {
		to: driver.email,
		subject: loads.length > 1 ? `${loads.length} new loads` : loadNews("assigned", loads[0]).title,
		text: [
			`${driver.name}, open Docktally on your phone so that it can record your arrival for:`,
			loads.map(load => `${load.reference}: ${laneLabel(load)}`).join("\n"),
		].join("\n\n"),
	});
}
