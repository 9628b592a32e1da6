import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { scopeOf } from "../../models/scope.js";
import { deliverMail, requireMail } from "../../services/mailService.js";
import { apiClient } from "../support/apiClient.js";
import { signUp } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const { url, sql, mailbox } = await testServer({ MAILS_PER_DAY: "2", REQUESTS_PER_MINUTE: "3" });

beforeEach(() => sql("DELETE FROM allowances"));

async function newCompany() {
	const { user } = await signUp(url, { name: "Founder", companyName: "New Haul" });
	const scope = scopeOf({ companyId: user.companyId });

	/** Tries this many mails at once, and says how many the mail server got. */
	async function send(length, to = "broker@example.com") {
		const before = mailbox.messages.length;
		await Promise.allSettled(Array.from({ length }, () => deliverMail(scope, { to, text: "Hello" })));
		return mailbox.messages.length - before;
	}
	return { user, scope, send };
}

test("a company's mail stops at its allowance, and mail to its own team is counted apart", async () => {
	const { user, scope, send } = await newCompany();
	assert.equal(await send(5, user.email), 2);
	await requireMail(scope);
	assert.equal(await send(5), 2);
	await assert.rejects(requireMail(scope), { status: 429, message: /operator to approve/ });
});

test("mail that the mail server turned away costs nothing", async () => {
	const { send } = await newCompany();
	mailbox.down = true;
	assert.equal(await send(2), 0);
	mailbox.down = false;
	assert.equal(await send(2), 2);
});

test("unapproved companies share one mail quota", async () => {
	const companies = await Promise.all(Array.from({ length: 5 }, newCompany));
	const sentCounts = [];
	for (const { send } of companies) sentCounts.push(await send(2));
	assert.deepEqual(sentCounts, [2, 2, 2, 2, 0]);
});

test("an approved company has no mail quota", async () => {
	const { user, send } = await newCompany();
	await sql("UPDATE companies SET approved = true WHERE id = $1", [user.companyId]);
	assert.equal(await send(10), 10);
});

test("each user and each key has its own requests a minute", async () => {
	const founder = await signUp(url, { name: "Founder", companyName: "Busy Haul" });
	const system = apiClient(url, (await founder.post("/keys", { name: "TMS" })).token);
	const answers = await Promise.all(Array.from({ length: 4 }, () => system.send("GET", "/loads")));
	assert.deepEqual(answers.map(answer => answer.status).sort(), [200, 200, 200, 429]);
	assert.equal((await founder.send("GET", "/loads")).status, 200);
});
