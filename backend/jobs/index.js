import { Logger, run } from "graphile-worker";
import { logger } from "../config/logger.js";
import { scopeOf } from "../models/scope.js";
import { mailUnseenLoads, sendPush } from "../services/loads/driverNews.js";
import { deliverMail } from "../services/mailService.js";
import { accountTasks } from "./accountTasks.js";
import { claimTasks } from "./claimTasks.js";
import { noticeTasks } from "./noticeTasks.js";

// A task is called with its company's scope, its payload and whether this is its last try.
const TASKS = { deliverMail, sendPush, mailUnseenLoads, ...accountTasks, ...claimTasks, ...noticeTasks };

const inCompanyScope =
	task =>
	({ companyId, payload }, { job }) =>
		task(scopeOf({ companyId }), payload, { lastTry: job.attempts >= job.max_attempts });

const queueLogger = new Logger(
	() => (level, message) => logger[level === "error" ? "warn" : "debug"](message),
);

export const startJobs = pool =>
	run({
		pgPool: pool,
		concurrency: 4,
		noHandleSignals: true,
		logger: queueLogger,
		parsedCronItems: [],
		taskList: Object.fromEntries(Object.entries(TASKS).map(([name, task]) => [name, inCompanyScope(task)])),
	});
