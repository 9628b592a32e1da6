import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/chromium.js";

export default defineConfig({
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	timeout: 180_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: { launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
