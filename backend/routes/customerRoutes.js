import * as customers from "../controllers/customerController.js";
import { customerBody, customerChangeBody, customerQuery } from "../schemas/customerSchemas.js";
import { OFFICE } from "./access.js";

export const customerRoutes = {
	"GET /customers": {
		summary: "List customers",
		access: OFFICE,
		query: customerQuery,
		controller: customers.list,
	},
	"GET /customers/:id": { summary: "Read a customer", access: OFFICE, controller: customers.read },
	"POST /customers": {
		summary: "Add a customer",
		access: OFFICE,
		body: customerBody,
		status: 201,
		controller: customers.create,
	},
	"PATCH /customers/:id": {
		summary: "Change a customer",
		access: OFFICE,
		body: customerChangeBody,
		controller: customers.change,
	},
};
