import { runtime } from "../config/runtime.js";
import { unavailable } from "../errors.js";
import { enqueue } from "../jobs/enqueue.js";
import { giveBack, spend } from "./accounts/allowance.js";
import { getMailAllowances } from "./accounts/companyQuotas.js";

// The retries span about three and a half hours. An alert that is older than that is stale.
const ALERT_MAX_ATTEMPTS = 10;

export function requireMailer() {
	if (!runtime.mailer) throw unavailable("This server has no mail server set up, so it can't send e-mail.");
	return runtime.mailer;
}

/** Refuses an action that must send mail when the scope's company can't. Call it before the transaction. */
export async function requireMail(scope) {
	requireMailer();
	const allowances = await getMailAllowances(scope, "outside");
	await spend(allowances);
	await giveBack(allowances);
}

async function findAudience(scope, { to, cc, bcc }) {
	const email = [to, cc, bcc]
		.flat()
		.filter(Boolean)
		.map(recipient => recipient.address ?? recipient);
	return (await scope.users.count({ where: { email } })) === email.length ? "team" : "outside";
}

/**
 * Sends a nodemailer message now, counted against the company's quota. Only jobs call this, since they are retried.
 * Resolves to the errors for the recipients that the SMTP server rejected, and rejects if it accepted none.
 */
export async function deliverMail(scope, message, { audience } = {}) {
	const mailer = requireMailer();
	const allowances = await getMailAllowances(scope, audience ?? (await findAudience(scope, message)));
	await spend(allowances);
	try {
		const { rejectedErrors = [] } = await mailer.send(message);
		return rejectedErrors;
	} catch (error) {
		await giveBack(allowances);
		throw error;
	}
}

/** Queues a nodemailer message in the scope's transaction. */
export const queueMail = (scope, message) =>
	enqueue(scope, [{ task: "deliverMail", payload: message, maxAttempts: ALERT_MAX_ATTEMPTS }]);
