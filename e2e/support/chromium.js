import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = ["chromium", "chromium-browser", "google-chrome"]
	.flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
	.find(existsSync);

const executablePath = process.env.CHROMIUM_PATH ?? onPath;
if (!executablePath) throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.");

const DISABLED_FEATURES = [
	// These start extra renderer processes for each context, which cost a fifth of the suite's time.
	"InitialWebUI",
	"PreloadTopChromeWebUI",
	"SpareRendererForSitePerProcess",
	"WebUIOmniboxAimPopup",
	"WebUIOmniboxPopup",
	// This list replaces Playwright's own, so its entries for background traffic and navigation are repeated.
	"AimEnabled",
	"AvoidUnnecessaryBeforeUnloadCheckSync",
	"DestroyProfileOnBrowserClose",
	"LensOverlay",
	"MediaRouter",
	"NetworkTimeServiceQuerying",
	"OptimizationHints",
	"PaintHolding",
];

export const launchOptions = {
	executablePath,
	args: ["--disable-gpu", "--disable-quic", `--disable-features=${DISABLED_FEATURES.join(",")}`],
};
