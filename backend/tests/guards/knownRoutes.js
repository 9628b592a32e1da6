import { MAGNOLIA, minutesAgo, newLogin, POLICY } from "../support/carrier.js";
import { photoForm } from "../support/photos.js";
import { importForm } from "../support/spreadsheets.js";

// Stated apart from the server's own table, so that opening a route to more people takes two changes.
const CALLERS = {
	anyone: `GET /health, GET /openapi.json, POST /auth/signup, POST /auth/signin, POST /auth/forgot, POST /auth/reset`,
	driver: `POST /stops/:id/events, GET /me/loads, GET /me/history, GET /me/totals, PATCH /me/phone, POST /documents`,
	"dispatcher driver key": `GET /loads, GET /loads/:id, GET /documents/:id/photo, GET /documents/:id/thumbnail,
		GET /facilities/:id/wait`,
	"dispatcher key": `GET /loads/changes, POST /loads, PUT /loads/:id, PATCH /loads/:id/billing, POST /loads/:id/cancel,
		GET /exports/loads.csv, GET /exports/stops.csv, GET /exports/claims.csv, GET /policies/latest, GET /users,
		GET /facilities, GET /facilities/pins-to-place, GET /facilities/:id, POST /facilities, PUT /facilities/:id,
		DELETE /facilities/:id, GET /geocode, GET /customers, GET /customers/:id, POST /customers, PATCH /customers/:id,
		GET /company, GET /claims, GET /claims/ready, GET /claims/totals, GET /claims/:id, GET /claims/:id/pdf,
		GET /reports/totals, GET /reports/facilities, GET /reports/drivers, GET /reports/weeks, GET /reports/customers,
		POST /imports/loads, POST /imports/loads/refused, GET /imports/loads/template,
		POST /imports/facilities, POST /imports/facilities/refused, GET /imports/facilities/template`,
	dispatcher: `GET /invites, POST /invites, DELETE /invites/:id, POST /users/:id/deactivate, POST /users/:id/reactivate,
		GET /keys, POST /keys, DELETE /keys/:id, GET /board, GET /board/trucks, POST /loads/:id/remind,
		POST /stops/:id/calls, POST /notices/:id/retry, PATCH /company, POST /claims, POST /claims/:id/times,
		POST /claims/:id/terms, POST /claims/:id/ask-driver, POST /claims/:id/send, POST /claims/:id/mark-sent,
		POST /claims/:id/follow-up, POST /claims/:id/payments, POST /claims/:id/undo-payment, POST /claims/:id/status`,
	"dispatcher driver": `GET /config, DELETE /documents/:id, GET /me, PATCH /me, POST /me/password, POST /me/delete,
		POST /auth/signout`,
};

export const KNOWN_ROUTES = Object.entries(CALLERS).flatMap(([callers, names]) =>
	names.split(/,\s+/).map(name => ({ name, callers: callers.split(" ") })),
);

const facilityFile = () => importForm([MAGNOLIA]);
const loadFile = ({ driver }) =>
	importForm([{ reference: "IM-1", driver: driver.user.email, ...MAGNOLIA }], { policy: POLICY });

const BODIES = {
	"POST /imports/facilities": facilityFile,
	"POST /imports/facilities/refused": facilityFile,
	"POST /imports/loads": loadFile,
	"POST /imports/loads/refused": loadFile,
	"POST /auth/signup": () => ({ ...newLogin(), name: "Newcomer", inviteCode: "ABCD2345" }),
	"POST /auth/signin": newLogin,
	"POST /auth/forgot": newLogin,
	"POST /auth/reset": () => ({ ...newLogin(), code: "12345678" }),
	"PATCH /me": () => ({ name: "Renamed", remindersOn: true }),
	"POST /me/password": () => ({ currentPassword: "not this one", password: newLogin().password }),
	"POST /me/delete": () => ({ currentPassword: "not this one" }),
	"PATCH /me/phone": () => ({ tracking: "on", pushToken: "token" }),
	"POST /invites": () => ({ role: "driver" }),
	"POST /keys": () => ({ name: "Another system" }),
	"POST /stops/:id/events": () => ({
		kind: "checkIn",
		at: minutesAgo(1),
		source: "manual",
		distanceM: 5,
		sentAt: minutesAgo(0),
	}),
	"POST /documents": ({ ids }) => photoForm({ id: ids.stopId }),
	"POST /loads": ({ loadInput }) => loadInput(),
	"PUT /loads/:id": ({ loadInput }) => loadInput(),
	"PATCH /loads/:id/billing": ({ ids }) => ({ customerId: ids.customerId, contactName: "Night desk" }),
	"POST /facilities": () => MAGNOLIA,
	"PUT /facilities/:id": () => MAGNOLIA,
	"POST /customers": () => ({ name: "Bluewater", email: newLogin().email, policy: POLICY }),
	"PATCH /customers/:id": () => ({ name: "Renamed", noticesOn: true }),
	"POST /stops/:id/calls": () => ({ recipient: "Night desk" }),
	"PATCH /company": () => ({ name: "Renamed" }),
	"POST /claims": ({ ids }) => ({ loadId: ids.loadId }),
	"POST /claims/:id/times": ({ ids }) => ({
		stopId: ids.stopId,
		departedAt: minutesAgo(400),
		reason: "Signed BOL",
	}),
	"POST /claims/:id/terms": () => ({ policy: POLICY, reason: "Rate confirmation" }),
	"POST /claims/:id/status": () => ({ status: "approved" }),
	"POST /claims/:id/payments": () => ({ cents: 1 }),
};

const QUERIES = { geocode: "?q=redbud", report: `?from=${minutesAgo(10_000)}&to=${minutesAgo(0)}` };

/** A well-formed request to a route, aimed at this company's records. */
export async function sampleRequest(name, carrier) {
	const [method, pattern] = name.split(" ");
	const record = pattern.split("/")[1].replace(/ies$/, "y").replace(/s$/, "");
	return {
		method,
		path: pattern.replace(":id", carrier.ids[`${record}Id`]) + (QUERIES[record] ?? ""),
		body: await BODIES[name]?.(carrier),
	};
}
