// Runs the phone's tracker over a file of tracks, one to a line. See docs/tracking.md.
import { open } from "node:fs/promises";
import { parseArgs } from "node:util";
import { RADIUS_M } from "@docktally/rules/limits";
import { NO_TRACK, observe, present } from "@docktally/rules/tracker/track";
import { MINUTE, toIso, toMs } from "@docktally/rules/units";
import { thinTrack } from "./thinTrack.js";

const { values, positionals } = parseArgs({ allowPositionals: true, options: { thin: { type: "string" } } });

function replay({ id, facility, fixes }) {
	const watches = [{ key: "stop", stop: { id }, fence: { radiusM: RADIUS_M.default, ...facility }, from: 1 }];
	const all = fixes.map(fix => ({ ...fix, at: toMs(fix.at) }));
	const batch = values.thin ? thinTrack(all, watches[0], values.thin * MINUTE) : all;
	// A file does not say when each fix reached the phone, so they come as one late batch.
	const track = observe(NO_TRACK, batch, watches, Infinity);
	const { entry, stayed, exit, gone } = present(track, watches).visits.stop;
	return { id, arrivedAt: stayed ? toIso(entry.at) : null, departedAt: gone ? toIso(exit.at) : null };
}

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
		if (line.trim()) console.log(JSON.stringify(replay(JSON.parse(line.trim()))));
	} catch (error) {
		console.error(`Line ${number} is not a track of the form {id, facility, fixes}: ${error.message}`);
		process.exitCode = 1;
	}
}
