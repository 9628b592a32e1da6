import * as facilities from "../controllers/facilityController.js";
import { searchQuery } from "../schemas/basics.js";
import { facilityBody } from "../schemas/facilitySchemas.js";
import { OFFICE } from "./access.js";

export const facilityRoutes = {
	"GET /facilities": {
		summary: "List facilities",
		access: OFFICE,
		query: searchQuery,
		controller: facilities.list,
	},
	"POST /facilities": {
		summary: "Add a facility",
		access: OFFICE,
		body: facilityBody,
		status: 201,
		controller: facilities.create,
	},
};
