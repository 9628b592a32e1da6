// Runs the phone's tracker over a file of tracks, one to a line. See docs/tracking.md.
import { open } from "node:fs/promises";
import { parseArgs } from "node:util";
import { MINUTE } from "@docktally/rules/units";
import { replayTrack } from "./replayTrack.js";

const { values, positionals } = parseArgs({ allowPositionals: true, options: { thin: { type: "string" } } });
const eventDelayMs = values.thin && values.thin * MINUTE;

function fail(message) {
	console.error(message);
	process.exit(1);
}

const path = positionals[0] ?? fail("Usage: npm run replay -- FILE [--thin MINUTES_LATE]");
const file = await open(path).catch(error => fail(error.message));
let number = 0;
for await (const line of file.readLines()) {
	number += 1;
	try {
		if (line.trim()) console.log(JSON.stringify(replayTrack(JSON.parse(line.trim()), eventDelayMs)));
	} catch (error) {
		console.error(`Line ${number} is not a track of the form {id, facility, fixes}: ${error.message}`);
		process.exitCode = 1;
	}
}
