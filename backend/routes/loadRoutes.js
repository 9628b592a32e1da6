import * as loads from "../controllers/loadController.js";
import { billingBody, loadBody, loadEditBody, loadQuery } from "../schemas/loadSchemas.js";
import { OFFICE, WHOLE_COMPANY } from "./access.js";

export const loadRoutes = {
	"GET /loads": {
		summary: "List loads, newest first",
		access: WHOLE_COMPANY,
		query: loadQuery,
		controller: loads.list,
	},
	"GET /loads/:id": { summary: "Read a load with its record", access: WHOLE_COMPANY, controller: loads.read },
	"POST /loads": {
		summary: "Assign a new load",
		access: OFFICE,
		body: loadBody,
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
	"GET /policies/latest": {
		summary: "Read the policy of the newest load",
		access: OFFICE,
		controller: loads.latestPolicy,
	},
};
