import { createReadStream } from "node:fs";
import { resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { formatCount } from "@docktally/rules/format";
import dotenv from "dotenv";
import Papa from "papaparse";
import { connectDatabase, plainPool, sequelize } from "../config/database.js";
import { migrate } from "../config/migrate.js";
import { readSettings } from "../config/settings.js";
import { everyCompany } from "../models/scope.js";
import { storeAddresses } from "../services/geocode/openAddresses.js";

const CSV = {
	header: true,
	skipEmptyLines: "greedy",
	transformHeader: heading => heading.trim().toUpperCase(),
};

// Papa splits the rest of a chunk again after each pause, so small chunks are four times as fast.
const SMALL_CHUNKS = { encoding: "utf8", highWaterMark: 4096 };

async function loadFile(file) {
	const rows = Papa.parse(Papa.NODE_STREAM_INPUT, CSV);
	// npm runs a script in the project's root, and names the folder that it was called from.
	const text = createReadStream(resolve(process.env.INIT_CWD ?? "", file), SMALL_CHUNKS);
	const [{ read, skipped }] = await Promise.all([storeAddresses(everyCompany, rows), pipeline(text, rows)]);
	console.log(
		`${file}: loaded ${formatCount(read - skipped, "row")}, skipped ${formatCount(skipped, "incomplete row")}.`,
	);
}

dotenv.config({ quiet: true });

try {
	const files = process.argv.slice(2);
	if (!files.length) throw new Error("Name an OpenAddresses CSV: npm run addresses -- FILE");
	const { DATABASE_URL } = readSettings(process.env);
	connectDatabase(DATABASE_URL);
	const pool = plainPool(DATABASE_URL, 1);
	await migrate(pool);
	for (const file of files) await loadFile(file);
	await Promise.all([sequelize.close(), pool.end()]);
} catch (error) {
	console.error(`The addresses could not be loaded.\n${error.message || error.name}`);
	process.exit(1);
}
