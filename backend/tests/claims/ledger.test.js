import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { minutesAgo } from "../support/carrier.js";
import { newClaimant } from "../support/claims.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

test("a claim is disputed, approved, chased and paid in parts, each with who and when", async () => {
	const { dispatcher, customer, draft, act, attempt } = await newClaimant(server.url);
	const claim = await act(await draft(), "send");
	const first = await server.mailbox.next(customer.email);
	await act(claim, "status", { status: "disputed", note: "No in time" });
	await act(claim, "status", { status: "approved" });
	assert.equal((await act(claim, "payments", { cents: 1000 })).status, "partlyPaid");
	assert.equal((await attempt(claim, "payments", { cents: 501 })).body.message, "Only $5.00 is still owed.");
	assert.equal((await attempt(claim, "status", { status: "void" })).status, 409);

	await act(claim, "follow-up");
	const reminder = await server.mailbox.next(customer.email, 2);
	assert.match(reminder.text, /\$5\.00 is still due/);
	assert.deepEqual([reminder.subject, reminder.references], [first.subject, first.references]);

	const at = minutesAgo(90);
	const paid = await act(claim, "payments", { cents: 500, at });
	assert.deepEqual([paid.status, paid.paidAt], ["paid", at]);
	assert.deepEqual(
		paid.entries.map(({ kind }) => kind),
		["drafted", "sent", "disputed", "approved", "payment", "followUp", "payment"],
	);
	assert.ok(paid.entries.every(entry => entry.user.name === "Dispatcher 1" && entry.enteredAt));

	const undone = await act(claim, "undo-payment");
	assert.deepEqual([undone.status, undone.paidCents, undone.paidAt], ["partlyPaid", 1000, null]);
	await act(claim, "status", { status: "writtenOff" });
	const totals = await dispatcher.get("/claims/totals");
	assert.deepEqual([totals.unclaimed.cents, totals.unpaid.cents, totals.paid.cents], [0, 0, 1000]);
});

test("of two dispatchers who enter one payment, one wins and the other is told", async () => {
	const { dispatcher, hire, draft, act, reread } = await newClaimant(server.url);
	const colleague = await hire("dispatcher");
	const claim = await act(await draft(), "mark-sent");
	const pay = person =>
		person.send("POST", `/claims/${claim.id}/payments`, { cents: 500, revision: claim.revision });
	const answers = await Promise.all([dispatcher, colleague].map(pay));
	assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
	assert.equal((await reread(claim)).paidCents, 500);
});

test("the ledger ages, filters, searches, pages and exports text as text", async () => {
	const { dispatcher, draft, act } = await newClaimant(server.url);
	for (const days of [30, 95, 31]) {
		const { id } = await act(await draft({ reference: `=1+${days}` }), "mark-sent");
		await server.sql("UPDATE claims SET sent_at = now() - $2 * interval '24 hours' WHERE id = $1", [
			id,
			days + 0.5,
		]);
	}
	await draft({ reference: "100% DRAFT" });
	const numbers = async query => (await dispatcher.get(`/claims?${query}`)).items.map(claim => claim.number);

	assert.deepEqual(await numbers("status=unpaid"), [1002, 1003, 1001]);
	assert.deepEqual(await numbers("age=over30"), [1003]);
	assert.deepEqual(await numbers("status=draft&q=northline"), [1004]);
	assert.deepEqual(await numbers("q=%25"), [1004]);
	const { nextCursor } = await dispatcher.get("/claims?limit=3");
	assert.deepEqual(await numbers(`cursor=${nextCursor}`), [1001]);
	assert.equal((await dispatcher.get("/claims/ready?q=draft")).items[0].reference, "100% DRAFT");
	const { ageing } = await dispatcher.get("/claims/totals");
	assert.deepEqual(
		ageing.map(band => band.cents),
		[1500, 1500, 0, 1500],
	);

	const csv = await dispatcher.get("/exports/claims.csv?age=over90");
	const { data } = Papa.parse(String(csv), { header: true, skipEmptyLines: true });
	assert.deepEqual(
		data.map(row => [row.Claim, row.Load, row["Days unpaid"], row.Owed]),
		[["1002", "'=1+95", "95", "15.00"]],
	);
});

test("undoing a payment restores the status that the claim had without it", async () => {
	const { draft, act } = await newClaimant(server.url);
	for (const status of ["approved", "disputed", "writtenOff"]) {
		const claim = await act(await draft(), "mark-sent");
		await act(claim, "status", { status });
		await act(claim, "payments", { cents: 500 });
		assert.equal((await act(claim, "undo-payment")).status, status);
	}
});
