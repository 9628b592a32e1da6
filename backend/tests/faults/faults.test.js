import { test } from "node:test";
import { productionSite } from "../support/productionSite.js";
import { FAULTS } from "./scenarios/index.js";

for (const { name, run, small } of FAULTS) {
	test(`Fault: ${name}`, { timeout: 180_000 }, async t => {
		const site = await productionSite();
		t.after(site.close);
		await run(site, small);
	});
}
