import * as server from "../controllers/serverController.js";
import { ANYONE, PEOPLE } from "./access.js";

export const serverRoutes = {
	"GET /health": { summary: "Check that the database answers", access: ANYONE, controller: server.health },
	"GET /openapi.json": { summary: "Read this description", access: ANYONE, controller: server.openApi },
	"GET /config": {
		summary: "Read what this server is set up for",
		access: PEOPLE,
		controller: server.config,
	},
};
