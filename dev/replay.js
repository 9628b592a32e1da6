// Runs the phone's tracker over a file of tracks, one to a line. See docs/tracking.md.
import { open } from "node:fs/promises";
import { parseArgs } from "node:util";
import { MINUTE } from "@docktally/rules/units";
import { replayTrack } from "./replayTrack.js";
import { scoreTracks } from "./scoreTracks.js";

const options = { thin: { type: "string" }, score: { type: "boolean" } };
const { values, positionals } = parseArgs({ allowPositionals: true, options });
const eventDelayMs = values.thin === undefined ? undefined : Number(values.thin) * MINUTE;

function exitWithError(message) {
	console.error(message);
	process.exit(1);
}

const path = positionals[0] ?? exitWithError("Usage: npm run replay -- FILE [--thin MINUTES_LATE] [--score]");
if (Number.isNaN(eventDelayMs)) exitWithError(`--thin must be a number of minutes, but is "${values.thin}".`);
const file = await open(path).catch(error => exitWithError(error.message));
const results = [];
let lineNumber = 0;
for await (const line of file.readLines()) {
	lineNumber += 1;
	if (!line.trim()) continue;
	try {
		const track = JSON.parse(line.trim());
		const actual = replayTrack(track, eventDelayMs);
		if (!values.score) console.log(JSON.stringify(actual));
		else if (track.expect) results.push({ actual, expected: track.expect });
		else exitWithError(`Line ${lineNumber} has no "expect" field, which --score needs.`);
	} catch (error) {
		console.error(`Line ${lineNumber} is not a track of the form {id, facility, fixes}: ${error.message}`);
		process.exitCode = 1;
	}
}
if (values.score) console.log(JSON.stringify(scoreTracks(results)));
