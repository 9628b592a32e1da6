import { MINUTE } from "@docktally/rules/units";
import { Logger, run } from "graphile-worker";
import { logger } from "../config/logger.js";
import { scopeOf } from "../models/scope.js";
import { sweepPhoto } from "../services/documents/photoFiles.js";
import { mailUnseenLoads, sendPush } from "../services/loads/driverNews.js";
import { deliverMail } from "../services/mailService.js";
import { accountTasks } from "./accountTasks.js";
import { claimTasks } from "./claimTasks.js";
import { noticeTasks } from "./noticeTasks.js";

// A task is called with its company's scope, its payload and the number of this attempt, from 1.
const TASKS = {
	deliverMail,
	sendPush,
	mailUnseenLoads,
	sweepPhoto,
	...accountTasks,
	...claimTasks,
	...noticeTasks,
};

const bindCompanyScope =
	task =>
	({ companyId, payload }, { job }) =>
		task(scopeOf({ companyId }), payload, { attempt: job.attempts });

const queueLogger = new Logger(
	() => (level, message) => logger[level === "error" ? "warn" : "debug"](message),
);

// The queue would leave a killed process's jobs locked for four hours. None of ours runs for three minutes.
const FREE_ABANDONED_JOBS = `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
	FROM graphile_worker.jobs WHERE locked_at < now() - interval '3 minutes' HAVING count(*) > 0`;

/** Works the queue until the returned function is called. */
export async function startJobs(pool) {
	const runner = await run({
		pgPool: pool,
		concurrency: 4,
		noHandleSignals: true,
		logger: queueLogger,
		crontab: "17 * * * * clearExpiredRows",
		taskList: Object.fromEntries(Object.entries(TASKS).map(([name, task]) => [name, bindCompanyScope(task)])),
	});
	const sweep = () =>
		pool.query(FREE_ABANDONED_JOBS).catch(err => logger.warn({ err }, "The job sweep failed"));
	const sweeping = setInterval(sweep, MINUTE);
	await sweep();
	return () => {
		clearInterval(sweeping);
		return runner.stop();
	};
}
