import { Router } from "express";

const messages = [];

/** Keeps each mail for /dev/mail to show, and sends none. */
export const inMemoryMailer = {
	async send(message) {
		messages.push(message);
		return { rejectedErrors: [] };
	},
};

const addresses = list =>
	[list]
		.flat()
		.map(entry => entry.address ?? entry)
		.join(", ");

const asText =
	origin =>
	({ to, subject, text, attachments = [] }, number) =>
		[
			`To: ${addresses(to)}`,
			`Subject: ${subject}`,
			...attachments.map(
				({ filename }, index) => `Attached: ${filename}, at ${origin}/dev/mail/${number}/${index}`,
			),
			`\n${text}`,
		].join("\n");

export const mailboxRoutes = Router()
	.get("/dev/mail", (req, res) => {
		const mails = messages.map(asText(`http://${req.host}`)).reverse();
		res
			.type("text")
			.send(mails.join(`\n\n${"-".repeat(72)}\n\n`) || "No mail has been sent since the server started.");
	})
	.get("/dev/mail/:number/:index", ({ params }, res, next) => {
		const attachment = messages[params.number]?.attachments?.[params.index];
		if (attachment) res.attachment(attachment.filename).send(Buffer.from(attachment.content));
		else next();
	});
