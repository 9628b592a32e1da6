import { setImmediate } from "node:timers/promises";

const BATCH_SIZE = 250;

/** Joins the lists that `work` gives for each slice of `items`, and lets other requests in between. */
export async function inBatches(items, work) {
	const results = [];
	for (let start = 0; start < items.length; start += BATCH_SIZE) {
		results.push(await work(items.slice(start, start + BATCH_SIZE)));
		await setImmediate();
	}
	return results.flat();
}
