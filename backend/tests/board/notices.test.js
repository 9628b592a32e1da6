import assert from "node:assert/strict";
import { test } from "node:test";
import { minutesAgo, newCarrier, newLogin } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { testServer } from "../support/testServer.js";

const { url, sql, mailbox, hurryJobs } = await testServer();
const { dispatcher, driver, assign, step, visit, hire, loadInput } = await newCarrier(url);

const addCustomer = fields =>
	dispatcher.post("/customers", {
		name: "Northline Logistics",
		email: newLogin().email,
		noticesOn: true,
		...fields,
	});

async function truckOnSite(minutes, customer, fields) {
	const { stops } = await assign({ customerId: customer?.id, ...fields });
	return step(stops[0], "arrive", minutesAgo(minutes));
}

// Recorded times can't be moved, so free time is shortened instead.
const runOutOfFreeTime = load =>
	sql(`UPDATE loads SET policy = policy || '{"freeMinutes": 60}' WHERE id = $1`, [load.id]);

// Adding any job wakes the queue, which would otherwise sleep between a failing mail's tries.
const wakeQueue = () => sql("SELECT graphile_worker.add_job('nothing', job_key => 'wake')");
const afterJobs = check => waitUntil(() => hurryJobs().then(wakeQueue).then(check));
const logOf = async load =>
	(await driver.get(`/loads/${load.id}`)).notices.map(({ kind, status }) => `${kind} ${status}`).join(", ");
const logBecomes = (load, log) => afterJobs(async () => (await logOf(load)) === log);

test("a detained stop sends three notices in one thread, each once, with replies going to the load's dispatcher", async () => {
	const customer = await addCustomer({ noticeEmail: newLogin().email });
	const colleague = await hire("dispatcher");
	const load = await colleague.post(
		"/loads",
		loadInput({
			customerId: customer.id,
			customerReference: "NL-88213",
			contactName: "Dana",
			contactEmail: "dana@example.com",
		}),
	);
	const [stop] = load.stops;

	await step(stop, "arrive", minutesAgo(100));
	await logBecomes(load, "warning sent");
	await runOutOfFreeTime(load);
	await logBecomes(load, "warning sent, started sent");
	await step(stop, "depart", minutesAgo(0));
	await logBecomes(load, "warning sent, started sent, departed sent");

	const mails = mailbox.to(customer.noticeEmail);
	assert.deepEqual(
		mails.map(mail => mail.messageId),
		(await driver.get(`/loads/${load.id}`)).notices.map(({ kind, id }) => `<${kind}.${id}@example.com>`),
	);
	for (const mail of mails) {
		assert.equal(mail.subject, `Detention on load NL-88213 (Ridgeway Freight ${load.reference})`);
		assert.equal(mail.references, `<load.${load.id}@example.com>`);
		assert.equal(mail.replyTo.value[0].address, colleague.user.email);
		assert.deepEqual(mail.recipients, [customer.noticeEmail, "dana@example.com"]);
	}
	assert.match(mails[0].text, /^Free time at Magnolia Cold Storage ends .* C[SD]T[^]*Attention: Dana/);
	assert.match(mails[1].text, /^Detention at Magnolia Cold Storage started/);
	assert.match(mails[2].text, /^Our truck has left .* comes to \$45\.00/);
});

test("a whole stop sent late in a burst gives one notice, which says what is estimated", async () => {
	const customer = await addCustomer();
	const load = await truckOnSite(400, customer);
	await step(load.stops[0], "checkIn", minutesAgo(390));
	await step(load.stops[0], "depart", minutesAgo(220), { estimated: true });

	await logBecomes(load, "departed sent");
	const [mail, ...others] = mailbox.to(customer.email);
	assert.match(mail.text, /\$60\.00[^]*Departed: .*\(Estimated\)[^]*The departure is estimated/);
	assert.deepEqual(others, []);
});

test("an arrival dates one job for the warning, and steps that move nothing leave it alone", async () => {
	const load = await truckOnSite(10, await addCustomer());
	const jobs = () =>
		sql("SELECT run_at, revision FROM graphile_worker.jobs WHERE key = $1", [`loadMail:${load.id}`]);
	await step(load.stops[0], "checkIn", minutesAgo(9));
	await step(load.stops[0], "atDoor", minutesAgo(8));
	await step(load.stops[0], "depart", minutesAgo(7));
	assert.deepEqual(await jobs(), [{ run_at: new Date(minutesAgo(-80)), revision: 0 }]);
});

test("setting the customer, or turning notices on, reaches a truck on site but not stops that had ended", async () => {
	const unbilled = await truckOnSite(130);
	await dispatcher.patch(`/loads/${unbilled.id}/billing`, { customerId: (await addCustomer()).id });
	await logBecomes(unbilled, "started sent");

	const quiet = await addCustomer({ noticesOn: false });
	const load = await assign({ customerId: quiet.id });
	await visit(load.stops[0], minutesAgo(600), minutesAgo(300));
	await step(load.stops[1], "arrive", minutesAgo(100));
	await dispatcher.patch(`/customers/${quiet.id}`, { noticesOn: true });
	await logBecomes(load, "warning sent");
});

test("cancelling a load in detention sends its final times", async () => {
	const customer = await addCustomer();
	const load = await truckOnSite(125, customer);
	await dispatcher.post(`/loads/${load.id}/cancel`);
	await logBecomes(load, "departed sent");
	assert.match(mailbox.to(customer.email)[0].text, /^The load was cancelled .* \$15\.00/);
});

test("a mail that keeps failing is shown, and can be tried again", async () => {
	const customer = await addCustomer();
	mailbox.down = true;
	const load = await truckOnSite(100, customer);
	await logBecomes(load, "warning failed");
	const [failure] = (await dispatcher.get("/board")).needs.failedNotices;
	assert.deepEqual([failure.loadId, failure.reason], [load.id, "The mail server did not take it."]);

	assert.equal((await dispatcher.post(`/notices/${failure.id}/retry`)).status, "queued");
	mailbox.down = false;
	await logBecomes(load, "warning sent");
	assert.deepEqual((await dispatcher.get("/board")).needs.failedNotices, []);
	assert.equal((await dispatcher.send("POST", `/notices/${failure.id}/retry`)).status, 409);
});

async function createRejectedNotice() {
	const customer = await addCustomer();
	const contactEmail = newLogin().email;
	mailbox.rejectedRecipients.add(customer.email);
	const load = await truckOnSite(130, customer, { contactEmail });
	await logBecomes(load, "started failed");
	return { customer, contactEmail, load };
}

test("a notice fails if the customer's address is rejected, even when the contact's is accepted", async () => {
	const { contactEmail, load } = await createRejectedNotice();
	assert.deepEqual([await logOf(load), mailbox.to(contactEmail).length], ["started failed", 1]);
});

test("a notice's retries don't repeat the contact's copy", async () => {
	const { customer, contactEmail, load } = await createRejectedNotice();
	mailbox.rejectedRecipients.clear();
	await logBecomes(load, "started sent");
	assert.deepEqual([mailbox.to(customer.email).length, mailbox.to(contactEmail).length], [1, 1]);
});

test("a notice whose copy is rejected is logged as sent to the customer only", async () => {
	const customer = await addCustomer();
	const contactEmail = newLogin().email;
	mailbox.rejectedRecipients.add(contactEmail);
	const load = await truckOnSite(130, customer, { contactEmail });
	await logBecomes(load, "started sent");
	const [{ recipient, note }] = (await dispatcher.get(`/loads/${load.id}`)).notices;
	assert.deepEqual(
		[recipient, note],
		[customer.email, `The mail server refused the copy to ${contactEmail}.`],
	);
});

test("a customer who replaces another on a load gets the current notice", async () => {
	const load = await truckOnSite(130, await addCustomer());
	await logBecomes(load, "started sent");
	const replacement = await addCustomer();
	await dispatcher.patch(`/loads/${load.id}/billing`, { customerId: replacement.id });
	await logBecomes(load, "started sent, started sent");
	assert.match(mailbox.to(replacement.email)[0].text, /^Detention at Magnolia Cold Storage started/);
});

test("once the mail server is back, only what is still true goes out", async () => {
	const customer = await addCustomer();
	mailbox.down = true;
	const [detained, released] = [await truckOnSite(130, customer), await truckOnSite(100, customer)];
	await logBecomes(detained, "started failed");
	await logBecomes(released, "warning failed");
	await step(detained.stops[0], "depart", minutesAgo(0));
	await step(released.stops[0], "depart", minutesAgo(0));
	await logBecomes(detained, "departed failed");

	mailbox.down = false;
	await logBecomes(detained, "departed sent");
	await logBecomes(released, "");
	assert.equal(mailbox.to(customer.email).length, 1);
});

test("a phone call is logged on the stop, between the arrival and now", async () => {
	const load = await truckOnSite(100);
	const note = (stop, at) =>
		dispatcher.send("POST", `/stops/${stop.id}/calls`, { recipient: "Dana", note: "Approved", at });
	const refusals = [
		await note(load.stops[1]),
		await note(load.stops[0], minutesAgo(110)),
		await note(load.stops[0], minutesAgo(-60)),
	];
	assert.deepEqual(
		refusals.map(({ status }) => status),
		[409, 400, 400],
	);

	await note(load.stops[0], minutesAgo(20));
	const [{ kind, recipient, sentAt }] = (await driver.get(`/loads/${load.id}`)).notices;
	assert.deepEqual([kind, recipient, sentAt], ["call", "Dana", minutesAgo(20)]);
});
