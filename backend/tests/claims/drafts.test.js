import assert from "node:assert/strict";
import { test } from "node:test";
import { paperworkRequest } from "@docktally/rules/paperworkRequest";
import { minutesAgo, POLICY } from "../support/carrier.js";
import { newClaimant } from "../support/claims.js";
import { waitUntil } from "../support/waitUntil.js";
import { pdfPages } from "../support/pdfText.js";
import { addPhoto } from "../support/photos.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

test("racing drafts claim each closed load once, under numbers that never repeat", async () => {
	const { dispatcher, assign, completeLoad } = await newClaimant(server.url);
	const loads = await Promise.all([assign(), ...Array.from({ length: 4 }, () => completeLoad())]);
	const answers = await Promise.all(
		[...loads, ...loads].map(load => dispatcher.send("POST", "/claims", { loadId: load.id })),
	);

	const made = answers.filter(({ status }) => status === 201).map(({ body }) => body);
	assert.deepEqual(made.map(claim => claim.number).sort(), [1001, 1002, 1003, 1004]);
	assert.deepEqual([made[0].status, made[0].cents], ["draft", 1500]);
	assert.equal(answers.filter(({ status }) => status === 409).length, 6);
});

test("a draft follows a late step, a late photo and a change of billing", async () => {
	const { dispatcher, driver, customer, assign, step, reread, attempt } = await newClaimant(server.url);
	const { id, stops } = await assign();
	await step(stops[0], "arrive", minutesAgo(290));
	await dispatcher.post(`/loads/${id}/cancel`);
	const claim = await dispatcher.post("/claims", { loadId: id });
	assert.equal(claim.cents, 18_000);

	await step(stops[0], "depart", minutesAgo(140));
	await addPhoto(driver, stops[0]);
	await dispatcher.patch(`/loads/${id}/billing`, { customerId: customer.id, customerReference: "NL-77" });

	const { cents, load, recipient } = await reread(claim);
	assert.deepEqual([cents, load.documents.length, recipient], [3000, 1, customer.email]);
	assert.equal((await dispatcher.get("/claims?q=nl-77")).items[0].customer.name, customer.name);
	assert.deepEqual((await dispatcher.get("/claims/totals")).unclaimed, { count: 1, cents: 3000 });
	assert.equal((await attempt(claim, "send", { revision: claim.revision })).status, 409);
});

test("a load with no detention can't be sent until it is corrected, and its record stays", async () => {
	const { dispatcher, draft, act, attempt, pdf } = await newClaimant(server.url);
	const claim = await draft({ policy: { ...POLICY, freeMinutes: 180 } });
	assert.match((await attempt(claim, "send")).body.message, /nothing to claim/);

	const [stop] = claim.load.stops;
	await act(claim, "times", { stopId: stop.id, departedAt: minutesAgo(390), reason: "Out time on the BOL" });
	const { cents } = await act(claim, "terms", { policy: POLICY, reason: "Rate confirmation" });
	assert.equal(cents, 9000);
	assert.equal((await dispatcher.get("/claims/ready")).items[0].unclaimedCents, 9000);
	assert.deepEqual((await dispatcher.get(`/loads/${claim.loadId}`)).stops, claim.load.stops);

	const [first] = await pdfPages(await pdf(claim));
	assert.match(first, /Departure Stop 1 Claimed: .* Recorded: .* Out time on the BOL Dispatcher 1/);
	assert.match(
		first,
		/Claimed: 2 h 00 min free .* Recorded: 3 h 00 min free .* Rate confirmation Dispatcher 1/,
	);
});

test("an impossible correction is refused beside its field", async () => {
	const { draft, attempt } = await newClaimant(server.url);
	const claim = await draft();
	const faultsOf = async values => {
		const { status, body } = await attempt(claim, "times", {
			stopId: claim.load.stops[0].id,
			reason: "BOL",
			...values,
		});
		return [status, ...Object.keys(body.fields ?? {})];
	};
	assert.deepEqual(await faultsOf({ departedAt: minutesAgo(700) }), [400, "departedAt"]);
	assert.deepEqual(await faultsOf({ departedAt: minutesAgo(100) }), [400, "departedAt"]);
	assert.deepEqual(await faultsOf({ arrivedAt: null }), [400, "arrivedAt"]);
	assert.deepEqual(await faultsOf({ departedAt: minutesAgo(400), reason: " " }), [400, "reason"]);
	assert.deepEqual(await faultsOf({ departedAt: minutesAgo(400), stopId: claim.id }), [400, "stopId"]);
	assert.deepEqual(await faultsOf({}), [400]);
});

test("a voided claim's load is claimed again with its corrections, and the packet names what it replaces", async () => {
	const { dispatcher, draft, act, attempt, pdf } = await newClaimant(server.url);
	const first = await draft();
	const terms = { policy: { ...POLICY, ratePerHourCents: 8000 }, reason: "Rate confirmation" };
	await act(first, "terms", terms);
	await act(first, "mark-sent");
	assert.equal((await attempt(first, "terms", { ...terms, policy: POLICY })).status, 409);
	assert.deepEqual((await dispatcher.get("/claims/ready")).items, []);

	await act(first, "status", { status: "void" });
	assert.equal((await dispatcher.get("/claims/ready")).items[0].id, first.loadId);
	const second = await dispatcher.post("/claims", { loadId: first.loadId });
	assert.deepEqual([second.number, second.cents], [1002, 2000]);
	assert.match((await pdfPages(await pdf(second)))[0], /Replaces claim 1001/);
});

test("a request for paperwork reaches the driver by push, by mail and on a load that closed days ago", async () => {
	const { dispatcher, driver, assign, visit, act, attempt } = await newClaimant(server.url);
	const { id, stops } = await assign({ reference: "RF-9" });
	await visit(stops[0], minutesAgo(6000), minutesAgo(5800));
	await visit(stops[1], minutesAgo(5000), minutesAgo(4990));
	await addPhoto(driver, stops[0]);
	await driver.patch("/me/phone", { pushToken: "phone" });
	const claim = await dispatcher.post("/claims", { loadId: id });
	await act(claim, "ask-driver");

	const request = paperworkRequest((await driver.get("/me/loads")).items[0]);
	assert.equal(request.body, "Your dispatcher needs a photo of the POD from Redbud Grocers DC.");
	const push = await waitUntil(() =>
		server.pushes.find(({ title }) => title === "Paperwork needed for RF-9"),
	);
	assert.equal(push.data.key, request.data.key);
	assert.ok((await server.mailbox.next(driver.user.email)).text.startsWith(request.body));

	await addPhoto(driver, stops[1]);
	assert.equal((await attempt(claim, "ask-driver")).status, 409);
});
