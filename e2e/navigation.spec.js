import { expect, test } from "./support/fixtures.js";

test("browser Back revisits each side bar section in reverse order", async ({ carrier, open }) => {
	const page = await open(carrier.dispatcher, "loads");
	for (const section of ["Customers", "Reports", "Board"]) {
		await page.getByRole("navigation").getByRole("button", { name: section }).click();
		await expect(page).toHaveURL(`/app/${section.toLowerCase()}`);
	}

	for (const section of ["Reports", "Customers", "Loads"]) {
		await page.goBack();
		await expect(page.getByRole("heading", { level: 1 })).toHaveText(section);
	}
});
