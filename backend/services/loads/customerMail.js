import { deliverMail } from "../mailService.js";

/**
 * Sends `message`, with a copy to `contactEmail` unless an earlier attempt delivered one (`copiedTo`).
 * SMTP accepts or rejects each recipient separately: `saveCopiedTo` is called if it accepts the copy, and the
 * promise rejects unless it accepts `message.to`. Resolves to the address of a rejected copy, or null.
 */
export async function deliverCustomerMail(scope, message, { contactEmail, copiedTo, saveCopiedTo }) {
	const cc = [message.to, copiedTo].includes(contactEmail) ? null : contactEmail;
	const rejectedErrors = await deliverMail(scope, { ...message, cc });
	const toError = rejectedErrors.find(error => error.recipient === message.to);
	const ccError = rejectedErrors.find(error => error.recipient === cc);
	if (cc && !ccError) await saveCopiedTo(cc);
	if (toError) throw toError;
	return ccError ? cc : null;
}
