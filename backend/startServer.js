import { once } from "node:events";
import { createServer } from "node:http";
import { createApp } from "./app.js";
import { connectDatabase, plainPool, sequelize } from "./config/database.js";
import { logger } from "./config/logger.js";
import { migrate } from "./config/migrate.js";
import { runtime } from "./config/runtime.js";
import { startJobs } from "./jobs/index.js";
import { saveStorageQuota } from "./services/accounts/companyQuotas.js";
import { attachSockets } from "./socket.js";
import { stopPools } from "./workers/pools.js";

// Longer than a proxy's own idle time, so the proxy never reuses a connection as it closes.
const KEEP_ALIVE_MS = 75_000;

/** Migrates, then listens. `stop` finishes the requests and jobs under way. */
export async function startServer({ settings, mailer, photoStore, pushSender, app = createApp(settings) }) {
	logger.level = settings.LOG_LEVEL;
	connectDatabase(settings.DATABASE_URL);
	const pool = plainPool(settings.DATABASE_URL, 6);
	Object.assign(runtime, { settings, mailer, photoStore, pushSender, pool });
	await migrate(pool);
	await saveStorageQuota(settings);

	const stopJobs = await startJobs(pool);
	const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
	const closeServer = attachSockets(server, settings.DATABASE_URL);
	await once(server.listen({ port: settings.PORT, host: settings.HOST, backlog: 4096 }), "listening");

	async function stop() {
		// A connection that was busy at the signal would otherwise be kept alive after its answer.
		const sweep = setInterval(() => server.closeIdleConnections(), 50);
		server.prependListener("request", (req, res) => res.setHeader("Connection", "close"));
		await Promise.all([closeServer(), stopJobs()]);
		clearInterval(sweep);
		await Promise.all([sequelize.close(), pool.end(), stopPools()]);
	}

	return { port: server.address().port, stop };
}
