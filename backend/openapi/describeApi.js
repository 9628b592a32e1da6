import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { ANYONE } from "../routes/access.js";
import { id } from "../schemas/basics.js";
import { ANSWERS, refusal } from "./answers.js";

const FILE = { type: "string", format: "binary" };
const CALLERS = { dispatcher: "dispatchers", driver: "drivers", key: "API keys" };
const REFUSALS =
	"400 bad input, 401 no valid token, 403 wrong role, 404 missing or someone else's, " +
	"409 against the record's state, 413 too large, 429 too often, 503 the database or mail is not there.";

const contentOf = answer =>
	typeof answer === "string" ? { [answer]: { schema: FILE } } : { "application/json": { schema: answer } };

function describeBody({ body, file }) {
	if (!file) return body && { required: !body.safeParse({}).success, content: contentOf(body) };
	const schema = z.object({ ...body?.shape, [file.field]: z.string().meta(FILE) });
	return { required: true, content: { "multipart/form-data": { schema } } };
}

function describeSuccess({ status = 200 }, answer = z.looseObject({})) {
	if (answer === null) return { 204: { description: "Done." } };
	return { [status]: { description: "Success.", content: contentOf(answer) } };
}

function describeRoute(name, route) {
	const [method, path] = name.toLowerCase().split(" ");
	const callers = route.access === ANYONE ? ["anyone"] : route.access.map(role => CALLERS[role]);
	return {
		method,
		path: path.replace(":id", "{id}"),
		operationId: method + path.replace(":", "by-").replace(/\W(\w)/g, (_, letter) => letter.toUpperCase()),
		tags: [path.split("/")[1]],
		summary: route.summary,
		description: `For ${new Intl.ListFormat("en").format(callers)}.`,
		security: route.access === ANYONE ? [] : [{ bearer: [] }],
		request: {
			params: path.includes(":id") ? z.object({ id }) : undefined,
			query: route.query,
			body: describeBody(route),
		},
		responses: {
			...describeSuccess(route, ANSWERS[name]),
			default: { description: REFUSALS, content: contentOf(refusal) },
		},
	};
}

/** The OpenAPI description of a route table, from the same zod shapes that validate its requests. */
export function describeApi(routes) {
	const registry = new OpenAPIRegistry();
	registry.registerComponent("securitySchemes", "bearer", {
		type: "http",
		scheme: "bearer",
		description: "An API key, or the token of a session.",
	});
	for (const [name, route] of Object.entries(routes)) registry.registerPath(describeRoute(name, route));
	return new OpenApiGeneratorV31(registry.definitions).generateDocument({
		openapi: "3.1.0",
		info: {
			title: "Docktally",
			version: "1",
			description: "Times are ISO 8601, answered in UTC. Money is in whole cents.",
		},
		servers: [{ url: "/" }],
	});
}
