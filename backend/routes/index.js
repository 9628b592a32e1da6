import { MAX } from "@docktally/rules/limits";
import express from "express";
import { admit } from "../middleware/admit.js";
import { callController } from "../middleware/callController.js";
import { receiveFile } from "../middleware/receiveFile.js";
import { ANYONE } from "./access.js";
import { accountRoutes } from "./accountRoutes.js";
import { boardRoutes } from "./boardRoutes.js";
import { claimRoutes } from "./claimRoutes.js";
import { customerRoutes } from "./customerRoutes.js";
import { documentRoutes } from "./documentRoutes.js";
import { driverRoutes } from "./driverRoutes.js";
import { facilityRoutes } from "./facilityRoutes.js";
import { importRoutes } from "./importRoutes.js";
import { integrationRoutes } from "./integrationRoutes.js";
import { loadRoutes } from "./loadRoutes.js";
import { reportRoutes } from "./reportRoutes.js";
import { serverRoutes } from "./serverRoutes.js";

/**
 * Every route, as "METHOD /path": {summary, access, controller, query?, body?, file?, status?}.
 * This one table guards, validates and describes the API.
 */
export const routes = {
	...driverRoutes,
	...loadRoutes,
	...documentRoutes,
	...accountRoutes,
	...facilityRoutes,
	...customerRoutes,
	...boardRoutes,
	...claimRoutes,
	...reportRoutes,
	...importRoutes,
	...integrationRoutes,
	...serverRoutes,
};

// Any Content-Type is parsed, or a PATCH sent without one would answer 200 and change nothing.
const readJson = express.json({ limit: MAX.bodyBytes, type: () => true });

export function mountRoutes(app) {
	for (const [name, route] of Object.entries(routes)) {
		const [method, path] = name.split(" ");
		const steps = [
			route.access !== ANYONE && admit(route.access),
			route.file ? receiveFile(route.file) : route.body && readJson,
			callController(route),
		];
		app[method.toLowerCase()](path, steps.filter(Boolean));
	}
}
