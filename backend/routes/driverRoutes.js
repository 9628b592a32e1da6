import * as driver from "../controllers/driverController.js";
import { pageQuery } from "../schemas/basics.js";
import { eventBody, phoneBody } from "../schemas/driverSchemas.js";
import { DRIVERS } from "./access.js";

export const driverRoutes = {
	"POST /stops/:id/events": {
		summary: "Record a step at a stop",
		access: DRIVERS,
		body: eventBody,
		controller: driver.record,
	},
	"GET /me/loads": {
		summary: "Fetch the loads that a phone keeps",
		access: DRIVERS,
		controller: driver.loads,
	},
	"GET /me/history": {
		summary: "List completed loads",
		access: DRIVERS,
		query: pageQuery,
		controller: driver.history,
	},
	"GET /me/totals": { summary: "Total the last 30 days", access: DRIVERS, controller: driver.totals },
	"PATCH /me/phone": {
		summary: "Report the phone's tracking state and push token",
		access: DRIVERS,
		body: phoneBody,
		controller: driver.phone,
	},
};
