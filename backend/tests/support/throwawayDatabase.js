import { randomBytes } from "node:crypto";
import { administer, queryAt, urlOfDatabase } from "../../../dev/postgres.js";

/** An empty database on the developer's own server: `{name, url, sql, drop}`. */
export async function throwawayDatabase() {
	const name = `docktally_test_${randomBytes(6).toString("hex")}`;
	await administer(`CREATE DATABASE ${name}`);
	const url = urlOfDatabase(name);
	return {
		name,
		url,
		sql: (text, values) => queryAt(url, text, values),
		drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
	};
}
