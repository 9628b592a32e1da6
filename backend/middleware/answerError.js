import { ConnectionError, DatabaseError, ForeignKeyConstraintError } from "sequelize";
import { logger } from "../config/logger.js";
import { badInput, conflict, isStorageQuotaError, Refusal, tooLarge, unavailable } from "../errors.js";

// PostgreSQL's classes for a lost connection, a deadlock, exhausted resources and a shutdown.
const PASSING_FAULT = /^(08|40|53|57|58)/;

function isDatabaseAway(error) {
	if (error instanceof ConnectionError) return true;
	// An error with no severity came from the socket, not from PostgreSQL.
	return error instanceof DatabaseError && (!error.parent.severity || PASSING_FAULT.test(error.parent.code));
}

export function toRefusal(error) {
	if (error instanceof Refusal) return error;
	if (isStorageQuotaError(error)) {
		return tooLarge(
			"The storage for new companies is full. Ask the server's operator to approve your company.",
		);
	}
	if (error.status === 413) return tooLarge("That request is too large.");
	if (error.type === "entity.parse.failed") return badInput("The request's body is not valid JSON.");
	if (error.status >= 400 && error.status < 500) return badInput("That request could not be read.");
	if (error instanceof ForeignKeyConstraintError) {
		return conflict("Something that this refers to has just changed. Try again.");
	}
	if (isDatabaseAway(error)) return unavailable("The database is not answering. Try again in a moment.");
	return new Refusal(500, "Something went wrong on our side. Try again in a moment.");
}

export function answerError(error, req, res, next) {
	const { status, message, fields, headers = {} } = toRefusal(error);
	if (status >= 500) logger.error({ err: error }, "A request failed");
	if (res.headersSent) return next(error);
	res.status(status).set(headers).type("json").json({ message, fields });
}
