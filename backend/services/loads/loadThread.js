import addressparser from "nodemailer/lib/addressparser";
import { runtime } from "../../config/runtime.js";
import { requireMailer } from "../mailService.js";

/**
 * The sender, subject and headers that keep every mail to a load's customer in one thread. Gmail starts
 * a new thread when the subject changes, so the news goes in the first line instead. `mailId` fixes the
 * Message-ID: a mail that is sent again after a crash then shows once.
 */
export function getThreadHeaders(load, companyName, mailId) {
	// MAIL_FROM may be unset on a server with no mailer.
	requireMailer();
	const [{ address }] = addressparser(runtime.settings.MAIL_FROM);
	const messageId = id => `<${id}@${address.split("@").at(-1)}>`;
	const root = messageId(`load.${load.id}`);
	return {
		from: { name: companyName, address },
		subject: load.customerReference
			? `Detention on load ${load.customerReference} (${companyName} ${load.reference})`
			: `Detention on load ${load.reference} (${companyName})`,
		messageId: messageId(mailId),
		inReplyTo: root,
		references: root,
	};
}
