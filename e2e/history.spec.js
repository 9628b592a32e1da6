import { button, goTo, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

test("Acceptance check 11: History", async ({ carrier, open }) => {
	const page = await open(carrier.driver);
	await goTo(page, "History");
	await expect(text(page, "No completed loads yet")).toBeVisible();
	await inspect(page, "history-empty");

	const { reference } = await carrier.completeLoad();
	const card = button(page, new RegExp(reference));
	await expect(card).toContainText(/\$15\.00.*Magnolia Cold Storage15 min.*Redbud Grocers DC0 min/);
	await expect(text(page, "Billable, on 1 load")).toBeVisible();
	await inspect(page, "history");

	await card.click();
	await expect(page.getByRole("group", { name: "Load total" })).toHaveText("$15.0015 min billable");
	await button(page, /Magnolia Cold Storage/).click();
	await expect(page.getByRole("timer", { name: "On site 2:07:00" })).toBeVisible();
	await expect(button(page, "Mark Departed")).toBeHidden();
});
