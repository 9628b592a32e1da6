import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { runMigrations } from "graphile-worker";
import { Umzug } from "umzug";
import { sequelize } from "./database.js";

const BACKEND = join(import.meta.dirname, "..");

/** Applies new migrations, then the functions in sql/. Processes that start together take turns. */
export const migrate = pool =>
	sequelize.transaction(async transaction => {
		const query = async (sql, bind) => (await sequelize.query(sql, { transaction, bind }))[0];
		const runFile = async path => query(await readFile(path, "utf8"));

		await query("SELECT pg_advisory_xact_lock(hashtext('docktally migrations'))");
		await runMigrations({ pgPool: pool });
		await query("CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)");
		await new Umzug({
			migrations: {
				glob: ["migrations/*.sql", { cwd: BACKEND }],
				resolve: ({ name, path }) => ({ name, up: () => runFile(path) }),
			},
			// Logged in the same transaction, so a crash leaves no migration half known.
			storage: {
				executed: async () => (await query("SELECT name FROM migrations")).map(row => row.name),
				logMigration: ({ name }) => query("INSERT INTO migrations VALUES ($1)", [name]),
				unlogMigration: ({ name }) => query("DELETE FROM migrations WHERE name = $1", [name]),
			},
			logger: undefined,
		}).up();

		for (const name of (await readdir(join(BACKEND, "sql"))).sort())
			await runFile(join(BACKEND, "sql", name));
	});
