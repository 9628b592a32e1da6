import { lockLoad } from "../loads/loadReader.js";
import { mailPlan, scheduleRest } from "./mailSchedule.js";
import { queueNotice } from "./noticeDelivery.js";
import { remindOffice } from "./officeReminders.js";

/** Queues whatever mail is due for a load. Under the load's lock, so running it twice queues nothing twice. */
export const reviewLoadMail = (scope, { loadId }) =>
	scope.transaction(async tx => {
		const load = await lockLoad(tx, loadId);
		const now = Date.now();
		const plan = mailPlan(load, now);
		const isDue = ({ at }) => at <= now;
		for (const notice of plan.notices.filter(isDue)) await queueNotice(tx, load, notice);
		for (const reminder of plan.reminders.filter(isDue)) await remindOffice(tx, load, reminder);
		await scheduleRest(tx, load, plan, now);
	});
