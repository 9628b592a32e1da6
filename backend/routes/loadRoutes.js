import * as loads from "../controllers/loadController.js";
import {
	billingBody,
	changesQuery,
	loadEditBody,
	loadFilter,
	loadQuery,
	newLoadBody,
} from "../schemas/loadSchemas.js";
import { OFFICE, WHOLE_COMPANY } from "./access.js";

export const loadRoutes = {
	"GET /loads": {
		summary: "List loads, newest first",
		access: WHOLE_COMPANY,
		query: loadQuery,
		controller: loads.list,
	},
	"GET /loads/changes": {
		summary: "List the loads that changed since the last look",
		access: OFFICE,
		query: changesQuery,
		controller: loads.changes,
	},
	"GET /loads/:id": { summary: "Read a load with its record", access: WHOLE_COMPANY, controller: loads.read },
	"POST /loads": {
		summary: "Assign a new load",
		access: OFFICE,
		body: newLoadBody,
		status: 201,
		controller: loads.create,
	},
	"PUT /loads/:id": {
		summary: "Edit a load before its first arrival",
		access: OFFICE,
		body: loadEditBody,
		controller: loads.edit,
	},
	"PATCH /loads/:id/billing": {
		summary: "Set who is billed, at any time",
		access: OFFICE,
		body: billingBody,
		controller: loads.bill,
	},
	"POST /loads/:id/cancel": { summary: "Cancel a load", access: OFFICE, controller: loads.cancel },
	"GET /exports/loads.csv": {
		summary: "Export loads as CSV",
		access: OFFICE,
		query: loadFilter,
		controller: loads.exportCsv("loads"),
	},
	"GET /exports/stops.csv": {
		summary: "Export stops as CSV",
		access: OFFICE,
		query: loadFilter,
		controller: loads.exportCsv("stops"),
	},
	"GET /policies/latest": {
		summary: "Read the policy of the newest load",
		access: OFFICE,
		controller: loads.latestPolicy,
	},
};
