import { MAX } from "@docktally/rules/limits";
import * as documents from "../controllers/documentController.js";
import { documentBody } from "../schemas/documentSchemas.js";
import { DRIVERS, PEOPLE, WHOLE_COMPANY } from "./access.js";

export const documentRoutes = {
	"POST /documents": {
		summary: "Add a BOL or POD photo to a stop",
		access: DRIVERS,
		file: { field: "photo", maxBytes: MAX.photoBytes, spool: true },
		body: documentBody,
		status: 201,
		controller: documents.add,
	},
	"GET /documents/:id/photo": {
		summary: "Fetch a document's JPEG",
		access: WHOLE_COMPANY,
		controller: documents.photo,
	},
	"GET /documents/:id/thumbnail": {
		summary: "Fetch a small JPEG of a document",
		access: WHOLE_COMPANY,
		controller: documents.thumbnail,
	},
	"DELETE /documents/:id": {
		summary: "Withdraw a wrong photo",
		access: PEOPLE,
		controller: documents.withdraw,
	},
};
