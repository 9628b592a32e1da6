import { readFileSync } from "node:fs";
import { furnishedCarrier } from "../backend/tests/support/furnishedCarrier.js";
import { button, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect, snapshot } from "./support/inspect.js";

const catalog = JSON.parse(
	readFileSync(new URL("../frontend/tests/screens/screenCatalog.json", import.meta.url)),
);

const NEED_NO_SERVER = /^(settings|delete-account|permissions|facilities\/new|customers\/new|import\/\w+)$/;

const isApi = url => !url.pathname.startsWith("/app");

for (const role of ["driver", "dispatcher"]) {
	test(`each ${role} screen opens by its address, with a skeleton, an error and a Retry that works`, async ({
		server,
		open,
	}) => {
		test.slow();
		const carrier = await furnishedCarrier(server.url);
		const prepare = page => page.addInitScript(() => localStorage.removeItem("docktally.loads"));
		const page = await open(carrier[role], "settings", { prepare });
		await page.routeWebSocket(isApi, () => {});

		for (const [address, words] of Object.entries(catalog[role]).filter(
			([path]) => !NEED_NO_SERVER.test(path),
		)) {
			await test.step(address, async () => {
				const name = `${role}-${address.replace(/\/:\w+/g, "-one").replaceAll("/", "-")}`;
				// These states are the same components everywhere, so axe reads them once for each role.
				const look = address === "loads" ? inspect : snapshot;
				let cutOff;
				const isCutOff = new Promise(resolve => (cutOff = resolve));
				await page.route(isApi, route => isCutOff.then(() => route.abort()));

				await page.goto(`/app/${address.replace(/:(\w+)/g, (_, id) => carrier.ids[id])}`);
				await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
				await look(page, `${name}-loading`);

				cutOff();
				await expect(text(page, "Can't reach the server").first()).toBeVisible();
				await look(page, `${name}-failing`);

				await page.unrouteAll({ behavior: "wait" });
				await expect(async () => {
					if (await button(page, "Retry").count())
						await button(page, "Retry").first().click({ timeout: 1000 });
					await expect(text(page, words).first()).toBeVisible({ timeout: 500 });
				}).toPass({ timeout: 20_000 });
				await snapshot(page, name);
			});
		}
	});
}
