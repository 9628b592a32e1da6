// Exports the iOS, Android and web bundles, and fails if one holds dev tooling, tests or a test login.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { LOGINS, PASSWORD } from "./demo/logins.js";

const FRONTEND = join(import.meta.dirname, "../frontend");
const OUTPUT = join(FRONTEND, "dist-check");
const NOT_SHIPPED = /^\/(dev|e2e|bench|backend|\w+\/tests)\//;

execFileSync(
	process.execPath,
	[
		fileURLToPath(import.meta.resolve("expo/bin/cli")),
		"export",
		"--source-maps",
		"--no-bytecode",
		"--output-dir",
		OUTPUT,
	],
	{ cwd: FRONTEND, env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);

const files = readdirSync(OUTPUT, { recursive: true });
for (const platform of ["ios", "android", "web"]) {
	const maps = files.filter(name => name.includes(join("js", platform)) && name.endsWith(".map"));
	const texts = maps.map(name => readFileSync(join(OUTPUT, name), "utf8"));
	const sources = texts.flatMap(text => JSON.parse(text).sources);
	assert.ok(sources.includes("/frontend/App.js"), `The ${platform} bundle is missing`);
	assert.deepEqual(
		sources.filter(source => NOT_SHIPPED.test(source)),
		[],
	);
	for (const login of [PASSWORD, LOGINS.dispatcher, ...LOGINS.drivers]) {
		assert.ok(!texts.some(text => text.includes(login)), `The ${platform} bundle holds ${login}`);
	}
	console.log(`${platform}: ${sources.length} modules, with no stand-in or test login`);
}
rmSync(OUTPUT, { recursive: true });
