import { after } from "node:test";
import { smtpMailer } from "../../adapters/smtpMailer.js";
import { readSettings } from "../../config/settings.js";
import { startServer } from "../../startServer.js";
import { apiClient } from "./apiClient.js";
import { startMailbox } from "./mailbox.js";
import { memoryPhotoStore } from "./memoryPhotoStore.js";
import { throwawayDatabase } from "./throwawayDatabase.js";

/** The server in this process, on a database of its own, until the test file ends. Call it once a file. */
export async function testServer(variables) {
	const [database, mailbox] = await Promise.all([throwawayDatabase(), startMailbox()]);
	const settings = readSettings({
		DATABASE_URL: database.url,
		PORT: "0",
		BCRYPT_COST: "4",
		LOG_LEVEL: "error",
		REQUESTS_PER_MINUTE: "100000",
		...mailbox.settings,
		...variables,
	});
	const photoStore = memoryPhotoStore();
	const pushes = [];
	const pushSender = { send: async (token, title, body, data) => pushes.push({ token, title, body, data }) };
	const { port, stop } = await startServer({
		settings,
		mailer: smtpMailer(settings),
		photoStore,
		pushSender,
	});

	after(async () => {
		await stop();
		await Promise.all([mailbox.stop(), database.drop()]);
	});

	const { sql, hurryJobs } = database;
	const url = `http://127.0.0.1:${port}`;
	return {
		url,
		databaseUrl: database.url,
		nobody: apiClient(url),
		sql,
		hurryJobs,
		mailbox,
		photoStore,
		pushes,
	};
}
