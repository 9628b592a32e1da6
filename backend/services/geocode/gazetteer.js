import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";
import { inBatches } from "../inBatches.js";

const PRINT_TOWNS = join(import.meta.dirname, "../../cli/printTowns.js");

// The two packages take 180 MB that an import never gives back, so a process of its own boils them down.
async function readLists() {
	const { stdout } = await promisify(execFile)(process.execPath, [PRINT_TOWNS], { maxBuffer: Infinity });
	const [zips, towns] = [new Map(), new Map()];
	await inBatches(stdout.trim().split("\n"), lines => {
		for (const place of lines.map(line => JSON.parse(line))) {
			if (place.zip) zips.set(place.zip, place);
			else towns.set(place.key, (towns.get(place.key) ?? []).concat(place));
		}
	});
	return { zips, towns };
}

let reading;

/**
 * `{zips, towns}`, read at first use. A place is `{town, state, zip?, lat, lon}`. `zips` maps a code to
 * its place, and `towns` maps a townKey to the places of that name, largest first.
 */
export function openGazetteer() {
	reading ??= readLists().catch(error => {
		reading = undefined;
		throw error;
	});
	return reading;
}
