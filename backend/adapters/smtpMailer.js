import nodemailer from "nodemailer";

const TIMEOUT_MS = 30_000;

/** The operator's mail server, or null where none is set. */
export function smtpMailer({ SMTP_URL, MAIL_FROM }) {
	if (!SMTP_URL || !MAIL_FROM) return null;
	const url = new URL(SMTP_URL);
	for (const option of ["connectionTimeout", "socketTimeout"]) {
		if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
	}
	const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
	return { send: message => transport.sendMail(message) };
}
