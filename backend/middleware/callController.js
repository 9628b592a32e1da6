import { notFound } from "../errors.js";
import { id } from "../schemas/basics.js";
import { validate } from "../schemas/validate.js";

// A client that fills a URL template sends "?status=&cursor=" for no value. An empty `q` is a valid search.
const omitBlankFilters = query =>
	Object.fromEntries(Object.entries(query).filter(([name, value]) => value !== "" || name === "q"));

/**
 * Validates a request against its route, calls the controller with `{scope, id, query, body, req, res}`
 * and sends what it returns. A string is JSON already. Nothing is a 204, unless it answered by itself.
 */
export const callController = route => async (req, res) => {
	if (req.params.id !== undefined && !id.safeParse(req.params.id).success) throw notFound("record");
	const answer = await route.controller({
		scope: res.locals.scope,
		id: req.params.id?.toLowerCase(),
		query: route.query && validate(route.query, omitBlankFilters(req.query)),
		body: route.body && validate(route.body, req.body ?? {}),
		req,
		res,
	});
	if (res.headersSent) return;
	if (answer === undefined) return void res.status(204).end();
	res.status(route.status ?? 200).type("json");
	res.end(typeof answer === "string" ? answer : JSON.stringify(answer));
};
