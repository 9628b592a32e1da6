import { runtime } from "../config/runtime.js";
import { unavailable } from "../errors.js";
import { enqueue } from "../jobs/enqueue.js";
import { giveBack, spend } from "./accounts/allowance.js";
import { mailAllowances } from "./accounts/mailAllowances.js";

function requireMailer() {
	if (!runtime.mailer) throw unavailable("This server has no mail server set up, so it can't send e-mail.");
	return runtime.mailer;
}

/** Refuses an action that must send mail when the scope's company can't. Call it before the transaction. */
export async function requireMail(scope) {
	requireMailer();
	const allowances = await mailAllowances(scope, "outside");
	await spend(allowances);
	await giveBack(allowances);
}

async function audienceOf(scope, { to, cc, bcc }) {
	const email = [to, cc, bcc]
		.flat()
		.filter(Boolean)
		.map(recipient => recipient.address ?? recipient);
	return (await scope.users.count({ where: { email } })) === email.length ? "team" : "outside";
}

/** Sends a nodemailer message now, out of the company's allowance. Only jobs call this, since they are retried. */
export async function deliverMail(scope, message) {
	const mailer = requireMailer();
	const allowances = await mailAllowances(scope, await audienceOf(scope, message));
	await spend(allowances);
	try {
		await mailer.send(message);
	} catch (error) {
		await giveBack(allowances);
		throw error;
	}
}

/** Queues a nodemailer message in the scope's transaction. */
export const queueMail = (scope, message) => enqueue(scope, [{ task: "deliverMail", payload: message }]);
