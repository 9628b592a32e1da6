import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { join } from "node:path";
import dotenv from "dotenv";
import pg from "pg";

dotenv.config({ path: join(import.meta.dirname, "../.env"), quiet: true });

const { DATABASE_URL, PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = process.env;
const NO_SUCH_DATABASE = "3D000";

function localServerUrl() {
	const socketFolder = ["/var/run/postgresql", "/tmp"].find(folder =>
		existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
	);
	const options = new URLSearchParams({
		host: PGHOST ?? socketFolder ?? "localhost",
		port: PGPORT,
		user: PGUSER,
	});
	return `postgresql:///docktally_dev?${options}`;
}

/** DATABASE_URL, from the environment or .env; otherwise the local server as psql would find it. */
export const databaseUrl = DATABASE_URL || localServerUrl();

/** The address of another database on the same server. */
export const urlOfDatabase = name => databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function queryAt(url, sql, values) {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
	await client.connect();
	return (await client.query(sql, values).finally(() => client.end())).rows;
}

function explain(error) {
	const { user } = new pg.Client(databaseUrl);
	const advice =
		error.severity || /password/.test(error.message)
			? `Give the role the right to create databases (sudo -u postgres createuser --createdb ${user}), or set DATABASE_URL in .env to a role that has it.`
			: "Start your PostgreSQL server, or set DATABASE_URL in .env to its address.";
	throw new Error(`PostgreSQL is not usable: ${error.message || error.code}.\n${advice}`);
}

/** Runs a statement about the server itself, such as CREATE DATABASE. */
export const administer = (sql, values) => queryAt(urlOfDatabase("postgres"), sql, values).catch(explain);

export const createDatabaseIfMissing = url =>
	queryAt(url, "SELECT 1").catch(error =>
		error.code === NO_SUCH_DATABASE
			? administer(`CREATE DATABASE ${pg.escapeIdentifier(new pg.Client(url).database)}`)
			: explain(error),
	);
