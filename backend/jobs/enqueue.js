/**
 * Queues `{task, payload, runAt?, key?, maxAttempts?}` jobs in the scope's transaction, so a rollback drops them.
 * A job replaces a waiting one with the same key. It runs with its company's scope, and is retried if it throws.
 */
export async function enqueue(scope, jobs) {
	const rows = jobs.map(({ task, payload, runAt, key, maxAttempts }) => ({
		task,
		payload: { companyId: scope.actor.companyId, payload },
		run_at: runAt && new Date(runAt),
		key,
		attempts: maxAttempts,
	}));
	await scope.select(
		`SELECT count(graphile_worker.add_job(task, payload, run_at => run_at, job_key => key, max_attempts => attempts))
		FROM json_to_recordset($1) AS job (task text, payload json, run_at timestamptz, key text, attempts integer)`,
		[JSON.stringify(rows)],
	);
}
