import { buffer } from "node:stream/consumers";
import { formatLocal } from "@docktally/rules/localTime";
import { MINUTE, toIso } from "@docktally/rules/units";
import { newLogin, POLICY } from "../backend/tests/support/carrier.js";
import { pdfPages } from "../backend/tests/support/pdfText.js";
import { addPhoto } from "../backend/tests/support/photos.js";
import { button, field, fillIn, goTo, heading, text } from "./support/controls.js";
import { expect, PHONE, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

const group = (page, name) => page.getByRole("group", { name, exact: true });
const show = (page, name) => page.getByRole("radio", { name, exact: true }).click();

async function download(page, control) {
	const [file] = await Promise.all([page.waitForEvent("download"), control.click()]);
	return buffer(await file.createReadStream());
}

async function recordPayment(page, values) {
	await button(page, "Record payment").click();
	await fillIn(page, values);
	await button(page, "Save payment").click();
	await expect(page.getByRole("dialog")).toBeHidden();
}

test("a load goes from its first notice through the mailed claim to paid", async ({
	carrier,
	open,
	server,
}) => {
	const { dispatcher, driver, facilities, step } = carrier;
	const now = Date.now();
	const minute = offset => toIso(now + offset * MINUTE);
	const [claimsDesk, noticeEmail] = [newLogin().email, newLogin().email];
	const broker = {
		name: "Northline Logistics",
		email: claimsDesk,
		noticeEmail,
		noticesOn: true,
		claimWindowHours: 12,
	};
	const { stops, reference } = await carrier.assign({
		customerId: (await dispatcher.post("/customers", broker)).id,
		customerReference: "NL-5512",
		policy: { ...POLICY, ratePerHourCents: 7500, startBasis: "appointmentOrArrival" },
		stops: [
			{ type: "pickup", facilityId: facilities[0].id, appointmentAt: minute(-90) },
			{ type: "delivery", facilityId: facilities[1].id },
		],
	});

	await step(stops[0], "arrive", minute(-109), { distanceM: 240, accuracyM: 8 });
	await step(stops[0], "checkIn", minute(-98), { source: "manual" });
	await server.hurryJobs();
	const notice = await server.mailbox.next(noticeEmail);
	// The server takes steps dated up to a day ahead, so the rest of the load needs no waiting.
	await step(stops[0], "atDoor", minute(85), { source: "manual" });
	await step(stops[0], "depart", minute(158), { distanceM: 330, accuracyM: 11 });
	const finished = await carrier.visit(stops[1], minute(500), minute(582));
	await addPhoto(driver, finished.stops[0]);

	const page = await open(dispatcher);
	await goTo(page, "Claims");
	await expect(text(page, "$168.75 ready")).toBeVisible();
	await inspect(page, "claims-ready");
	await button(page, new RegExp(reference)).click();
	await expect(group(page, "Claim amount")).toContainText(/\$168\.75.*Send by/);
	await expect(group(page, "Checks")).toContainText(
		/On time.*by GPS.*Told \d+ min before.*BOL attached.*POD is missing/,
	);
	await inspect(page, "claim");

	await button(page, "Ask the driver for it").click();
	await expect(button(page, "Ask again")).toBeVisible();
	await addPhoto(driver, finished.stops[1]);
	await expect(text(page, "POD attached")).toBeVisible();

	await button(page, "Send to broker").click();
	await expect(group(page, "Warnings")).toContainText("Doesn't say where to pay");
	await button(page, "Send now").click();
	await expect(group(page, "History")).toContainText(`Claim mailed to ${claimsDesk}`);
	const mail = await server.mailbox.next(claimsDesk);
	expect([mail.subject, mail.references]).toEqual([notice.subject, notice.references]);

	const times = await group(page, "Stop 1")
		.getByText(/^\d+:\d\d [AP]M$/)
		.allTextContents();
	const [summary, record, ...photos] = await pdfPages(mail.attachments[0].content);
	expect(times).toHaveLength(4);
	expect(summary).toMatch(new RegExp(`AMOUNT DUE \\$168\\.75.* ${times[0]}.* ${times[3]}`));
	expect(record).toMatch(
		new RegExp(
			`Arrived .*${times[0]}.*Checked in .*${times[1]}.*At door .*${times[2]}.*Departed .*${times[3]}`,
		),
	);
	expect(record).toContain("Free time ending");
	expect(photos).toHaveLength(2);

	await recordPayment(page, { Amount: "100" });
	await expect(group(page, "Claim amount")).toContainText("Still owed$68.75");
	await button(page, "Send a follow-up").click();
	expect((await server.mailbox.next(claimsDesk, 2)).text).toContain("$68.75 is still due");
	await inspect(page, "claim-sent");

	await goTo(page, "Claims");
	await show(page, "Unpaid");
	await button(page, /0 to 30 days.*\$68\.75/).click();
	await expect(button(page, /Claim 1001.*Partly paid/)).toBeVisible();
	await inspect(page, "claims-unpaid");
	expect(String(await download(page, button(page, "Export CSV")))).toContain("168.75,100.00,0.00,68.75");

	await button(page, /Claim 1001/).click();
	await recordPayment(page, { "Check number or note": "Check 4471" });
	await goTo(page, "Claims");
	await show(page, "Paid");
	await expect(button(page, /Claim 1001.*Paid/)).toBeVisible();
});

test("on a phone, a load with no detention is corrected from its paperwork and marked sent", async ({
	carrier,
	open,
}) => {
	const load = await carrier.completeLoad({ policy: { ...POLICY, freeMinutes: 180 } });
	const [{ departedAt, facility }] = load.stops;
	const local = (time, style) => formatLocal(time, facility.timeZone, style);
	const signedOutAt = new Date(Date.parse(departedAt) + 90 * MINUTE);
	const page = await open(carrier.dispatcher, `loads/${load.id}`, { viewport: PHONE });
	await button(page, "Correct and claim").click();
	await expect(button(page, "Send to broker")).toBeDisabled();

	await button(page, "Add where to pay").click();
	await fillIn(page, { "MC number": "123456", "Where to pay": "Prairie Factoring\nPO Box 12, Tulsa, OK" });
	await inspect(page, "company");
	await button(page, "Save").click();
	await expect(heading(page, "Claim 1001")).toBeVisible();

	await button(group(page, "Stop 1"), "Correct from paperwork").click();
	await fillIn(page, {
		"Departure date": signedOutAt.toLocaleDateString("en-US", { timeZone: facility.timeZone }),
		"Departure time": local(signedOutAt, "time"),
	});
	await button(page, "Save correction").click();
	await expect(text(page, "This is required.")).toBeVisible();
	await inspect(page, "claim-correcting");
	await field(page, "Reason").fill("Out time on the BOL");
	await button(page, "Save correction").click();
	await expect(group(page, "Claim amount")).toContainText("$45.00");
	await expect(group(page, "Corrections")).toContainText(
		`Departure: ${local(signedOutAt)}Recorded: ${local(departedAt)}Out time on the BOL · Dispatcher 1`,
	);

	await button(page, "Correct the terms").click();
	await fillIn(page, { "Free time": "120", Reason: "Rate confirmation" });
	await button(page, "Save correction").click();
	await expect(group(page, "Claim amount")).toContainText("$105.00");
	await button(page, "Undo").last().click();
	await button(page, "Use the record").click();
	await expect(group(page, "Claim amount")).toContainText("$45.00");

	await button(page, "Download and mark sent").click();
	const [summary] = await pdfPages(await download(page, button(page, "Mark sent")));
	expect(summary).toMatch(/AMOUNT DUE \$45\.00.*Prairie Factoring.*Corrected.*Out time on the BOL/);
	await expect(button(page, "Correct the terms")).toBeHidden();

	await button(page, "Void").click();
	await button(page, "Void the claim").click();
	await button(page, "Claim again").click();
	await expect(heading(page, "Claim 1002")).toBeVisible();
	await expect(group(page, "Claim amount")).toContainText("$45.00");
});

test("on a server with no mail, a finished load is marked sent in three taps", async ({ carrier, open }) => {
	const { reference } = await carrier.completeLoad();
	const prepare = page => page.route("**/config", route => route.fulfill({ json: { mail: false } }));
	const page = await open(carrier.dispatcher, "claims", { prepare });
	await button(page, new RegExp(reference)).click();
	await expect(heading(page, "Claim 1001")).toBeVisible();
	await expect(button(page, "Send to broker")).toBeHidden();
	await button(page, "Download and mark sent").click();
	const [summary] = await pdfPages(await download(page, button(page, "Mark sent")));
	expect(summary).toContain("AMOUNT DUE $15.00");
});
