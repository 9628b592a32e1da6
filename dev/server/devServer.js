import { join } from "node:path";
import { diskPhotoStore } from "@docktally/backend/adapters/diskPhotoStore.js";
import { createApp } from "@docktally/backend/app.js";
import { readSettings } from "@docktally/backend/config/settings.js";
import { startServer } from "@docktally/backend/startServer.js";
import cors from "cors";
import express from "express";
import { mailboxRoutes, inMemoryMailer } from "./mailbox.js";
import { pretendPushSender, pushRoutes } from "./pushes.js";

// Open to the local network, so that a phone can reach it.
const DEFAULTS = {
	HOST: "0.0.0.0",
	MAIL_FROM: "Docktally <docktally@example.com>",
	LOG_LEVEL: "warn",
	PHOTO_DIR: join(import.meta.dirname, "../.data/photos"),
};

/** The real server, with stand-ins for mail and push, answering an app that Expo serves from another port. */
export function startDevServer(variables) {
	const settings = readSettings({ ...DEFAULTS, ...variables });
	return startServer({
		settings,
		mailer: inMemoryMailer,
		pushSender: pretendPushSender,
		photoStore: diskPhotoStore(settings),
		app: express().use(cors({ maxAge: 600 }), mailboxRoutes, pushRoutes, createApp(settings)),
	});
}
