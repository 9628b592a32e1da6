import { isOpen } from "@docktally/rules/loadStatus";
import { phoneHealth } from "@docktally/rules/phoneHealth";
import { runtime } from "../../config/runtime.js";
import { conflict } from "../../errors.js";
import { enqueue } from "../../jobs/enqueue.js";
import { findLoad } from "../loads/loadReader.js";
import { queueMail, requireMail } from "../mailService.js";

function reminderFor(load) {
	if (!load.deliveredAt) {
		return {
			title: `Load ${load.reference} has not reached your phone`,
			body: "Open Docktally so that it can record your stops.",
		};
	}
	return {
		title: `Your phone can't track load ${load.reference}`,
		body: `${phoneHealth(load).label}. Open Docktally on your phone, and Loads shows the step that fixes it.`,
	};
}

/** Asks a driver, by push and by mail, to put right whatever keeps their phone from tracking a load. */
export async function remindDriver(scope, loadId) {
	const load = await findLoad(scope, loadId);
	if (!isOpen(load)) throw conflict(`This load is ${load.status}, so it is no longer tracked.`);
	if (phoneHealth(load).works) throw conflict("The driver's phone has this load and is tracking it.");
	const driver = await scope.users.find(load.driverId);
	if (driver.deactivatedAt) throw conflict("This driver has left the team. Give the load to another.");
	if (!driver.pushToken || !runtime.settings.PUSH_RELAY_URL) await requireMail(scope);

	const { title, body } = reminderFor(load);
	const data = { key: `remind:${loadId}:${Date.now()}`, loadId };
	await scope.transaction(async tx => {
		await enqueue(tx, [{ task: "sendPush", payload: { userId: driver.id, title, body, data } }]);
		if (runtime.mailer) await queueMail(tx, { to: driver.email, subject: title, text: body });
	});
}
