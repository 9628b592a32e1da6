import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = ["chromium", "chromium-browser", "google-chrome"]
	.flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
	.find(existsSync);

const executablePath = process.env.CHROMIUM_PATH ?? onPath;
if (!executablePath) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.");

export const launchOptions = { executablePath, args: ["--disable-gpu", "--disable-quic"] };
