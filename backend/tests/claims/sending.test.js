import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { runtime } from "../../config/runtime.js";
import { MAGNOLIA, newLogin } from "../support/carrier.js";
import { newClaimant } from "../support/claims.js";
import { waitUntil } from "../support/waitUntil.js";
import { pdfPages } from "../support/pdfText.js";
import { addPhoto } from "../support/photos.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

const packetsOf = claim =>
	[...server.photoStore.files.keys()].filter(key => key.startsWith(`${claim.companyId}/claims/`));

test("of two sends one wins, and its packet is the same bytes whatever changes afterwards", async () => {
	const { dispatcher, driver, customer, draft, attempt, reread, pdf } = await newClaimant(server.url);
	const claim = await draft({ customerReference: "NL-5512", contactEmail: "rep@example.com" });
	await addPhoto(driver, claim.load.stops[0]);
	const answers = await Promise.all([attempt(claim, "send"), attempt(claim, "send")]);
	assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);

	const mail = await server.mailbox.next(customer.email);
	const { id } = await waitUntil(async () =>
		(await reread(claim)).entries.find(entry => entry.mailStatus === "sent"),
	);
	assert.equal(mail.messageId, `<claim.${id}@example.com>`);
	assert.deepEqual(mail.recipients, [customer.email, "rep@example.com"]);
	assert.equal(mail.replyTo.value[0].address, dispatcher.user.email);
	assert.match(mail.text, /^Claim 1001: \$15\.00 is due for detention on load NL-5512\./);

	await dispatcher.patch("/company", { name: "Renamed Freight" });
	await dispatcher.patch(`/loads/${claim.loadId}/billing`, { customerId: null });
	assert.deepEqual(await pdf(claim), mail.attachments[0].content);
	const { company, load, customerId } = await reread(claim);
	assert.deepEqual([company.name, load.documents.length, customerId], ["Ridgeway Freight", 1, customer.id]);
	assert.deepEqual([server.mailbox.to(customer.email).length, packetsOf(claim).length], [1, 1]);
});

test("a mail that finally fails shows on the claim, and can be sent again to another address", async t => {
	const { draft, act, reread } = await newClaimant(server.url);
	const claim = await draft();
	server.mailbox.down = true;
	t.after(() => (server.mailbox.down = false));
	const { sentAt } = await act(claim, "send");
	await waitUntil(async () => (await server.hurryJobs()) && (await reread(claim)).mailFailed);

	server.mailbox.down = false;
	const to = newLogin().email;
	const again = await act(claim, "send", { to });
	assert.deepEqual([again.mailFailed, again.sentAt, again.recipient], [false, sentAt, to]);
	assert.equal((await server.mailbox.next(to)).attachments[0].filename, "detention-claim-1001.pdf");
});

test("a claim's mail fails if the customer's address is rejected, even when the contact's is accepted", async () => {
	const { customer, draft, act, reread } = await newClaimant(server.url);
	server.mailbox.rejectedRecipients.add(customer.email);
	const claim = await act(await draft({ contactEmail: "rep@example.com" }), "send");
	await waitUntil(async () => (await reread(claim)).mailFailed);
	const { mailStatus, copiedTo } = (await reread(claim)).entries.at(-1);
	assert.deepEqual([mailStatus, copiedTo], ["failed", "rep@example.com"]);
});

test("with no address, disk or mail server the claim stays a draft, and marking it sent needs no mail", async t => {
	const { draft, act, attempt, reread, pdf } = await newClaimant(server.url);
	const claim = await draft({ customerId: null });
	const { mailer } = runtime;
	t.after(() => Object.assign(runtime, { mailer }));
	assert.match((await attempt(claim, "send")).body.message, /no address/);

	server.photoStore.full = true;
	const onFullDisk = await attempt(claim, "mark-sent");
	server.photoStore.full = false;
	runtime.mailer = null;
	const withNoMail = await attempt(claim, "send", { to: "ap@example.com" });
	assert.deepEqual([onFullDisk.status, withNoMail.status, (await reread(claim)).status], [503, 503, "draft"]);
	assert.match(withNoMail.body.message, /no mail server/);

	assert.equal((await act(claim, "mark-sent")).status, "sent");
	assert.match((await pdfPages(await pdf(claim)))[0], /AMOUNT DUE \$15\.00/);
});

test("a photo in a sent claim can be withdrawn only after the claim is voided", async () => {
	const { driver, draft, act } = await newClaimant(server.url);
	const claim = await draft();
	const path = `/documents/${(await addPhoto(driver, claim.load.stops[0])).id}`;
	await act(claim, "mark-sent");
	assert.equal((await driver.send("DELETE", path)).status, 409);
	await act(claim, "status", { status: "void" });
	assert.equal((await driver.send("DELETE", path)).status, 204);
});

test("the first page has the carrier, where to pay and the working, in Latin and Cyrillic scripts", async () => {
	const { dispatcher, draft, pdf } = await newClaimant(server.url);
	const details = {
		name: "Łódź Żuraw Spedycja",
		payTo: "Їжак Фактор\nPO Box 12, Tulsa",
		mcNumber: "MC-123456",
	};
	await dispatcher.patch("/company", details);
	const { id } = await dispatcher.post("/facilities", {
		...MAGNOLIA,
		name: "Kho lạnh Nguyễn Đức".normalize("NFD"),
	});
	const claim = await draft({ stops: ["pickup", "delivery"].map(type => ({ type, facilityId: id })) });

	const [first] = await pdfPages(await pdf(claim));
	const expected = [
		details.name,
		"MC 123456",
		"Їжак Фактор PO Box 12",
		"Kho lạnh Nguyễn Đức",
		"2 h 07 min",
		"Total $15.00",
	];
	assert.deepEqual(
		expected.filter(words => !first.includes(words)),
		[],
	);
});

async function renderFirstPage(companyName) {
	const { dispatcher, draft, pdf } = await newClaimant(server.url);
	await dispatcher.patch("/company", { name: companyName });
	const [firstPage] = await pdfPages(await pdf(await draft()));
	return firstPage;
}

test("the packet transliterates characters that its font lacks", async () => {
	assert.match(await renderFirstPage("深圳 Freight Inc"), /^ShenZhen Freight Inc/);
});

test("the packet omits emoji", async () => {
	assert.match(await renderFirstPage("🚚 Ridgeway Freight 👍🏽 Inc"), /^\s?Ridgeway Freight Inc/);
});

test("20 photos of pure noise still fit a 10 MB mail", async () => {
	const { driver, draft, pdf } = await newClaimant(server.url);
	const claim = await draft();
	const noise = { type: "gaussian", mean: 128, sigma: 70 };
	const photo = await sharp({ create: { width: 2000, height: 1500, channels: 3, noise } })
		.jpeg()
		.toBuffer();
	await Promise.all(
		Array.from({ length: 20 }, () => addPhoto(driver, claim.load.stops[0], "BOL", { photo })),
	);

	const packet = await pdf(claim);
	const mailedBytes = packet.toString("base64").length * (78 / 76);
	assert.ok(mailedBytes < 9_900_000, `${mailedBytes} bytes`);
	assert.equal((await pdfPages(packet)).filter(page => page.startsWith("BOL, Magnolia")).length, 20);
});
