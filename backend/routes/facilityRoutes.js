import * as facilities from "../controllers/facilityController.js";
import { facilityBody, facilityEditBody, facilityQuery, geocodeQuery } from "../schemas/facilitySchemas.js";
import { OFFICE } from "./access.js";

export const facilityRoutes = {
	"GET /facilities": {
		summary: "List facilities by name",
		access: OFFICE,
		query: facilityQuery,
		controller: facilities.list,
	},
	"GET /facilities/pins-to-place": {
		summary: "Count the facilities whose pin is a guess",
		access: OFFICE,
		controller: facilities.pinsToPlace,
	},
	"GET /facilities/:id": { summary: "Read a facility", access: OFFICE, controller: facilities.read },
	"POST /facilities": {
		summary: "Add a facility",
		access: OFFICE,
		body: facilityBody,
		status: 201,
		controller: facilities.create,
	},
	"PUT /facilities/:id": {
		summary: "Edit a facility, for stops not yet reached",
		access: OFFICE,
		body: facilityEditBody,
		controller: facilities.edit,
	},
	"DELETE /facilities/:id": {
		summary: "Remove a facility that is on no load",
		access: OFFICE,
		controller: facilities.remove,
	},
	"GET /geocode": {
		summary: "Find the coordinates of an address",
		access: OFFICE,
		query: geocodeQuery,
		controller: facilities.geocode,
	},
};
