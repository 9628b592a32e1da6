import { z } from "zod";
import { claim, claimWithRecord } from "./claimSchemas.js";
import { all, id, listOf, text, time } from "./fields.js";
import { customer, document, facility, load, loadWithRecord, user } from "./recordSchemas.js";

export const refusal = z
	.object({
		message: text,
		fields: z.record(text, text).optional().describe("A message for each wrong field's path."),
	})
	.meta({ id: "Error" });

const session = z.object({ token: text, user }).meta({ id: "Session" });
const invite = z.object({ id, code: text, role: user.shape.role, expiresAt: time }).meta({ id: "Invite" });
const place = z.object({ label: text, ...all(z.number(), "lat", "lon"), approximate: z.boolean() });
const imported = z
	.object({
		...all(z.int(), "created", "updated", "unchanged"),
		rejected: z.array(z.object({ row: z.int(), message: text })),
	})
	.meta({ id: "ImportResult" });

const CLAIM_MOVES = [
	"times",
	"terms",
	"ask-driver",
	"send",
	"mark-sent",
	"follow-up",
	"status",
	"payments",
	"undo-payment",
];

/** What each route answers: a JSON shape, a file's media type, or null for a 204. Any other answers an object. */
export const ANSWERS = {
	...all(session, "POST /auth/signup", "POST /auth/signin", "POST /auth/reset"),
	...all(user, "GET /me", "PATCH /me", "POST /users/:id/deactivate", "POST /users/:id/reactivate"),
	"GET /users": listOf(user),
	"GET /invites": listOf(invite),
	"POST /invites": invite,

	...all(facility, "GET /facilities/:id", "POST /facilities", "PUT /facilities/:id"),
	"GET /facilities": listOf(facility),
	"GET /geocode": z.array(place),
	...all(customer, "GET /customers/:id", "POST /customers", "PATCH /customers/:id"),
	"GET /customers": listOf(customer),

	...all(loadWithRecord, "GET /loads/:id", "POST /loads", "PUT /loads/:id"),
	...all(loadWithRecord, "PATCH /loads/:id/billing", "POST /loads/:id/cancel", "POST /stops/:id/events"),
	...all(listOf(load), "GET /loads", "GET /me/history"),
	"GET /me/loads": listOf(loadWithRecord),
	"GET /loads/changes": listOf(load).extend({ resumeCursor: text.describe("The cursor for the next look.") }),
	"POST /documents": document,
	...all(imported, "POST /imports/loads", "POST /imports/facilities"),

	...all(
		claimWithRecord,
		"GET /claims/:id",
		"POST /claims",
		...CLAIM_MOVES.map(move => `POST /claims/:id/${move}`),
	),
	"GET /claims": listOf(claim),

	"GET /claims/:id/pdf": "application/pdf",
	...all("image/jpeg", "GET /documents/:id/photo", "GET /documents/:id/thumbnail"),
	...all("text/csv", "GET /exports/loads.csv", "GET /exports/stops.csv", "GET /exports/claims.csv"),
	...all("text/csv", "GET /imports/loads/template", "GET /imports/facilities/template"),
	...all("text/csv", "POST /imports/loads/refused", "POST /imports/facilities/refused"),

	...all(null, "POST /auth/signout", "POST /auth/forgot", "POST /me/password", "POST /me/delete"),
	...all(null, "DELETE /invites/:id", "DELETE /keys/:id", "DELETE /facilities/:id", "DELETE /documents/:id"),
	"POST /loads/:id/remind": null,
};
