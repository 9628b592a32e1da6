import { randomBytes } from "node:crypto";
import { administer, queryAt, urlOfDatabase } from "../../../dev/postgres.js";

/** An empty database on the developer's own server. */
export async function throwawayDatabase() {
	const name = `docktally_test_${randomBytes(6).toString("hex")}`;
	await administer(`CREATE DATABASE ${name}`);
	const url = urlOfDatabase(name);
	return {
		name,
		url,
		sql: (text, values) => queryAt(url, text, values),
		/** Makes every waiting job due, as if its delay had passed. */
		hurryJobs: () =>
			queryAt(
				url,
				"SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs",
			),
		drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
	};
}
