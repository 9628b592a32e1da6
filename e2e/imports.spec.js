import { readFile } from "node:fs/promises";
import { MAGNOLIA, REDBUD } from "../backend/tests/support/carrier.js";
import { workbookOf } from "../backend/tests/support/spreadsheets.js";
import { button, field, heading, text } from "./support/controls.js";
import { expect, PHONE, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

const ELM_MILL = ["Elm Mill", "45 Industry Ave, Springfield, MA 01104"];
const DAYS_LOADS = [
	["Load #", "Broker", "Driver", "Shipper", "Pickup address", "Pickup appt", "Consignee"],
	["0071", "Northline Logistics", "Driver 1", ...ELM_MILL, new Date("2027-03-22T08:00Z"), REDBUD.name],
	["0072", "Northline Logistics", "D. Driver", ...ELM_MILL, "3/23/2027 13:00-15:00", MAGNOLIA.name],
	["0073", "Northline Logistics", "Driver 1", ...ELM_MILL, "2/30/2027 8:00", REDBUD.name],
];

const counts = page => page.getByRole("group", { name: "Counts" });

test("a day's loads go from a workbook, past a question, to their pins", async ({ carrier, open }) => {
	const page = await open(carrier.dispatcher, "loads");
	await button(page, "Import").click();
	await expect(heading(page, "Import loads")).toBeVisible();
	await inspect(page, "import-choose");

	const choosing = page.waitForEvent("filechooser");
	await button(page, "Choose a file").click();
	await (
		await choosing
	).setFiles({
		name: "friday.xlsx",
		mimeType: "application/octet-stream",
		buffer: await workbookOf(DAYS_LOADS),
	});
	await button(page, "Set the detention terms").click();
	await button(page, "Use these terms").click();
	await expect(text(page, "This is required.")).toBeVisible();
	await field(page, "Rate per hour").fill("75");
	await button(page, "Use these terms").click();
	await expect(text(page, "Mon, Mar 22, 2027, 8:00 AM EDT")).toBeVisible();
	await expect(counts(page)).toHaveText(/1New.*0Changed.*0Unchanged.*1Refused/);
	await expect(text(page, "1 load will stay out unless you answer the questions.")).toBeVisible();
	await inspect(page, "import-preview");

	await page.getByRole("radio", { name: /^Driver 1/ }).click();
	await expect(text(page, "Tue, Mar 23, 2027, 1:00 PM EDT to 3:00 PM")).toBeVisible();
	expect((await carrier.dispatcher.get("/loads")).items).toEqual([]);
	await button(page, "Import 2 loads").click();
	await expect(heading(page, "Imported 2 loads")).toBeVisible();
	const { items } = await carrier.dispatcher.get("/loads");
	expect(items.map(load => load.policy.ratePerHourCents)).toEqual([7500, 7500]);
	await inspect(page, "import-result");

	const downloading = page.waitForEvent("download");
	await button(page, "Download refused rows").click();
	expect(await readFile(await (await downloading).path(), "utf8")).toMatch(
		/\n4,"Pickup appt: “2\/30\/2027 8:00” is not a date.*,0073,/,
	);
	await button(page, "Place 1 pin").click();
	await expect(text(page, ELM_MILL[1]).first()).toBeVisible();
});

test("pasted facilities go in on a phone, with a corrected column that is remembered", async ({
	carrier,
	open,
}) => {
	const page = await open(carrier.dispatcher, "import/facilities", { viewport: PHONE });
	async function paste(rows) {
		await field(page, "Or paste rows").fill(`Who\tAddress\tLat\tLon\n${rows}`);
		await button(page, "Preview these rows").click();
	}

	await paste("");
	await expect(text(page, "The file has no rows under its headings.")).toBeVisible();
	await button(page, "Choose another").click();
	await expect(field(page, "Or paste rows")).toHaveValue(/^Who/);

	await paste("Peña Produce\t880 W Produce Row, Nogales, AZ 85621\t31.38921\t-110.95102");
	await button(page, "Check the columns").click();
	await button(page, /^Who/).click();
	await inspect(page, "import-column");
	await page.getByRole("radio", { name: "Facility name" }).click();
	await button(page, "Import 1 facility").click();
	await button(page, "Import more").click();

	await paste("Oak Depot\t2 Oak St, Dayton, OH 45404\t39.80412\t-84.15077");
	await button(page, "Import 1 facility").click();
	await button(page, "See the facilities").click();
	await expect(text(page, "Peña Produce")).toBeVisible();
	await expect(text(page, "Oak Depot")).toBeVisible();
});
