import pg from "pg";
import { parseIntoClientConfig } from "pg-connection-string";
import { Sequelize } from "sequelize";
import { logger } from "./logger.js";

const CONNECTION = { keepAlive: true, connectionTimeoutMillis: 10_000 };

// Counts and cents stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const sequelize = new Sequelize({
	dialect: "postgres",
	logging: false,
	pool: { max: 10, acquire: 20_000 },
	define: { underscored: true, freezeTableName: true, timestamps: false },
	// For these short queries, JIT compilation takes several times longer than execution.
	hooks: { afterConnect: connection => connection.query("SET jit = off") },
});

export function connectDatabase(url) {
	const { user, password, host, port, database, ...options } = parseIntoClientConfig(url);
	const dialectOptions = { ...options, ...CONNECTION };
	sequelize.beforeConnect(config =>
		Object.assign(config, { username: user, password, host, port, database, dialectOptions }),
	);
}

/** A plain pool, for the libraries that ask for one. */
export function plainPool(url, max) {
	const noteLoss = err => logger.warn({ err }, "A database connection was lost");
	return new pg.Pool({ connectionString: url, max, ...CONNECTION })
		.on("error", noteLoss)
		.on("connect", client => client.on("error", noteLoss));
}
