import dotenv from "dotenv";
import { diskPhotoStore } from "./adapters/diskPhotoStore.js";
import { relayPushSender } from "./adapters/relayPushSender.js";
import { smtpMailer } from "./adapters/smtpMailer.js";
import { readSettings } from "./config/settings.js";
import { startServer } from "./startServer.js";

dotenv.config({ quiet: true });

try {
	const settings = readSettings(process.env);
	const { port, stop } = await startServer({
		settings,
		mailer: smtpMailer(settings),
		photoStore: diskPhotoStore(settings),
		pushSender: relayPushSender(settings),
	});
	let stopping;
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
	}
	console.log(`Docktally is listening on http://${settings.HOST}:${port}`);
} catch (error) {
	console.error(`Docktally could not start.\n${error.message || error.name}`);
	process.exit(1);
}
