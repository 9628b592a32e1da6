import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { readSettings } from "../../config/settings.js";
import { apiClient } from "../support/apiClient.js";
import { newCarrier, newLogin } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { startMailbox } from "../support/mailbox.js";
import { mailedResetCode } from "../support/resetCode.js";
import { serverProcess } from "../support/serverProcess.js";
import { throwawayDatabase } from "../support/throwawayDatabase.js";

// Two production processes on one database: one behind a proxy, and one with none that takes no new companies.
const [database, mailbox] = await Promise.all([throwawayDatabase(), startMailbox()]);
const DATABASE_URL = database.url;
const [proxied, bare] = await Promise.all([
	serverProcess({ DATABASE_URL, TRUST_PROXY: "1", LOG_LEVEL: "debug", ...mailbox.settings }),
	serverProcess({ DATABASE_URL, NEW_COMPANIES: "closed", ...mailbox.settings }),
]);
after(async () => {
	await Promise.all([proxied.stop(), bare.stop()]);
	await Promise.all([mailbox.stop(), database.drop()]);
});
const { dispatcher, hire } = await newCarrier(proxied.url);

const from = (address, path, body, server = proxied) =>
	apiClient(server.url).send("POST", path, body, { "X-Forwarded-For": address });

async function tally(length, request) {
	const counts = {};
	const answers = await Promise.all(Array.from({ length }, (_, index) => request(index)));
	for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
	return counts;
}

test("parallel password guesses are limited across processes, and lock nobody else out", async () => {
	const { user, password } = await hire("driver");
	const wrong = { email: user.email, password: "guess" };
	// Each guess forges an address of its own, in front of the one that a proxy adds.
	const guess = index =>
		from(`198.51.100.${index}, 127.0.0.1`, "/auth/signin", wrong, index % 2 ? proxied : bare);
	assert.deepEqual(await tally(30, guess), { 401: 20, 429: 10 });

	const right = { ...wrong, password };
	const forged = await from("203.0.113.1", "/auth/signin", right, bare);
	assert.equal(forged.status, 429);
	assert.ok(forged.headers.get("retry-after") > 0);
	assert.deepEqual(await tally(8, () => from("203.0.113.1", "/auth/signin", right)), { 200: 8 });
	const neighbour = { email: dispatcher.user.email, password: dispatcher.password };
	assert.equal((await from("127.0.0.1", "/auth/signin", neighbour)).status, 200);

	await database.sql("UPDATE allowances SET expire = expire - 15 * 60 * 1000");
	assert.equal((await from("127.0.0.1", "/auth/signin", right)).status, 200);
});

test("only wrong invite codes are counted, and an IPv6 network is one address", async () => {
	const tryCode = (address, inviteCode) =>
		from(address, "/auth/signup", { ...newLogin(), name: "New", inviteCode });
	const { code } = await dispatcher.post("/invites", { role: "driver" });
	assert.equal((await tryCode("2001:db8::1", code)).status, 201);
	assert.deepEqual(await tally(305, index => tryCode(`2001:db8::${index}`, "AAAAAAAA")), {
		400: 300,
		429: 5,
	});
	assert.equal((await tryCode("2001:db8:0:1::1", "AAAAAAAA")).status, 400);
});

test("a reset code takes five guesses, which don't spoil it for its owner", async () => {
	const { email } = (await hire("driver")).user;
	await from("203.0.113.2", "/auth/forgot", { email });
	const reset = { ...newLogin(), email, code: await mailedResetCode(mailbox, email) };
	const guess = () => from("203.0.113.3", "/auth/reset", { ...reset, code: "AAAAAAAA" });
	assert.deepEqual(await tally(12, guess), { 400: 5, 429: 7 });
	assert.equal((await from("203.0.113.3", "/auth/reset", reset)).status, 429);
	assert.equal((await from("203.0.113.2", "/auth/reset", reset)).status, 200);
});

test("guesses at one account's reset code are limited across IP addresses", async () => {
	const body = { ...newLogin(), code: "AAAAAAAA" };
	const sendGuess = index => from(`192.0.2.${index}`, "/auth/reset", body);
	assert.deepEqual(await tally(25, sendGuess), { 400: 20, 429: 5 });
});

test("a server closed to new companies still takes invites", async () => {
	const signUp = fields =>
		apiClient(bare.url).send("POST", "/auth/signup", { ...newLogin(), name: "New", ...fields });
	const { code } = await dispatcher.post("/invites", { role: "driver" });
	assert.equal((await signUp({ companyName: "Strangers" })).status, 403);
	assert.equal((await signUp({ inviteCode: code })).status, 201);
});

test("with no mail server, the operator resets a password", async t => {
	const mailless = await serverProcess({ DATABASE_URL });
	t.after(() => mailless.stop());
	const driver = await hire("driver");
	const { email } = driver.user;
	const asked = await apiClient(mailless.url).send("POST", "/auth/forgot", { email });
	assert.equal(asked.status, 503);
	assert.match(asked.body.message, /operator/);

	const { socket } = await listen(t, driver);
	const script = join(import.meta.dirname, "../../cli/resetPassword.js");
	const options = { env: { ...process.env, DATABASE_URL }, cwd: tmpdir() };
	const { stdout } = await promisify(execFile)(process.execPath, [script, email.toUpperCase()], options);
	const { user } = await apiClient(bare.url).post("/auth/signin", {
		email,
		password: /: (\S+)/.exec(stdout)[1],
	});
	assert.equal(user.id, driver.user.id);
	assert.equal((await driver.send("GET", "/me")).status, 401);
	await waitUntil(() => socket.disconnected);
});

test("the fullest log holds no token, password or code", async () => {
	const { code } = await dispatcher.post("/invites", { role: "driver" });
	const driver = await hire("driver", { inviteCode: code });
	const { email } = driver.user;
	const key = await dispatcher.post("/keys", { name: "TMS" });
	await apiClient(proxied.url, key.token).get(`/loads?token=${key.token}`);
	await driver.send("GET", `/app/sign-up?code=${code}`);
	await driver.send("POST", "/auth/signin", driver.password);
	await driver.post("/auth/forgot", { email });
	const reset = { ...newLogin(), email, code: await mailedResetCode(mailbox, email) };
	const { token } = await driver.post("/auth/reset", reset);
	await dispatcher.delete(`/keys/${key.id}`);

	await waitUntil(() => proxied.output().includes("/keys/:id"));
	const secrets = [
		code,
		driver.password,
		driver.token,
		dispatcher.token,
		key.token,
		reset.code,
		reset.password,
		token,
	];
	assert.deepEqual(
		secrets.filter(secret => proxied.output().includes(secret)),
		[],
	);
});

test("by default the server listens on loopback and trusts no proxy, and it can't be told to trust all", () => {
	const { HOST, TRUST_PROXY } = readSettings({ DATABASE_URL });
	assert.deepEqual([HOST, TRUST_PROXY], ["127.0.0.1", 0]);
	const trusting = value => readSettings({ DATABASE_URL, TRUST_PROXY: value }).TRUST_PROXY;
	assert.deepEqual(trusting("loopback, 10.0.0.0/8"), ["loopback", "10.0.0.0/8"]);
	assert.throws(() => trusting("true"), /TRUST_PROXY.*number of proxies/);
});

test("SMTP_URL without a valid MAIL_FROM is a settings error", () => {
	for (const MAIL_FROM of [undefined, "Docktally"]) {
		const environment = { DATABASE_URL, ...mailbox.settings, MAIL_FROM };
		assert.throws(() => readSettings(environment), /MAIL_FROM: .*sender's address/);
	}
});
