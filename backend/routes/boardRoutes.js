import * as board from "../controllers/boardController.js";
import { callBody, truckQuery } from "../schemas/boardSchemas.js";
import { DISPATCHERS } from "./access.js";

export const boardRoutes = {
	"GET /board": {
		summary: "Read the money totals and what needs a dispatcher",
		access: DISPATCHERS,
		controller: board.summary,
	},
	"GET /board/trucks": {
		summary: "List the trucks on site, most urgent first",
		access: DISPATCHERS,
		query: truckQuery,
		controller: board.trucks,
	},
	"POST /loads/:id/remind": {
		summary: "Remind a driver whose phone is not tracking a load",
		access: DISPATCHERS,
		controller: board.remind,
	},
	"POST /stops/:id/calls": {
		summary: "Note a phone call to the customer",
		access: DISPATCHERS,
		body: callBody,
		status: 201,
		controller: board.call,
	},
	"POST /notices/:id/retry": {
		summary: "Send a failed notice again",
		access: DISPATCHERS,
		controller: board.retry,
	},
};
