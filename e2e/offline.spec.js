import { MINUTE, toMs } from "@docktally/rules/units";
import { minutesAgo } from "../backend/tests/support/carrier.js";
import { button, fillIn, goTo, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { givePhoto } from "./support/paperwork.js";

const answer = (page, name) => button(page.getByRole("dialog"), name).click();

/** A driver who arrived an hour ago, on the load's screen with no signal. The phone's clock reads 50 minutes ago. */
async function offlineAtPickup({ carrier, open }) {
	const { id, stops } = await carrier.assign();
	await carrier.step(stops[0], "arrive", minutesAgo(60));
	const prepare = page => page.clock.install({ time: minutesAgo(50) });
	const page = await open(carrier.driver, `loads/${id}`, { prepare });
	await expect(button(page, "Check In")).toBeVisible();
	await page.context().setOffline(true);
	return { page, stops, saved: () => carrier.dispatcher.get(`/loads/${id}`) };
}

async function checkInWithPhoto(page) {
	await button(page, "Check In").click();
	await button(page, "Add document").click();
	await givePhoto(page);
	await answer(page, "Not yet");
	await expect(text(page, "No signal. 1 step and 1 photo are saved on this phone.")).toBeVisible();
}

test("Acceptance check 9: Offline events", async ({ carrier, open }) => {
	const { page, saved } = await offlineAtPickup({ carrier, open });
	await checkInWithPhoto(page);
	const queuedBy = await page.evaluate(() => Date.now());
	await button(page, "View").click();
	await expect(page.getByRole("dialog")).toContainText(/Checked in · Magnolia.*BOL · Magnolia/);
	await inspect(page, "unsent");
	expect(await saved()).toMatchObject({ stops: [{ status: "arrived" }, {}], documents: [] });

	await page.clock.fastForward(30 * MINUTE);
	await page.context().setOffline(false);
	await expect(button(page, "View BOL, stop 1")).toBeVisible();
	await expect(text(page, "saved on this phone")).toBeHidden();
	const { stops, documents } = await saved();
	expect(documents).toMatchObject([{ type: "BOL", stopId: stops[0].id }]);
	expect(toMs(stops[0].checkedInAt)).toBeGreaterThanOrEqual(toMs(minutesAgo(50)));
	expect(toMs(stops[0].checkedInAt)).toBeLessThanOrEqual(queuedBy);
});

test("a whole load is worked with no signal, and syncs in order with its own times", async ({
	carrier,
	open,
}) => {
	const { id } = await carrier.assign();
	const prepare = page => page.clock.install({ time: minutesAgo(600) });
	const page = await open(carrier.driver, `loads/${id}`, { prepare });
	await expect(text(page, "No photos yet")).toBeVisible();
	await page.context().setOffline(true);

	for (const [facility, minutes] of [
		[/^Magnolia/, 127],
		[/^Redbud/, 40],
	]) {
		await button(page, facility).click();
		await button(page, "I've arrived").click();
		await answer(page, "Record arrival");
		await button(page, "Check In").click();
		await button(page, "At Door").click();
		await button(page, /^Add (BOL|POD) photo/).click();
		await page.clock.fastForward(minutes * MINUTE);
		await givePhoto(page);
		await answer(page, "Mark Departed");
		await expect(button(page, facility)).toContainText("Departed");
	}
	await expect(text(page, "8 steps and 2 photos are saved on this phone.")).toBeVisible();

	await page.context().setOffline(false);
	const visit = ["arrive", "checkIn", "atDoor", "depart"].map(kind => ({ kind }));
	await expect
		.poll(() => carrier.dispatcher.get(`/loads/${id}`))
		.toMatchObject({
			status: "completed",
			detentionCentsTotal: 1500,
			events: [...visit, ...visit],
			documents: [{ type: "BOL" }, { type: "POD" }],
		});
});

test("a refused step, and a photo that a reload lost, stay in view until they are dismissed", async ({
	carrier,
	open,
}) => {
	const { page, stops } = await offlineAtPickup({ carrier, open });
	await button(page, "Check In").click();
	await expect(text(page, "1 step is saved on this phone.")).toBeVisible();
	await carrier.step(stops[0], "depart", minutesAgo(55));
	await page.context().setOffline(false);

	const refusal = text(
		page,
		/"Checked in" at Magnolia Cold Storage .*\d:\d\d [AP]M C[SD]T, was not accepted/,
	);
	await expect(refusal).toBeVisible();
	await expect(button(page, /^Magnolia/)).toContainText("Departed");

	await page.route("**/documents", route => route.abort());
	await button(page, "Add document").click();
	await givePhoto(page);
	await expect(text(page, "1 photo is saved on this phone.")).toBeVisible();
	await page.reload();
	await expect(text(page, "The photo is no longer on this device.")).toBeVisible();
	await button(page, "Dismiss").first().click();
	await expect(refusal).toBeHidden();
	await button(page, "Dismiss").click();
	await expect(page.getByRole("alert").filter({ hasText: "BOL" })).toBeHidden();
});

test("an ended session leads to Sign in and keeps the queue, and the page asks before closing on it", async ({
	carrier,
	open,
}) => {
	const { page, saved } = await offlineAtPickup({ carrier, open });
	await checkInWithPhoto(page);
	await carrier.driver.post("/auth/signout");
	await page.context().setOffline(false);
	await fillIn(page, { "E-mail": carrier.driver.user.email, Password: carrier.driver.password });

	const [question] = await Promise.all([page.waitForEvent("dialog"), page.close({ runBeforeUnload: true })]);
	expect(question.type()).toBe("beforeunload");
	await question.dismiss();

	await button(page, "Sign in").click();
	await expect
		.poll(saved)
		.toMatchObject({ stops: [{ status: "checkedIn" }, {}], documents: [{ type: "BOL" }] });
});

test("steps queued offline in two tabs all reach the server", async ({ carrier, open }) => {
	const { id, stops } = await carrier.assign();
	await carrier.step(stops[0], "arrive", minutesAgo(60));
	const firstTab = await open(carrier.driver, `loads/${id}`);
	const secondTab = await firstTab.context().newPage();
	await secondTab.goto(firstTab.url());
	await expect(button(secondTab, "Check In")).toBeVisible();
	await firstTab.context().setOffline(true);

	await button(firstTab, "Check In").click();
	await button(secondTab, "At Door").click();
	await firstTab.close();
	await secondTab.context().setOffline(false);
	await expect
		.poll(() => carrier.dispatcher.get(`/loads/${id}`))
		.toMatchObject({ events: [{ kind: "arrive" }, { kind: "checkIn" }, { kind: "atDoor" }] });
});

async function openOfflineAfterDelivery({ carrier, open }) {
	const { reference } = await carrier.completeLoad();
	const page = await open(carrier.driver, "loads");
	await expect(text(page, "No loads assigned yet.")).toBeVisible();
	await page.context().setOffline(true);
	return { page, reference };
}

test("Loads asks for a finished load's missing POD until it is added, offline too", async ({
	carrier,
	open,
}) => {
	const { page } = await openOfflineAfterDelivery({ carrier, open });
	const banner = page.getByRole("alert").filter({ hasText: "The POD from Redbud Grocers DC is missing." });
	await button(banner, "Add photo").click();
	await givePhoto(page);
	await expect(button(page, "View POD, stop 2, not sent yet")).toBeVisible();
	await button(page, "Back").click();
	await expect(text(page, "No loads assigned yet.")).toBeVisible();
	await expect(banner).toBeHidden();
});

test("History lists the stored loads while offline", async ({ carrier, open }) => {
	const { page, reference } = await openOfflineAfterDelivery({ carrier, open });
	await goTo(page, "History");
	await expect(button(page, new RegExp(reference))).toContainText("$15.00");
});
