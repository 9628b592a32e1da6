import { HOUR } from "@docktally/rules/units";
import { Op } from "sequelize";
import { runtime } from "../../config/runtime.js";
import { badField, unavailable } from "../../errors.js";
import { enqueue } from "../../jobs/enqueue.js";
import { everyCompany, scopeOf } from "../../models/scope.js";
import { deliverMail } from "../mailService.js";
import { getResetCodeAllowances, resetMails } from "./accountAllowances.js";
import { guess, spend } from "./allowance.js";
import { replacePassword } from "./passwordService.js";
import { hashSecret, newCode } from "./secrets.js";
import { startSession } from "./sessionService.js";
import { userJson } from "./teamService.js";

// About ten minutes of retries. After that, nobody is waiting for the code.
const MAIL_TRIES = 7;

export const findActiveUser = email => everyCompany.users.findOne({ where: { email, deactivatedAt: null } });

/** Answers the same whether or not the e-mail address has an account. */
export async function requestReset(email, address) {
	if (!runtime.mailer)
		throw unavailable("This server can't send e-mail. Ask its operator to reset your password.");
	await spend(resetMails(email, address));
	const user = await findActiveUser(email);
	if (!user) return;
	await enqueue(scopeOf({ companyId: user.companyId }), [
		{ task: "mailResetCode", payload: { userId: user.id }, maxAttempts: MAIL_TRIES },
	]);
}

/** Generates the code inside the job, so that the queue's payload never holds it. */
export async function mailResetCode(scope, { userId }) {
	const { email, deactivatedAt } = await scope.users.find(userId);
	if (deactivatedAt) return;
	const code = newCode();
	await scope.resetCodes.create({ userId, codeHash: hashSecret(code), expiresAt: Date.now() + HOUR });
	const message = {
		to: email,
		subject: "Reset your Docktally password",
		text: [
			`Your code is ${code}`,
			"Enter it in Docktally within an hour to choose a new password.",
			"If you didn't ask for it, ignore this e-mail. Your password stays as it is.",
		].join("\n\n"),
	};
	await deliverMail(scope, message, { audience: "reset" });
}

async function redeemCode(email, code) {
	const user = await findActiveUser(email);
	const unexpired = { codeHash: hashSecret(code), expiresAt: { [Op.gt]: new Date() } };
	return user && (await everyCompany.resetCodes.destroy({ userId: user.id, ...unexpired })) ? user : null;
}

/** Sets the password and signs the user in. */
export async function resetPassword({ email, code, password }, address) {
	const user = await guess(getResetCodeAllowances(email, address), () => redeemCode(email, code));
	if (!user) throw badField("code", "This code is wrong, used or expired.");
	await replacePassword(user, password);
	return { token: await startSession(everyCompany, user), user: userJson(user) };
}
