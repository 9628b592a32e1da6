import { readFile } from "node:fs/promises";
import { minutesAgo } from "../backend/tests/support/carrier.js";
import { button, field, goTo, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

const chip = (page, name) => page.getByRole("radio", { name, exact: true });

test("the Loads list stays live, pages, keeps its filters and exports them", async ({ carrier, open }) => {
	const page = await open(carrier.dispatcher);
	await expect(button(page, /Invite a driver/)).toContainText("Done");

	await carrier.completeLoad({ reference: "OLDEST" });
	await Promise.all(Array.from({ length: 55 }, () => carrier.assign()));
	const load = await carrier.assign({ reference: "WAITING" });
	const row = button(page, /WAITING/);
	await expect(row).toContainText("Not on the phone yet");

	const pagesFetched = [];
	page.on(
		"request",
		request => /\/loads(\?(?!.*ids=)|$)/.test(request.url()) && pagesFetched.push(request.url()),
	);
	await carrier.driver.patch("/me/phone", { tracking: "on" });
	await carrier.step(load.stops[0], "arrive", minutesAgo(121));
	await expect(row).toContainText(/Tracking on.*Active\$15\.00\d+ min over/);
	expect(pagesFetched).toEqual([]);
	await inspect(page, "loads");

	await row.hover();
	await expect(async () => {
		await page.mouse.wheel(0, 5000);
		expect(await button(page, /OLDEST/).isVisible()).toBe(true);
	}).toPass();

	await chip(page, "Active").click();
	await field(page, "Search loads").fill("magnolia");
	await expect(page).toHaveURL(/status=active&q=magnolia/);
	await page.reload();
	await row.click();
	await expect(heading(page, "WAITING")).toBeVisible();
	await page.goBack();
	await expect(field(page, "Search loads")).toHaveValue("magnolia");
	await expect(button(page, /Driver 1/)).toHaveCount(1);

	await button(page, "Export").click();
	const [download] = await Promise.all([page.waitForEvent("download"), button(page, /each stop/).click()]);
	expect((await readFile(await download.path(), "utf8")).match(/^\w+/gm)).toEqual(["WAITING", "WAITING"]);

	await carrier.dispatcher.post(`/loads/${load.id}/cancel`);
	await expect(text(page, "No loads match")).toBeVisible();
});

test("reports chart any period, and the editor shows a facility's usual wait", async ({ carrier, open }) => {
	const [load] = await Promise.all(Array.from({ length: 5 }, () => carrier.completeLoad()));
	await carrier.visit((await carrier.assign()).stops[0], "2025-06-04T12:00:00Z", "2025-06-04T15:00:00Z");
	const page = await open(carrier.dispatcher, `loads/${load.id}/copy`);
	await expect(text(page, "Usual wait 2 h 07 min, with detention on 6 of the last 6 visits")).toBeVisible();

	await goTo(page, "Reports");
	await expect(page.getByRole("figure", { name: "Most detention" })).toContainText(
		"Magnolia Cold Storage$75.00",
	);
	await inspect(page, "reports");
	await chip(page, "Customer").click();
	await expect(text(page, "No claims were sent in this period")).toBeVisible();

	await chip(page, "Week").click();
	await chip(page, "Dates").click();
	await field(page, "Last day").fill("6/30/2025");
	await button(page, "Show").click();
	await expect(text(page, "The last day can't come before the first.")).toBeVisible();
	await field(page, "First day").fill("6/1/2025");
	await button(page, "Show").click();
	await expect(page.getByRole("figure", { name: "Detention by week" })).toContainText("$60.00");
	await page.reload();
	await expect(text(page, "Week of Jun 2, 2025")).toBeVisible();
});

test("after a save, a hidden list refetches only when it is shown again", async ({ carrier, open }) => {
	await carrier.assign();
	// With no socket, only the save can cause a refetch.
	const prepare = page => page.routeWebSocket(/socket\.io/, () => {});
	const page = await open(carrier.dispatcher, "loads", { prepare });
	await expect(button(page, /RF-20401/)).toContainText("Magnolia Cold Storage");
	let listRequestCount = 0;
	page.on("request", request => {
		if (new URL(request.url()).pathname === "/loads") listRequestCount++;
	});

	await goTo(page, "Facilities");
	await button(page, /^Magnolia/).click();
	await field(page, "Name").fill("Magnolia North");
	await button(page, "Save").click();
	await expect(button(page, /^Magnolia North/)).toBeVisible();
	expect(listRequestCount).toBe(0);

	await goTo(page, "Loads");
	await expect(button(page, /RF-20401/)).toContainText("Magnolia North");
});
