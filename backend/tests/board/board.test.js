import assert from "node:assert/strict";
import { test } from "node:test";
import { scopeOf } from "../../models/scope.js";
import { addCustomersByName } from "../../services/customers/customerService.js";
import { reviewLoadMail } from "../../services/notices/mailReview.js";
import { MAGNOLIA, minutesAgo, newCarrier, POLICY } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { testServer } from "../support/testServer.js";

const { url, sql, mailbox, pushes, hurryJobs } = await testServer();

const NORTHLINE = { name: "Northline Logistics", email: "ap@example.com" };

const needsOf = async dispatcher => (await dispatcher.get("/board")).needs;

test("a customer starts with notices off, can be changed in part, and belongs to one company", async () => {
	const [{ dispatcher, assign }, rival] = await Promise.all([newCarrier(url), newCarrier(url)]);
	const customer = await dispatcher.post("/customers", { ...NORTHLINE, policy: POLICY });
	assert.deepEqual([customer.noticesOn, customer.noticeLeadMinutes, customer.policy], [false, 30, POLICY]);
	const load = await assign({ customerId: customer.id });

	const path = `/customers/${customer.id}`;
	assert.deepEqual(await dispatcher.patch(path, {}), customer);
	assert.deepEqual(await dispatcher.patch(path, { policy: null }), { ...customer, policy: null });
	assert.deepEqual((await dispatcher.get(`/loads/${load.id}`)).policy, POLICY);
	const { body } = await dispatcher.send("PATCH", path, { email: null, claimWindowHours: 0 });
	assert.deepEqual(Object.keys(body.fields), ["email", "claimWindowHours"]);
	assert.equal((await dispatcher.get("/customers?q=NORTH")).items.length, 1);
	assert.equal((await rival.dispatcher.send("PATCH", path, { name: "Ours" })).status, 404);
});

test("the board lists the trucks on site, most urgent first, or just those asked for", async () => {
	const { dispatcher, assign, step, visit } = await newCarrier(url);
	const [fresh, detained, driving, cancelled] = [
		await assign(),
		await assign(),
		await assign(),
		await assign(),
	];
	await step(fresh.stops[0], "arrive", minutesAgo(10));
	await visit(detained.stops[0], minutesAgo(500), minutesAgo(400));
	await step(detained.stops[1], "arrive", minutesAgo(150));
	await visit(driving.stops[0], minutesAgo(50), minutesAgo(20));
	await step(cancelled.stops[0], "arrive", minutesAgo(30));
	await dispatcher.post(`/loads/${cancelled.id}/cancel`);

	const idsAt = async path => (await dispatcher.get(path)).items.map(({ id }) => id);
	assert.deepEqual(await idsAt("/board/trucks"), [detained.id, fresh.id]);
	assert.deepEqual(await idsAt(`/board/trucks?ids=${fresh.id},${driving.id}`), [fresh.id]);
	assert.equal((await dispatcher.send("GET", "/board/trucks?ids=1,2")).status, 400);
});

test("a phone is listed until it has the load and can track, and its driver can be reminded", async () => {
	const { dispatcher, driver, assign, facilities } = await newCarrier(url);
	await assign({
		stops: [{ type: "pickup", facilityId: facilities[0].id, appointmentAt: minutesAgo(-3000) }],
	});
	assert.deepEqual((await needsOf(dispatcher)).phones, []);

	const load = await assign();
	assert.deepEqual(
		(await needsOf(dispatcher)).phones.map(need => [need.loadId, need.deliveredAt]),
		[[load.id, null]],
	);
	await driver.get("/me/loads");
	await driver.patch("/me/phone", { tracking: "foregroundOnly", pushToken: "phone" });
	assert.equal((await needsOf(dispatcher)).phones[0].driver.tracking, "foregroundOnly");

	await dispatcher.post(`/loads/${load.id}/remind`);
	assert.match((await mailbox.next(driver.user.email)).text, /^Background location off/);
	await waitUntil(() =>
		pushes.some(({ title }) => title === `Your phone can't track load ${load.reference}`),
	);

	await driver.patch("/me/phone", { tracking: "on" });
	assert.deepEqual((await needsOf(dispatcher)).phones, []);
	assert.equal((await dispatcher.send("POST", `/loads/${load.id}/remind`)).status, 409);
});

test("guessed pins and customers known only by name are counted until they are completed", async () => {
	const { dispatcher } = await newCarrier(url);
	await dispatcher.post("/facilities", { ...MAGNOLIA, name: "Somewhere in town", approximate: true });
	const [first, second] = await addCustomersByName(scopeOf(dispatcher.user), ["Northline", "Blue Heron"]);
	await dispatcher.patch(`/customers/${first.id}`, NORTHLINE);
	assert.equal((await dispatcher.send("PATCH", `/customers/${second.id}`, { noticesOn: true })).status, 400);

	const { pinsToPlace, customersToComplete } = await needsOf(dispatcher);
	assert.deepEqual([pinsToPlace, customersToComplete], [1, 1]);
	assert.deepEqual(
		(await dispatcher.get("/customers?show=incomplete")).items.map(({ id }) => id),
		[second.id],
	);
});

test("a claim is listed as its deadline nears, when its mail fails, and after a month unpaid", async () => {
	const { dispatcher, completeLoad } = await newCarrier(url);
	const closeFor = async claimWindowHours =>
		completeLoad({
			customerId: (await dispatcher.post("/customers", { ...NORTHLINE, claimWindowHours })).id,
		});
	const [load] = [await closeFor(48), await closeFor(1), await closeFor(720)];

	const { money, needs } = await dispatcher.get("/board");
	assert.deepEqual(money.unclaimed, { count: 3, cents: 4500 });
	assert.deepEqual(
		needs.deadlines.map(need => [need.loadId, need.cents, need.deadline]),
		[[load.id, 1500, minutesAgo(60 - 48 * 60)]],
	);

	const claim = await dispatcher.post("/claims", { loadId: load.id });
	await dispatcher.post(`/claims/${claim.id}/mark-sent`);
	await sql("UPDATE claims SET sent_at = sent_at - interval '32 days', mail_failed = true WHERE id = $1", [
		claim.id,
	]);
	const listed = async () => {
		const { deadlines, failedClaims, overdueClaims } = await needsOf(dispatcher);
		return [deadlines, failedClaims, overdueClaims].map(list => list.map(({ id }) => id));
	};
	assert.deepEqual(await listed(), [[], [claim.id], [claim.id]]);
	await dispatcher.post(`/claims/${claim.id}/follow-up`);
	assert.deepEqual(await listed(), [[], [], []]);
});

test("dispatchers who want reminders get each once, and none about what is long past", async () => {
	const { dispatcher, hire, assign, step, completeLoad } = await newCarrier(url);
	const sleeper = await hire("dispatcher");
	await sleeper.patch("/me", { remindersOn: false });
	const { id: customerId } = await dispatcher.post("/customers", { ...NORTHLINE, claimWindowHours: 2 });
	const [waiting, longPast] = [await assign({ customerId }), await assign({ customerId })];
	await step(waiting.stops[0], "arrive", minutesAgo(100));
	await step(longPast.stops[0], "arrive", minutesAgo(600));
	const closed = await completeLoad({ customerId });

	await hurryJobs();
	await mailbox.next(dispatcher.user.email, 2);
	const company = scopeOf({ companyId: dispatcher.user.companyId });
	await Promise.all(
		[waiting, waiting, longPast, closed].map(({ id }) => reviewLoadMail(company, { loadId: id })),
	);
	await waitUntil(
		async () => !(await sql("SELECT FROM graphile_worker.jobs WHERE task_identifier = 'deliverMail'")).length,
	);

	const subjects = mailbox
		.to(dispatcher.user.email)
		.map(({ subject }) => subject)
		.sort();
	assert.equal(subjects.length, 2);
	assert.match(subjects[0], new RegExp(`^${waiting.reference}: detention starts at .* not been told$`));
	assert.match(subjects[1], new RegExp(`^${closed.reference} must be claimed by`));
	assert.deepEqual(mailbox.to(sleeper.user.email), []);
});
