import sharp from "sharp";
import { minutesAgo } from "../backend/tests/support/carrier.js";
import { addPhoto, paperSheet } from "../backend/tests/support/photos.js";
import { button, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { givePhoto } from "./support/paperwork.js";

test("a photo is added, retried, viewed and withdrawn, and a released driver departs", async ({
	carrier,
	open,
}) => {
	const { id, stops } = await carrier.assign();
	await carrier.step(stops[0], "arrive", minutesAgo(60));
	const saved = () => carrier.dispatcher.get(`/loads/${id}`);
	const page = await open(carrier.driver, `loads/${id}`);
	await button(page, "Add document").click();
	await expect(page.getByRole("radio", { name: "Bill of lading" })).toBeChecked();
	await givePhoto(page, { buffer: Buffer.from("not a picture") });
	await expect(text(page, "That photo could not be saved.")).toBeVisible();
	await inspect(page, "add-document");

	const upload = new Promise(resolve => page.route("**/documents", resolve, { times: 1 }));
	await givePhoto(page, {
		source: "Choose from library",
		buffer: await paperSheet(1800, 2400).png().toBuffer(),
	});
	await expect(heading(page, "Have you been released?")).toBeVisible();
	await button(page.getByRole("dialog"), "Mark Departed").click();
	await expect.poll(async () => (await saved()).stops[0].departureSource).toBe("manual");
	await page.getByRole("progressbar", { name: "Sending BOL, stop 1" }).scrollIntoViewIfNeeded();

	await (await upload).fulfill({ status: 409, json: { message: "The load is full." } });
	await text(page, "Upload failed. The load is full.").scrollIntoViewIfNeeded();
	await inspect(page, "paperwork-failed");
	await button(page, "Retry BOL, stop 1").click();
	await button(page, "View BOL, stop 1").click();
	const stored = await carrier.dispatcher.get(`/documents/${(await saved()).documents[0].id}/photo`);
	expect(await sharp(stored).metadata()).toMatchObject({ format: "jpeg", width: 1500, height: 2000 });

	const photo = page.getByRole("img", { name: "Photo of BOL, stop 1" });
	await expect(photo).toHaveJSProperty("naturalHeight", 2000);
	await inspect(page, "photo-viewer");
	await button(page, "Zoom in").click();
	await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(2 * 326, -1);
	await button(page, "Withdraw").click();
	await button(page, "Withdraw photo").click();
	await expect(text(page, "BOL missing at stop 1")).toBeVisible();
	expect((await saved()).documents).toEqual([]);
});

test("a POD added to a load long completed reaches the dispatcher's open review", async ({
	carrier,
	open,
}) => {
	const { id, stops } = await carrier.assign();
	await carrier.visit(stops[0], minutesAgo(9000), minutesAgo(8900));
	await carrier.visit(stops[1], minutesAgo(8000), minutesAgo(7900));
	await addPhoto(carrier.driver, stops[0]);
	const office = await open(carrier.dispatcher, `loads/${id}`);
	await expect(text(office, "POD missing at stop 2")).toBeVisible();

	const page = await open(carrier.driver, `loads/${id}/add-document`);
	await givePhoto(page);
	for (const viewer of [page, office]) {
		await expect(button(viewer, "View POD, stop 2").locator("img").last()).toHaveJSProperty(
			"naturalHeight",
			400,
		);
	}
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(button(office, "Add document")).toBeHidden();
});
