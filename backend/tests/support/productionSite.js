import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startMailbox } from "./mailbox.js";
import { serverProcess } from "./serverProcess.js";
import { throwawayDatabase } from "./throwawayDatabase.js";

/** A database, a photo folder and a mail server, on which `start` runs any number of production servers. */
export async function productionSite() {
	const [database, mailbox] = await Promise.all([throwawayDatabase(), startMailbox()]);
	const photoDir = await mkdtemp(join(tmpdir(), "docktally-photos-"));
	const settings = {
		DATABASE_URL: database.url,
		PHOTO_DIR: photoDir,
		BCRYPT_COST: "4",
		REQUESTS_PER_MINUTE: "10000000",
		...mailbox.settings,
	};
	const servers = [];

	async function start(variables) {
		const server = await serverProcess({ ...settings, ...variables });
		servers.push(server);
		return server;
	}

	async function close() {
		await Promise.all(servers.map(server => server.stop("SIGKILL")));
		await Promise.all([mailbox.stop(), database.drop(), rm(photoDir, { recursive: true, force: true })]);
	}

	return { database, mailbox, settings, start, close };
}
