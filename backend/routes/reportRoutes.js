import * as reports from "../controllers/reportController.js";
import { periodQuery, reportQuery, weeksQuery } from "../schemas/reportSchemas.js";
import { OFFICE, WHOLE_COMPANY } from "./access.js";

export const reportRoutes = {
	"GET /reports/totals": {
		summary: "Total a period's dwell and detention",
		access: OFFICE,
		query: periodQuery,
		controller: reports.totals,
	},
	"GET /reports/facilities": {
		summary: "Report dwell and detention by facility",
		access: OFFICE,
		query: reportQuery,
		controller: reports.by("facilities"),
	},
	"GET /reports/drivers": {
		summary: "Report detention by driver",
		access: OFFICE,
		query: reportQuery,
		controller: reports.by("drivers"),
	},
	"GET /reports/weeks": {
		summary: "Report detention by week, latest first",
		access: OFFICE,
		query: weeksQuery,
		controller: reports.by("weeks"),
	},
	"GET /reports/customers": {
		summary: "Report billed, paid and days to pay by customer",
		access: OFFICE,
		query: reportQuery,
		controller: reports.by("customers"),
	},
	"GET /facilities/:id/wait": {
		summary: "Read a facility's usual wait",
		access: WHOLE_COMPANY,
		controller: reports.wait,
	},
};
