import nodemailer from "nodemailer";

const TIMEOUT_MS = 30_000;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** The operator's mail server, or null where none is set. */
export function smtpMailer({ SMTP_URL, MAIL_FROM }) {
	if (!SMTP_URL) return null;
	const url = new URL(SMTP_URL);
	for (const option of ["connectionTimeout", "socketTimeout"]) {
		if (!url.searchParams.has(option)) url.searchParams.set(option, TIMEOUT_MS);
	}
	// A local relay usually offers STARTTLS with a self-signed certificate, and its traffic never leaves the host.
	if (LOOPBACK_HOSTS.includes(url.hostname)) url.searchParams.set("tls.rejectUnauthorized", false);
	const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });
	return { send: message => transport.sendMail(message) };
}
