import { logger } from "../config/logger.js";

/** Logs the route's pattern and never its address, headers or body, which may hold secrets. */
export function logRequest(req, res, next) {
	const startedAt = performance.now();
	res.on("finish", () =>
		logger.info({
			method: req.method,
			route: req.route?.path,
			status: res.statusCode,
			ms: Math.round(performance.now() - startedAt),
			actor: res.locals.scope?.actor.id,
		}),
	);
	next();
}
