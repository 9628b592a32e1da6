import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { waitUntil } from "./waitUntil.js";

/**
 * A real SMTP server on loopback that keeps what it receives. It rejects connections while `down` is set, and
 * the addresses in `rejectedRecipients`. `smtpOptions` override its SMTPServer options.
 */
export async function startMailbox(smtpOptions) {
	const mailbox = {
		down: false,
		rejectedRecipients: new Set(),
		messages: [],
		to: address => mailbox.messages.filter(message => message.recipients.includes(address)),
		/** Waits for the nth mail to this address. */
		next: (address, nth = 1) => waitUntil(() => mailbox.to(address)[nth - 1]),
		stop: () => new Promise(resolve => smtp.close(resolve)),
	};
	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onConnect: (session, done) =>
			done(mailbox.down ? Object.assign(new Error("Try later"), { responseCode: 421 }) : null),
		onRcptTo: ({ address }, session, done) =>
			done(mailbox.rejectedRecipients.has(address) ? new Error("No such mailbox") : null),
		async onData(stream, { envelope }, done) {
			const message = await simpleParser(stream);
			mailbox.messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
			done();
		},
		...smtpOptions,
	});
	// A server that is killed mid-test resets its connection.
	smtp.on("error", () => {});
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	mailbox.settings = {
		SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
		MAIL_FROM: "Docktally <docktally@example.com>",
	};
	return mailbox;
}
