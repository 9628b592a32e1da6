import { test as base, expect } from "@playwright/test";
import { newCarrier } from "../../backend/tests/support/carrier.js";
import { productionSite } from "../../backend/tests/support/productionSite.js";

export { expect };

export const PHONE = { width: 360, height: 780 };
export const DESK = { width: 1360, height: 820 };

const stored = (key, state) => ({ name: `docktally.${key}`, value: JSON.stringify({ state, version: 1 }) });

/** What a browser holds for someone who has signed in before and seen the primer. */
export const returningUser = ({ url, token, user }) => ({
	cookies: [],
	origins: [
		{ origin: url, localStorage: [stored("session", { token, user }), stored("primer", { seen: true })] },
	],
});

export const test = base.extend({
	/** The production server and web build, on a database and a mail server of their own. */
	server: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
		async ({}, use) => {
			const site = await productionSite();
			const { url } = await site.start();
			await use({ ...site.database, url, mailbox: site.mailbox });
			await site.close();
		},
		{ scope: "worker" },
	],

	baseURL: ({ server }, use) => use(server.url),

	carrier: async ({ server }, use) => use(await newCarrier(server.url)),

	/**
	 * `open(person, "loads", options)` gives a page in a new context, signed in as that person or, with null,
	 * as nobody. Options go to the context, except `prepare(page)`, which runs before the app loads.
	 */
	async open({ browser, server }, use) {
		const contexts = [];
		const crashes = [];
		await use(async (person, path = "", { prepare, ...options } = {}) => {
			const context = await browser.newContext({
				viewport: person?.user.role === "dispatcher" ? DESK : PHONE,
				storageState: person ? returningUser(person) : undefined,
				...options,
			});
			contexts.push(context);
			const page = await context.newPage();
			page.on("pageerror", error => crashes.push(error.stack));
			await prepare?.(page);
			await page.goto(`${server.url}/app/${path}`);
			return page;
		});
		await Promise.all(contexts.map(context => context.close()));
		expect(crashes).toEqual([]);
	},
});
