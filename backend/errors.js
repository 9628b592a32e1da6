/** A refusal whose message a screen can show. `fields` maps a field's path to its own message. */
export class Refusal extends Error {
	constructor(status, message, { fields, headers } = {}) {
		super(message);
		Object.assign(this, { status, fields, headers });
	}
}

export const badInput = (message, fields) => new Refusal(400, message, { fields });
export const badField = (path, message) => badInput(message, { [path]: message });
export const notSignedIn = (message = "Please sign in again.") => new Refusal(401, message);
export const forbidden = message => new Refusal(403, message);
export const notFound = what => new Refusal(404, `That ${what} was not found.`);
export const conflict = (message, fields) => new Refusal(409, message, { fields });
export const tooLarge = message => new Refusal(413, message);
export const unavailable = message => new Refusal(503, message);

export const tooOften = (message, waitMs) =>
	new Refusal(429, message, { headers: { "Retry-After": Math.ceil(waitMs / 1000) } });

/** Rebuilds a Refusal that a child process sent, because IPC serialization drops an error's class. */
export const deserializeRefusal = ({ status, message, fields }) => new Refusal(status, message, { fields });

/** Whether `error` has the SQLSTATE that migrations/012-storage-quota.sql raises. */
export const isStorageQuotaError = error => error.parent?.code === "QUOTA";

/** Whether `error` proves a rollback. After any other, such as a lost connection, the commit may have succeeded. */
export const isRollbackCertain = error => error instanceof Refusal || isStorageQuotaError(error);
