import assert from "node:assert/strict";
import { test } from "node:test";
import { clearExpiredRows } from "../../services/accounts/expiredRows.js";
import { apiClient } from "../support/apiClient.js";
import { newCarrier, newLogin } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { mailedResetCode } from "../support/resetCode.js";
import { testServer } from "../support/testServer.js";

const { url, nobody, sql, mailbox } = await testServer();
const { dispatcher, hire } = await newCarrier(url);

const signIn = (email, password) => nobody.send("POST", "/auth/signin", { email, password });
const statusOf = async client => (await client.send("GET", "/me")).status;
const pushTokenOf = async ({ user }) =>
	(await sql("SELECT push_token FROM users WHERE id = $1", [user.id]))[0].push_token;
const refusal = ({ status, body }) => [status, ...Object.keys(body.fields ?? {})];

test("an e-mail address is one account in any letter case, and no secret is stored", async () => {
	const { password, token } = await hire("driver", { email: "Ana@Example.com" });
	assert.equal((await signIn(" ANA@example.COM ", password)).body.user.email, "ana@example.com");
	const again = { email: "aNa@example.com", password, name: "Ana", companyName: "Other" };
	assert.deepEqual(refusal(await nobody.send("POST", "/auth/signup", again)), [409, "email"]);

	const [wrong, unknown] = [
		await signIn("ana@example.com", "guess"),
		await signIn("no@example.com", "guess"),
	];
	assert.deepEqual([wrong.status, wrong.body], [401, unknown.body]);
	const stored = JSON.stringify(await sql("SELECT * FROM users JOIN sessions ON user_id = users.id"));
	assert.ok(stored.includes("ana@example.com") && !stored.includes(password) && !stored.includes(token));
});

test("signing out ends the session, its socket and the pushes to its own phone", async t => {
	const driver = await hire("driver");
	const { socket } = await listen(t, driver);
	await driver.patch("/me/phone", { pushToken: "signed-out-phone" });
	const browser = apiClient(url, (await signIn(driver.user.email, driver.password)).body.token);
	await browser.post("/auth/signout");
	assert.equal(await pushTokenOf(driver), "signed-out-phone");
	await driver.post("/auth/signout");
	assert.equal(await statusOf(driver), 401);
	assert.equal(await pushTokenOf(driver), null);
	await waitUntil(() => socket.disconnected);
});

test("a session in use is renewed, and one left idle expires and is cleared", async () => {
	const driver = await hire("driver");
	const own = (statement, condition = "true") =>
		sql(`${statement} WHERE user_id = $1 AND ${condition}`, [driver.user.id]);
	await own("UPDATE sessions SET expires_at = now() + '1 hour'");
	assert.equal(await statusOf(driver), 200);
	assert.equal((await own("SELECT id FROM sessions", "expires_at > now() + '179 days'")).length, 1);

	await own("UPDATE sessions SET expires_at = now() - interval '1 hour'");
	assert.equal(await statusOf(driver), 401);
	await clearExpiredRows();
	assert.deepEqual(await own("SELECT id FROM sessions"), []);
	assert.equal(await statusOf(dispatcher), 200);
});

test("the hourly cleanup keeps a user's active sessions and 50 idle ones", async () => {
	const { user } = await hire("driver");
	await sql(
		`INSERT INTO sessions (company_id, user_id, token_hash, expires_at)
		SELECT $1, $2, gen_random_uuid(), now() + '100 days' FROM generate_series(1, 60)`,
		[user.companyId, user.id],
	);
	await clearExpiredRows();
	assert.equal((await sql("SELECT FROM sessions WHERE user_id = $1", [user.id])).length, 51);
});

test("the hourly cleanup deletes only the jobs that have no attempt left", async () => {
	for (const attempts of [1, 2]) {
		const [{ id }] = await sql("SELECT id FROM graphile_worker.add_job('unknownTask', max_attempts => 2)");
		await sql("SELECT graphile_worker.reschedule_jobs($1, attempts => $2)", [[id], attempts]);
	}
	await clearExpiredRows();
	const jobs = await sql("SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'unknownTask'");
	assert.deepEqual(jobs, [{ attempts: 1 }]);
});

test("a profile can be edited, its e-mail address only with the password, and its role not at all", async () => {
	const driver = await hire("driver");
	const edited = await driver.patch("/me", { name: "Bo Reyes", remindersOn: false, role: "dispatcher" });
	assert.deepEqual(edited, {
		...driver.user,
		name: "Bo Reyes",
		remindersOn: false,
		companyName: "Ridgeway Freight",
	});
	assert.deepEqual(await driver.patch("/me", {}), edited);

	const move = (email, currentPassword) => driver.send("PATCH", "/me", { email, currentPassword });
	assert.deepEqual(refusal(await move("bo@example.com")), [400, "currentPassword"]);
	assert.deepEqual(refusal(await move(dispatcher.user.email, driver.password)), [409, "email"]);
	assert.equal((await move("bo@example.com", driver.password)).body.email, "bo@example.com");
});

test("a new password ends the other sessions and their sockets, and keeps this one", async t => {
	const driver = await hire("driver");
	const other = apiClient(url, (await signIn(driver.user.email, driver.password)).body.token);
	const [here, there] = [await listen(t, driver), await listen(t, other)];
	const { password } = newLogin();
	const change = currentPassword => driver.send("POST", "/me/password", { currentPassword, password });

	assert.deepEqual(refusal(await change("guess")), [400, "currentPassword"]);
	await other.patch("/me/phone", { pushToken: "lost-phone" });
	assert.equal((await change(driver.password)).status, 204);
	assert.equal(await pushTokenOf(driver), null);
	await waitUntil(() => there.socket.disconnected);
	assert.deepEqual([await statusOf(driver), await statusOf(other), here.socket.connected], [200, 401, true]);
	assert.equal((await signIn(driver.user.email, driver.password)).status, 401);
	assert.equal((await signIn(driver.user.email, password)).status, 200);
});

test("a mailed code resets its own account's password once, and ends every session", async t => {
	const driver = await hire("driver");
	const { email } = driver.user;
	const { socket } = await listen(t, driver);
	const { password } = newLogin();
	const reset = fields => nobody.send("POST", "/auth/reset", { email, password, ...fields });

	for (const asked of ["no@example.com", email, email]) await nobody.post("/auth/forgot", { email: asked });
	const [code, spare] = [await mailedResetCode(mailbox, email), await mailedResetCode(mailbox, email, 2)];
	assert.deepEqual(mailbox.to("no@example.com"), []);
	assert.deepEqual(refusal(await reset({ code, email: dispatcher.user.email })), [400, "code"]);

	const { body } = await reset({ code: code.toLowerCase() });
	assert.deepEqual([await statusOf(apiClient(url, body.token)), await statusOf(driver)], [200, 401]);
	await waitUntil(() => socket.disconnected);
	for (const used of [code, spare]) assert.deepEqual(refusal(await reset({ code: used })), [400, "code"]);
	assert.equal((await signIn(email, password)).status, 200);
});

test("a reset code expires, and nobody is sent more than five an hour", async () => {
	const { email } = (await hire("driver")).user;
	await nobody.post("/auth/forgot", { email });
	const code = await mailedResetCode(mailbox, email);
	await sql("UPDATE reset_codes SET expires_at = expires_at - interval '61 minutes'");
	assert.deepEqual(refusal(await nobody.send("POST", "/auth/reset", { ...newLogin(), email, code })), [
		400,
		"code",
	]);

	const asks = await Promise.all(
		Array.from({ length: 6 }, () => nobody.send("POST", "/auth/forgot", { email })),
	);
	assert.deepEqual(asks.map(ask => ask.status).sort(), [204, 204, 204, 204, 429, 429]);
});
