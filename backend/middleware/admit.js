import { RateLimiterMemory } from "rate-limiter-flexible";
import { runtime } from "../config/runtime.js";
import { forbidden, notSignedIn, tooOften } from "../errors.js";
import { scopeOf } from "../models/scope.js";
import { findActor } from "../services/accounts/sessionService.js";

let requestsPerMinute;

function countRequest(actor) {
	requestsPerMinute ??= new RateLimiterMemory({ points: runtime.settings.REQUESTS_PER_MINUTE, duration: 60 });
	return requestsPerMinute.consume(actor.id).catch(({ msBeforeNext }) => {
		throw tooOften("Too many requests. Wait a minute and try again.", msBeforeNext);
	});
}

/** Lets in a signed-in actor with one of these roles, and gives the request that actor's scope. */
export const admit = roles => async (req, res, next) => {
	const token = /^Bearer (\S+)$/i.exec(req.headers.authorization)?.[1];
	const actor = token && (await findActor(token));
	if (!actor) throw notSignedIn();
	await countRequest(actor);
	if (!roles.includes(actor.role)) throw forbidden(`Only a ${roles[0]} can do this.`);
	res.locals.scope = scopeOf(actor);
	next();
};
