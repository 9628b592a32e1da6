import { MINUTE } from "@docktally/rules/units";
import { minutesAgo } from "../backend/tests/support/carrier.js";
import { button, fillIn, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { pick, stopCard } from "./support/loadEditor.js";
import { notificationTitles, recordNotifications } from "./support/paperwork.js";

test("Acceptance check 4: Load assignment", async ({ carrier, open }) => {
	const phone = await open(carrier.driver, "", { prepare: recordNotifications });
	await expect(text(phone, "No loads assigned yet.")).toBeVisible();

	const desk = await open(carrier.dispatcher, "loads/new");
	await fillIn(desk, { Reference: "RF-4", "Rate per hour": "60" });
	await pick(desk, "Driver", "Driver 1");
	await pick(desk, "Facility", "Magnolia", stopCard(desk, 1));
	await pick(desk, "Facility", "Redbud", stopCard(desk, 2));
	await button(desk, "Assign load").click();

	await expect(button(phone, /RF-4/)).toContainText(/2 stops.*Assigned/);
	await expect.poll(() => notificationTitles(phone)).toEqual(["New load RF-4"]);
	await phone.evaluate(() => window.notifications[0].dispatchEvent(new Event("click")));
	await expect(heading(phone, "RF-4")).toBeVisible();
});

test("an open page is reminded on time, and a reopened one of what it missed", async ({ carrier, open }) => {
	const { id, stops } = await carrier.assign();
	await carrier.step(stops[0], "arrive", minutesAgo(0));
	const prepare = page =>
		Promise.all([recordNotifications(page), page.clock.install({ time: minutesAgo(0) })]);
	const page = await open(carrier.driver, `loads/${id}`, { prepare });
	await expect(button(page, "Check In")).toBeVisible();
	expect(await notificationTitles(page)).toEqual([]);
	await page.clock.fastForward(10 * MINUTE);
	await expect.poll(() => notificationTitles(page)).toEqual(["Have you checked in?"]);

	const address = page.url();
	await page.goto("about:blank");
	await page.clock.fastForward(120 * MINUTE);
	await page.goto(address);
	await expect.poll(() => notificationTitles(page)).toEqual(["Free time has ended"]);
});
