import { MAGNOLIA, minutesAgo, newLogin, POLICY } from "../backend/tests/support/carrier.js";
import { button, field, fillIn, goTo, text } from "./support/controls.js";
import { expect, PHONE, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

async function truckOnSite({ assign, step }, minutes, fields) {
	const { stops } = await assign(fields);
	return step(stops[0], "arrive", minutesAgo(minutes));
}

const rowOf = (page, { reference }) => button(page, new RegExp(reference));

test("the board follows trucks live, and each need has its action", async ({ carrier, open, server }) => {
	const { dispatcher, driver, step } = carrier;
	const page = await open(dispatcher, "board", { prepare: page => page.clock.install() });
	await expect(text(page, "No trucks on site")).toBeVisible();
	await expect(text(page, "Nothing needs you")).toBeVisible();
	await inspect(page, "board-empty");

	const { id: customerId, email } = await dispatcher.post("/customers", {
		name: "Northline Logistics",
		email: newLogin().email,
		noticesOn: true,
		claimWindowHours: 48,
	});
	await dispatcher.post("/facilities", { ...MAGNOLIA, name: "Prairie Paper Mill", approximate: true });
	await driver.patch("/me/phone", { tracking: "foregroundOnly" });
	const closed = await carrier.completeLoad({ customerId });
	const fresh = await truckOnSite(carrier, 24, { customerId });
	const capped = await truckOnSite(carrier, 372, {
		customerId,
		policy: { ...POLICY, maxCentsPerStop: 20000 },
	});
	const untold = await truckOnSite(carrier, 95);
	await step(capped.stops[0], "checkIn", minutesAgo(360));
	await server.hurryJobs();

	await expect(rowOf(page, capped)).toContainText(/Checked in6:\d\d:\d\dat the cap\$200\.00.*Told \d/);
	await expect(rowOf(page, fresh)).toContainText(/left\$0\.00Due \d/);
	await expect(rowOf(page, untold)).toContainText("Not told");
	const topOf = async truck => (await rowOf(page, truck).boundingBox()).y;
	await expect.poll(async () => (await topOf(capped)) < (await topOf(fresh))).toBe(true);
	const timer = rowOf(page, fresh).getByRole("timer");
	const reading = await timer.textContent();
	await page.clock.fastForward("00:10");
	await expect(timer).not.toHaveText(reading);
	await expect(text(page, "Running now, at 1 dock")).toBeVisible();
	await expect(button(page, /Ready to claim, 1 load/)).toContainText("$15.00");
	const needs = page.getByRole("region", { name: "Needs you" });
	await expect(needs.getByRole("button")).toHaveText([
		"Note a call",
		"Review claim",
		"Remind driver",
		"Place pins",
	]);
	await inspect(page, "board");

	await button(needs, "Note a call").click();
	await field(page, "Who you spoke to").fill("Dana");
	await inspect(page, "board-call");
	await button(page, "Save call").click();
	await expect(rowOf(page, untold)).toContainText(/Told \d/);
	await expect(button(needs, "Note a call")).toBeHidden();

	await rowOf(page, untold).click();
	await expect(page.getByRole("group", { name: "Notices" })).toContainText(/Phone call · .*Dana/);
	await page.goBack();

	await button(needs, "Remind driver").click();
	expect((await server.mailbox.next(driver.user.email)).text).toContain("Background location off");

	await server.sql("UPDATE notices SET status = 'failed', sent_at = NULL WHERE load_id = $1", [capped.id]);
	await page.clock.fastForward("01:00");
	await button(needs, "Try again").click();
	await server.mailbox.next(email, 2);

	await step(capped.stops[0], "depart", minutesAgo(0));
	await expect(rowOf(page, capped)).toBeHidden();

	await expect(needs).toContainText(`${closed.reference} must be claimed by`);
	await button(needs, "Review claim").click();
	await expect(page).toHaveURL(/claims\/.+/);
	await goTo(page, "Board");
	await button(page, /Sent and unpaid/).click();
	await expect(page).toHaveURL(/claims\?view=unpaid/);
});

test("a crowded board fetches only the trucks that change, and keeps its needs one tap away", async ({
	carrier,
	open,
}) => {
	const trucks = await Promise.all(
		[200, 160, 110, 100, 60, 30, 20, 10].map(minutes => truckOnSite(carrier, minutes)),
	);
	const page = await open(carrier.dispatcher, "board");
	await carrier.step(trucks[0].stops[0], "checkIn", minutesAgo(5));
	await expect(rowOf(page, trucks[0])).toContainText("Checked in");
	await inspect(page, "board-crowded");

	const asked = [];
	page.on("request", request => asked.push(new URL(request.url())));
	await carrier.step(trucks[1].stops[0], "waitOffSite", minutesAgo(5));
	await expect(rowOf(page, trucks[1])).toContainText("Waiting off site");
	expect(asked.filter(url => url.pathname === "/board/trucks").map(url => url.search)).toEqual([
		`?ids=${trucks[1].id}`,
	]);

	await field(page, "Find a truck").fill(trucks[7].reference);
	await expect(button(page, /RF-/)).toContainText([trucks[7].reference]);
	await page.getByRole("radio", { name: "Needs you (5)" }).click();
	await inspect(page, "board-needs");
	await button(page, "Show 1 more call").click();
	await expect(button(page, "Note a call")).toHaveCount(4);
});

test("a dispatcher adds a customer, and completes one that an import added", async ({
	carrier: { dispatcher },
	open,
	server,
}) => {
	await server.sql("INSERT INTO customers (company_id, name) VALUES ($1, 'Blue Heron Brokerage')", [
		dispatcher.user.companyId,
	]);
	const page = await open(dispatcher, "board");
	await button(page, "Complete").click();
	await button(page, /Blue Heron Brokerage.*Incomplete/).click();
	await button(page, "Save customer").click();
	await expect(text(page, "This is required.")).toBeVisible();
	await field(page, "E-mail for claims").fill("ap@blueheron.example");
	await button(page, "Save customer").click();
	await expect(text(page, "Nothing to complete")).toBeVisible();

	await goTo(page, "Customers");
	await button(page, "New customer").click();
	await page.getByRole("switch", { name: "Send notices" }).click();
	await page.getByRole("switch", { name: "Usual terms" }).click();
	await fillIn(page, {
		"Rate per hour": "75",
		"Time allowed for a claim": "48",
		"E-mail for claims": "ap@northline.example",
		Name: "Northline Logistics",
	});
	await inspect(page, "customer-editor");
	await button(page, "Save customer").click();
	await expect(button(page, /Northline Logistics/)).toContainText(/\$75\.00 an hour48 hours.*Notices on/);
	await inspect(page, "customers");

	await goTo(page, "Board");
	await button(page, "New load").click();
	await button(page, "Customer: No customer").click();
	await button(page, "New customer").click();
	await fillIn(page, { Name: "Cardinal Freight", "E-mail for claims": "ap@cardinal.example" });
	await button(page, "Add customer").click();
	await expect(button(page, "Customer: Cardinal Freight")).toBeVisible();
});

test("the needs count includes the items beyond a list's limit", async ({ carrier, open }) => {
	const customer = { name: "Northline Logistics", email: "claims@example.com", claimWindowHours: 48 };
	const { id: customerId } = await carrier.dispatcher.post("/customers", customer);
	await Promise.all(Array.from({ length: 22 }, () => carrier.completeLoad({ customerId })));
	await carrier.step((await carrier.assign()).stops[0], "arrive", minutesAgo(5));
	const page = await open(carrier.dispatcher, "board", { viewport: PHONE });
	// 22 deadlines, and the phone of the driver on site.
	await page.getByRole("radio", { name: "Needs you (23)" }).press("Space");
	await expect(text(page, "2 less urgent items")).toBeVisible();
});
