import { backupAndRestore } from "./backupAndRestore.js";
import { gracefulStop } from "./gracefulStop.js";
import { killNine } from "./killNine.js";
import { databaseOutages, mailAndDiskOutages } from "./outages.js";
import { races } from "./races.js";
import { reconnectStorm } from "./reconnectStorm.js";
import { twoProcesses } from "./twoProcesses.js";

/** Each `run(site, size)` throws if the server misbehaves. The tests run it small, and the benchmark large. */
export const FAULTS = [
	{ name: "Two processes on one database", run: twoProcesses, small: 3, large: 500 },
	{ name: "kill -9 under steps and uploads", run: killNine, small: 2, large: 50 },
	{ name: "The database goes away", run: databaseOutages, small: 2, large: 25 },
	{ name: "SMTP is down, the photo disk fails", run: mailAndDiskOutages, small: 1, large: 10 },
	{ name: "Phones reconnect with their queues", run: reconnectStorm, small: 50, large: 5000 },
	{ name: "SIGTERM", run: gracefulStop, small: 2, large: 8 },
	{ name: "Races", run: races, small: 4, large: 200 },
	{ name: "Backup and restore", run: backupAndRestore, small: 1, large: 200 },
];
