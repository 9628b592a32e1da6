// Runs the phone's tracker over a file of tracks, one to a line. See docs/tracking.md.
import { open } from "node:fs/promises";
import { RADIUS_M } from "@docktally/rules/limits";
import { NO_TRACK, observe, present } from "@docktally/rules/tracker/track";
import { toIso, toMs } from "@docktally/rules/units";

function replay({ id, facility, fixes }) {
	const watches = [{ key: "stop", fence: { radiusM: RADIUS_M.default, ...facility }, from: 1 }];
	const batch = fixes.map(fix => ({ ...fix, at: toMs(fix.at) }));
	// A file does not say when each fix reached the phone, so they come as one late batch.
	const track = observe(NO_TRACK, batch, watches, Infinity);
	const { entry, stayed, exit, gone } = present(track, watches).visits.stop;
	return { id, arrivedAt: stayed ? toIso(entry.at) : null, departedAt: gone ? toIso(exit.at) : null };
}

function fail(message) {
	console.error(message);
	process.exit(1);
}

const path = process.argv[2] ?? fail("Usage: npm run replay -- FILE");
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
