import { formatMinutes } from "@docktally/rules/format";
import { MINUTE, SECOND } from "@docktally/rules/units";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { ConnectionError } from "sequelize";
import { runtime } from "../../config/runtime.js";
import { tooOften } from "../../errors.js";
import { hashSecret } from "./secrets.js";

let limiter;

// An allowance is {key: [...], most, perMs, message}. Its count is in PostgreSQL, so every process shares it.
function count({ key, perMs }, change) {
	limiter ??= new RateLimiterPostgres({
		storeClient: runtime.pool,
		tableName: "allowances",
		tableCreated: true,
		points: 0,
		duration: 0,
	});
	return limiter
		.penalty(hashSecret(key.join(" ")), change, { customDuration: perMs / SECOND })
		.catch(error => {
			throw new ConnectionError(error);
		});
}

// A count that can't be given back lapses by itself, which is no reason to fail work that is done.
export const giveBack = allowances => Promise.allSettled(allowances.map(allowance => count(allowance, -1)));

/** Takes one from each allowance, or takes nothing and refuses with a 429. */
export async function spend(allowances) {
	for (const [index, allowance] of allowances.entries()) {
		const { consumedPoints, msBeforeNext } = await count(allowance, 1);
		if (consumedPoints <= allowance.most) continue;
		await giveBack(allowances.slice(0, index + 1));
		const wait = formatMinutes(Math.ceil(msBeforeNext / MINUTE));
		throw tooOften(`${allowance.message} Try again in ${wait}.`, msBeforeNext);
	}
}

/** What `check` finds. It is paid for first, so parallel guesses gain nothing, and only a wrong one stays counted. */
export async function guess(allowances, check) {
	await spend(allowances);
	let wrong = false;
	try {
		const found = await check();
		wrong = !found;
		return found;
	} finally {
		if (!wrong) await giveBack(allowances);
	}
}
