import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { fileURLToPath } from "node:url";
import getPort from "get-port";
import { waitUntil } from "../backend/tests/support/waitUntil.js";
import { loadDemoCompany } from "./demo/demoCompany.js";
import { LOGINS, PASSWORD } from "./demo/logins.js";
import { createDatabaseIfMissing, databaseUrl } from "./postgres.js";
import { startDevServer } from "./server/devServer.js";

const FIRST_BUNDLE_MS = 300_000;

const lanAddress = Object.values(networkInterfaces())
	.flat()
	.find(({ family, internal }) => family === "IPv4" && !internal)?.address;

function startExpo(appPort, apiPort) {
	const cli = fileURLToPath(import.meta.resolve("expo/bin/cli"));
	return spawn(process.execPath, [cli, "start", "--port", appPort], {
		cwd: import.meta.dirname,
		stdio: ["ignore", "inherit", "inherit"],
		env: {
			...process.env,
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_UNSTABLE_HEADLESS: "1",
			EXPO_PUBLIC_API_URL: `http://${lanAddress ?? "localhost"}:${apiPort}`,
		},
	});
}

/** Has the web app bundled now, so that it opens at once. */
async function warmUp(appUrl) {
	const page = await waitUntil(
		async () => (await fetch(appUrl, { headers: { Accept: "text/html" } })).text(),
		FIRST_BUNDLE_MS,
	);
	await (await fetch(new URL(/<script src="([^"]+)"/.exec(page)[1], appUrl))).arrayBuffer();
}

try {
	await createDatabaseIfMissing(databaseUrl);
	const apiPort = Number(process.env.PORT) || (await getPort({ port: 4000 }));
	const appPort = await getPort({ port: 8081 });
	const server = await startDevServer({ ...process.env, DATABASE_URL: databaseUrl, PORT: apiPort });

	const expo = startExpo(appPort, apiPort);
	process.on("exit", () => expo.kill());
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());
	expo.on("exit", code => server.stop().then(() => process.exit(code ?? 0)));

	const appUrl = `http://localhost:${appPort}/app/`;
	await Promise.all([loadDemoCompany(`http://127.0.0.1:${apiPort}`, databaseUrl), warmUp(appUrl)]);
	console.log(`
Docktally is running.

  On this computer  ${appUrl}
  On a phone        ${lanAddress ? `http://${lanAddress}:${appPort}/app/ (on the same Wi-Fi)` : "join a network first"}
  Mail that it sent http://localhost:${apiPort}/dev/mail

  Dispatcher        ${LOGINS.dispatcher}
  Driver            ${LOGINS.drivers[0]} (in a private window, to be both at once)
  Password          ${PASSWORD}
`);
} catch (error) {
	console.error(error.message);
	process.exit(1);
}
