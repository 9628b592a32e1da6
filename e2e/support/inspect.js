import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { DESK, expect, PHONE } from "./fixtures.js";

const { SCREENSHOT_DIR } = process.env;

const QUICK_LOOKS = [
	["phone", PHONE, "light"],
	["desk", DESK, "dark"],
];
const ALL_LOOKS = [...QUICK_LOOKS, ["desk", DESK, "light"], ["phone", PHONE, "dark"]];

async function seriousFaults(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => ["serious", "critical"].includes(impact))
		.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Has axe check the screen at phone and desk width, light and dark. With SCREENSHOT_DIR set,
 * it checks all four pairings and saves a picture of each.
 */
export async function inspect(page, name) {
	const original = page.viewportSize();
	for (const [width, viewport, colorScheme] of SCREENSHOT_DIR ? ALL_LOOKS : QUICK_LOOKS) {
		await page.setViewportSize(viewport);
		await page.emulateMedia({ colorScheme });
		await expect
			.poll(() => seriousFaults(page), { message: `${name}, ${width}, ${colorScheme}` })
			.toEqual([]);
		if (SCREENSHOT_DIR)
			await page.screenshot({ path: join(SCREENSHOT_DIR, `${name}.${width}-${colorScheme}.png`) });
	}
	await page.setViewportSize(original);
	await page.emulateMedia({ colorScheme: "light" });
}

/** The same, but only when pictures are asked for. */
export const snapshot = async (page, name) => SCREENSHOT_DIR && inspect(page, name);
