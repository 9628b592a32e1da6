import { setTimeout } from "node:timers/promises";

/** Resolves to the first truthy result of `check`, trying again while it throws or finds nothing. */
export async function eventually(check, timeoutMs = 30_000) {
	const deadline = Date.now() + timeoutMs;
	let failure = new Error(`Never came true: ${check}`);
	while (Date.now() < deadline) {
		try {
			const result = await check();
			if (result) return result;
		} catch (error) {
			failure = error;
		}
		await setTimeout(50);
	}
	throw failure;
}
