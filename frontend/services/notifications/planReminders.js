import { remindersFor } from "@docktally/rules/reminders";
import { SECOND } from "@docktally/rules/units";
import { notificationsStore } from "../../stores/notificationsStore";
import { sessionStore } from "../../stores/sessionStore";
import { device } from "../device";
import { loadsWithUploads } from "../uploads/photoQueue";
import { markShown, notifyOnce, toMessage } from "./notifyOnce";

// Any nearer, and the date may have passed by the time that the system reads it.
const SOONEST_SCHEDULED_MS = 2 * SECOND;

// A force stop or a reload drops what was scheduled, so each launch schedules afresh.
const scheduledSinceLaunch = new Set();

async function wantedReminders() {
	const loads = await loadsWithUploads();
	return sessionStore.getState().user?.remindersOn ? remindersFor(loads) : [];
}

async function withdraw(key, at) {
	if (at <= Date.now()) await markShown(key);
	await device.push.withdraw(key);
	scheduledSinceLaunch.delete(key);
}

async function place(reminder, isStanding) {
	const { key, at } = reminder;
	if (scheduledSinceLaunch.has(key)) return;
	if (at >= Date.now() + SOONEST_SCHEDULED_MS) {
		await device.push.schedule(toMessage(reminder), at);
		scheduledSinceLaunch.add(key);
	} else if (!isStanding) {
		await notifyOnce(reminder);
	} else if (await device.push.isPending(key)) {
		await device.push.withdraw(key);
		await notifyOnce(reminder);
	}
}

/** Schedules the reminders that apply, shows an overdue one once, and withdraws the rest. */
export async function planReminders() {
	const wanted = await wantedReminders();
	const reminders = Object.fromEntries(wanted.map(({ key, at }) => [key, at]));
	const { reminders: standing } = await notificationsStore.read();
	for (const [key, at] of Object.entries(standing)) if (!(key in reminders)) await withdraw(key, at);
	for (const reminder of wanted) await place(reminder, reminder.key in standing).catch(console.warn);
	await notificationsStore.update({ reminders });
}
