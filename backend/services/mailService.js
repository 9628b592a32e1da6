import { runtime } from "../config/runtime.js";
import { unavailable } from "../errors.js";
import { enqueue } from "../jobs/enqueue.js";

/** Refuses an action that must send mail when the scope's company can't. Call it before the transaction. */
export async function requireMail() {
	if (!runtime.mailer) throw unavailable("This server has no mail server set up, so it can't send e-mail.");
}

/** Sends a nodemailer message now. Only jobs call this, since they are retried. */
export async function deliverMail(scope, message) {
	await requireMail(scope);
	await runtime.mailer.send(message);
}

/** Queues a nodemailer message in the scope's transaction. */
export const queueMail = (scope, message) => enqueue(scope, [{ task: "deliverMail", payload: message }]);
