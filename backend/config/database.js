import pg from "pg";
import { parseIntoClientConfig } from "pg-connection-string";
import { Sequelize } from "sequelize";
import { logger } from "./logger.js";

const CONNECT_TIMEOUT_MS = 5000;

// Counts and cents stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const sequelize = new Sequelize({
	dialect: "postgres",
	logging: false,
	pool: { max: 10, acquire: 20_000 },
	define: { underscored: true, freezeTableName: true, timestamps: false },
});

/** Points Sequelize at the database, and returns a plain pool on it for the job queue and the sockets. */
export function connectDatabase(url) {
	const { user, password, host, port, database, ...options } = parseIntoClientConfig(url);
	const dialectOptions = { ...options, keepAlive: true, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
	sequelize.beforeConnect(config =>
		Object.assign(config, { username: user, password, host, port, database, dialectOptions }),
	);

	const pool = new pg.Pool({ connectionString: url, max: 8, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
	const noteLoss = err => logger.warn({ err }, "A database connection was lost");
	pool.on("error", noteLoss).on("connect", client => client.on("error", noteLoss));
	return pool;
}
