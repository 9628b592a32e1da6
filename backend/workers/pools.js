import { availableParallelism } from "node:os";
import { Piscina } from "piscina";

const IDLE_MS = 20_000;

const newPool = maxThreads => new Piscina({ minThreads: 0, maxThreads, idleTimeout: IDLE_MS });

// Two pools, so that a long import never makes anyone wait to sign in.
const passwords = newPool(Math.ceil(availableParallelism() / 4));
const heavyWork = newPool(2);

const fileOf = worker => new URL(`${worker}.worker.js`, import.meta.url).href;
const passwordTask = name => ({ filename: fileOf("password"), name });

export const hashPassword = password => passwords.run({ password }, passwordTask("hash"));

export const passwordMatches = (password, passwordHash) =>
	passwords.run({ password, passwordHash }, passwordTask("matches"));

/** Runs the default export of workers/NAME.worker.js off the thread that answers requests. */
export const offThread = (name, input) => heavyWork.run(input, { filename: fileOf(name) });

export const stopPools = () => Promise.all([passwords.close(), heavyWork.close()]);
