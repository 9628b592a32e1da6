import { apiClient } from "../backend/tests/support/apiClient.js";
import { minutesAgo, newLogin } from "../backend/tests/support/carrier.js";
import { button, fillIn, goTo, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

const statusOf = async client => (await client.send("GET", "/loads")).status;

test("a driver changes their name, reminders, appearance and password", async ({
	carrier: { driver },
	open,
}) => {
	const page = await open(driver, "settings");
	await page.getByRole("switch", { name: "Reminders" }).click();
	await page.getByRole("radio", { name: "Dark" }).click();
	await button(page, "Profile").click();
	await fillIn(page, { "Your name": "Marcus Bell" });
	await button(page, "Save").click();
	await expect(text(page, "Marcus Bell")).toBeVisible();

	const { password } = newLogin();
	await button(page, "Change password").click();
	await fillIn(page, { "Current password": password, "New password": password });
	await button(page, "Save").click();
	await expect(text(page, "That is not your current password.")).toBeVisible();
	await inspect(page, "change-password");
	await fillIn(page, { "Current password": driver.password });
	await button(page, "Save").click();
	await expect(heading(page, "Change password")).toBeHidden();

	await page.reload();
	await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
	await expect(page.getByRole("switch", { name: "Reminders" })).not.toBeChecked();
	const { user } = await driver.post("/auth/signin", { email: driver.user.email, password });
	expect(user).toMatchObject({ name: "Marcus Bell", remindersOn: false });
});

test("signing out with no signal warns, and keeps unsent steps for their owner", async ({
	carrier,
	open,
}) => {
	const { driver, dispatcher } = carrier;
	const { id, stops } = await carrier.assign();
	await carrier.step(stops[0], "arrive", minutesAgo(5));
	const stopStatus = async () => (await dispatcher.get(`/loads/${id}`)).stops[0].status;
	const page = await open(driver, `loads/${id}/stops/${stops[0].id}`);
	await expect(button(page, "Check In")).toBeVisible();

	async function signIn({ user, password }) {
		await fillIn(page, { "E-mail": user.email, Password: password });
		await button(page, "Sign in").click();
	}

	await page.context().setOffline(true);
	await button(page, "Check In").click();
	await button(page, "Back").click();
	await goTo(page, "Settings");
	await button(page, "Sign out").click();
	await expect(page.getByRole("dialog")).toContainText(/not sent 1 step.*Tracking stops/s);
	await button(page.getByRole("dialog"), "Sign out").click();
	await expect(heading(page, "Sign in")).toBeVisible();
	await page.context().setOffline(false);
	await expect.poll(() => statusOf(driver)).toBe(401);

	await signIn(await carrier.hire("driver"));
	await expect(text(page, "No loads assigned yet.")).toBeVisible();
	await goTo(page, "Settings");
	await button(page, "Sign out").click();
	expect(await stopStatus()).toBe("arrived");
	await signIn(driver);
	await expect.poll(stopStatus).toBe("checkedIn");
});

test("a dispatcher deactivates a driver, whose open app signs out, and brings them back", async ({
	carrier,
	open,
}) => {
	const phone = await open(carrier.driver, "settings");
	const office = await open(carrier.dispatcher, "settings/team");
	await expect(text(office, "Driver 1")).toBeVisible();
	await inspect(office, "team");
	await button(office, "Deactivate Driver 1").click();
	await button(office, "Deactivate").click();
	await expect(heading(phone, "Sign in")).toBeVisible();

	await office.getByRole("radio", { name: "Deactivated" }).click();
	await button(office, "Reactivate Driver 1").click();
	await expect(text(office, "Nobody is deactivated")).toBeVisible();
});

test("an API key is shown once, works, and stops when it is revoked", async ({ carrier, open, server }) => {
	const page = await open(carrier.dispatcher, "settings/keys");
	await button(page, "New key").click();
	await fillIn(page, { Name: "Dispatch software" });
	await button(page, "Create key").click();
	const system = apiClient(server.url, await text(page, /^dk_/).textContent());
	expect(await statusOf(system)).toBe(200);
	await inspect(page, "api-keys");

	await button(page, "Done").click();
	await expect(text(page, /^dk_/)).toBeHidden();
	await button(page, "Revoke Dispatch software").click();
	await button(page, "Revoke").click();
	await expect(text(page, "No API keys yet")).toBeVisible();
	expect(await statusOf(system)).toBe(401);
});
