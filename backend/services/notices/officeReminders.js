import { formatMoney } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { untoldDetention } from "@docktally/rules/officeReminders";
import { CLAIMABLE } from "../claims/claimable.js";
import { queueMail } from "../mailService.js";

const WAY_OUT = "You can turn these reminders off in Docktally, under Settings.";

const MAILS = {
	untold(tx, load) {
		const { stop, freeEndsAt } = untoldDetention(load);
		const { name, timeZone } = stop.facility;
		const starts = `${freeEndsAt > Date.now() ? "starts" : "started"} at ${formatLocal(freeEndsAt, timeZone, "zonedTime")}`;
		const cause = load.customer
			? `${load.customer.name} gets no automatic notices`
			: "The load has no customer";
		return {
			subject: `${load.reference}: detention ${starts}, and the broker has not been told`,
			text: `${load.driver.name} is at ${name}, where detention ${starts}. ${cause}, so nobody has been told.\n\nBrokers refuse detention that they did not hear of in time. Phone them, then note the call on the Board.`,
		};
	},

	async claimDeadline(tx, load, { until }) {
		const [owed] = await tx.select(
			`SELECT unclaimed_cents AS cents FROM loads WHERE id = $1 AND ${CLAIMABLE}`,
			[load.id],
		);
		const deadline = formatLocal(until, load.stops.at(-1).facility.timeZone);
		return (
			owed && {
				subject: `${load.reference} must be claimed by ${deadline}`,
				text: `${formatMoney(owed.cents)} of detention on ${load.reference} has not been claimed, and ${load.customer.name} takes the claim only until ${deadline}.\n\nOpen the Board and choose Review claim.`,
			}
		);
	},
};

/** Mails a reminder from `reminderPlan` to the dispatchers who want them, unless it has gone before. */
export async function remindOffice(tx, load, reminder) {
	const { stopId, kind } = reminder;
	if (await tx.officeReminders.count({ where: { stopId, kind } })) return;
	const mail = await MAILS[kind](tx, load, reminder);
	if (!mail) return;
	await tx.officeReminders.create({ stopId, kind });
	const dispatchers = await tx.users.findAll({
		where: { role: "dispatcher", remindersOn: true, deactivatedAt: null },
	});
	const to = dispatchers.map(({ email }) => email);
	if (to.length) await queueMail(tx, { to, subject: mail.subject, text: `${mail.text}\n\n${WAY_OUT}` });
}
