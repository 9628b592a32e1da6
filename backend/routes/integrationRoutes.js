import * as keys from "../controllers/integrationController.js";
import { keyBody } from "../schemas/accountSchemas.js";
import { pageQuery } from "../schemas/basics.js";
import { DISPATCHERS } from "./access.js";

export const integrationRoutes = {
	"GET /keys": { summary: "List API keys", access: DISPATCHERS, query: pageQuery, controller: keys.list },
	"POST /keys": {
		summary: "Create an API key, shown this once",
		access: DISPATCHERS,
		body: keyBody,
		status: 201,
		controller: keys.create,
	},
	"DELETE /keys/:id": { summary: "Revoke an API key", access: DISPATCHERS, controller: keys.revoke },
};
