import { newLogin } from "../backend/tests/support/carrier.js";
import { mailedResetCode } from "../backend/tests/support/resetCode.js";
import { button, field, fillIn, goTo, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

const PRIMER = "Let stops record themselves";

async function signUp(page, fields) {
	const { email, password } = newLogin();
	await fillIn(page, { "Your name": "Dana Whitfield", "E-mail": email, Password: password, ...fields });
	await button(page, "Sign up").click();
}

test("Acceptance check 1: First sign-up", async ({ open }) => {
	const page = await open(null);
	await expect(heading(page, "Sign in")).toBeVisible();
	await inspect(page, "sign-in");

	await button(page, "Create an account").click();
	await signUp(page, { "Company name": "Ridgeway Freight", Password: "short" });
	await expect(text(page, "Use at least 8 characters.")).toBeVisible();
	await inspect(page, "sign-up");

	await signUp(page);
	await expect(text(page, "No loads yet")).toBeVisible();
	await goTo(page, "Facilities");
	await expect(text(page, "No facilities yet")).toBeVisible();
	await goTo(page, "Settings");
	await expect(text(page, "Dispatcher · Ridgeway Freight")).toBeVisible();
	await inspect(page, "settings");
});

test("Acceptance check 2: Driver joins", async ({ carrier, open }) => {
	const office = await open(carrier.dispatcher, "settings", {
		permissions: ["clipboard-read", "clipboard-write"],
	});
	await button(office, /Invite codes/).click();
	await button(office, "Invite a dispatcher").click();
	await button(office, /^Revoke /).click();
	await button(office, "Revoke").click();
	await expect(text(office, "No open invites")).toBeVisible();
	await button(office, "Invite a driver").click();
	await button(office, "Copy").click();
	await expect(text(office, "Code copied")).toBeVisible();
	const code = await office.evaluate(() => navigator.clipboard.readText());
	await inspect(office, "invites");

	const phone = await open(null, "sign-up");
	await phone.getByRole("radio", { name: "Join with a code" }).click();
	await signUp(phone, { "Invite code": code.toLowerCase() });
	await expect(heading(phone, PRIMER)).toBeVisible();
});

test("a forgotten password is reset with the mailed code", async ({ carrier, open, server }) => {
	const { email } = carrier.driver.user;
	const { password } = newLogin();
	const page = await open(null);
	await fillIn(page, { "E-mail": email, Password: password });
	await field(page, "Password").press("Enter");
	await expect(text(page, "don't match")).toBeVisible();

	await button(page, "Forgot your password?").click();
	await fillIn(page, { "E-mail": email });
	await button(page, "Send code").click();
	await fillIn(page, { Code: await mailedResetCode(server.mailbox, email), "New password": password });
	await inspect(page, "reset-password");
	await button(page, "Set password").click();
	await expect(heading(page, PRIMER)).toBeVisible();
});

test("an account is deleted at its own web address", async ({ carrier, open }) => {
	const { user, password } = carrier.driver;
	const page = await open(null, "delete-account");
	await fillIn(page, { "E-mail": user.email, Password: password });
	await button(page, "Sign in").click();
	await fillIn(page, { "Current password": password });
	await inspect(page, "delete-account");
	await button(page, "Delete my account").click();
	await expect(text(page, "Welcome back.")).toBeVisible();
	expect((await carrier.dispatcher.get("/users?role=driver")).items).toEqual([]);
});
