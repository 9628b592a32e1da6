import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

// Two pools, so that a long PDF never makes anyone wait to sign in.
const passwords = new Piscina({
	minThreads: 0,
	maxThreads: Math.ceil(availableParallelism() / 4),
	idleTimeout: 20_000,
});
// An idle thread never collects the buffers of its last photos, so it ends soon.
const heavyWork = new Piscina({
	minThreads: 0,
	maxThreads: 2,
	idleTimeout: 3000,
	resourceLimits: { maxYoungGenerationSizeMb: 8 },
});

const fileOf = worker => new URL(`${worker}.worker.js`, import.meta.url).href;
const passwordTask = name => ({ filename: fileOf("password"), name });

export const hashPassword = password => passwords.run({ password }, passwordTask("hash"));

export const passwordMatches = (password, passwordHash) =>
	passwords.run({ password, passwordHash }, passwordTask("matches"));

/** Runs the default export of workers/NAME.worker.js off the thread that answers requests. */
export const offThread = (name, input) => heavyWork.run(input, { filename: fileOf(name) });

export const stopPools = () => Promise.all([passwords.close(), heavyWork.close()]);
