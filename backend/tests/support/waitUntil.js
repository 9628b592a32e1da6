import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/** Polls `predicate` until it returns a truthy value, and resolves to it. Rejects after `timeoutMs`. */
export async function waitUntil(predicate, timeoutMs = 30_000) {
	const deadline = Date.now() + timeoutMs;
	let lastError = new Error(`Timed out after ${timeoutMs} ms waiting for predicate ${predicate}`);
	while (Date.now() < deadline) {
		try {
			const result = await predicate();
			if (result) return result;
		} catch (error) {
			lastError = error;
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw lastError;
}
