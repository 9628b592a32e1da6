import { randomBytes } from "node:crypto";
import { administer, queryAt, urlOfDatabase } from "../../../dev/postgres.js";

/** An empty database on the developer's own server. */
export async function throwawayDatabase() {
	const name = `docktally_test_${randomBytes(6).toString("hex")}`;
	await administer(`CREATE DATABASE ${name}`);
	const url = urlOfDatabase(name);
	const ours = "FROM pg_stat_activity WHERE datname = $1 AND usename = current_user";
	const cutConnections = () => administer(`SELECT pg_terminate_backend(pid) ${ours}`, [name]);
	return {
		cutConnections,
		name,
		url,
		sql: (text, values) => queryAt(url, text, values),
		/** Makes every waiting job due, as if its delay had passed. */
		hurryJobs: () =>
			queryAt(
				url,
				"SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs",
			),
		// WITH (FORCE) would fail for a role that may not signal autovacuum.
		drop: () => cutConnections().then(() => administer(`DROP DATABASE ${name}`)),
	};
}
