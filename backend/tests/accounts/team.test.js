import assert from "node:assert/strict";
import { test } from "node:test";
import { apiClient } from "../support/apiClient.js";
import { newCarrier, newLogin, signUp } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { testServer } from "../support/testServer.js";

const { url, nobody, sql } = await testServer();
const { dispatcher, driver, hire, completeLoad } = await newCarrier(url);

const invite = (role = "driver") => dispatcher.post("/invites", { role });
const join = inviteCode =>
	nobody.send("POST", "/auth/signup", { ...newLogin(), name: "Newcomer", inviteCode });
const signIn = ({ user, password }) => nobody.send("POST", "/auth/signin", { email: user.email, password });
const leave = person => person.send("POST", "/me/delete", { currentPassword: person.password });
const statuses = async requests => (await Promise.all(requests)).map(answer => answer.status).sort();
const idsAt = async path => (await dispatcher.get(path)).items.map(item => item.id);

test("an invite is read however it is typed, and lets in only one of those who race for it", async () => {
	const { code } = await invite();
	const typed = ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `;
	assert.deepEqual(await statuses([typed, typed, typed].map(join)), [201, 400, 400]);
	assert.equal((await idsAt("/users?q=newcomer&role=driver")).length, 1);
});

test("a revoked or expired invite lets nobody in and leaves the list", async () => {
	const [revoked, expired, open] = [await invite(), await invite(), await invite()];
	await dispatcher.delete(`/invites/${revoked.id}`);
	await sql("UPDATE invites SET expires_at = expires_at - interval '8 days' WHERE id = $1", [expired.id]);
	for (const { code } of [revoked, expired])
		assert.match((await join(code)).body.fields.inviteCode, /expired/);
	assert.deepEqual(await idsAt("/invites"), [open.id]);
});

test("deactivating ends sessions and sockets at once, and reactivating brings back only the login", async t => {
	const member = await hire("driver");
	const { id } = member.user;
	const { socket } = await listen(t, member);
	await dispatcher.post(`/users/${id}/deactivate`);
	await waitUntil(() => socket.disconnected);
	assert.match((await signIn(member)).body.message, /deactivated/);
	assert.deepEqual(await idsAt("/users?status=deactivated"), [id]);
	assert.ok(!(await idsAt("/users")).includes(id));

	await dispatcher.post(`/users/${id}/reactivate`);
	assert.equal((await member.send("GET", "/me")).status, 401);
	assert.equal((await signIn(member)).status, 200);
});

test("a deleted account is gone for good, frees its address and leaves its stop records", async () => {
	const { id } = await completeLoad();
	const before = await dispatcher.get(`/loads/${id}`);
	assert.equal((await leave({ ...driver, password: "guess" })).status, 400);
	assert.equal((await leave(driver)).status, 204);
	assert.deepEqual(await statuses([signIn(driver), driver.send("GET", "/me")]), [401, 401]);
	assert.equal((await dispatcher.send("POST", `/users/${driver.user.id}/reactivate`)).status, 404);
	assert.deepEqual(await dispatcher.get(`/loads/${id}`), before);
	assert.notEqual((await hire("driver", { email: driver.user.email })).user.id, driver.user.id);
});

test("a deactivated dispatcher can't come back with a code that they saw", async () => {
	const { user } = await hire("dispatcher");
	const { code } = await invite("dispatcher");
	await dispatcher.post(`/users/${user.id}/deactivate`);
	assert.equal((await join(code)).status, 400);
});

test("a company with members always keeps a dispatcher, also when two act at once", async () => {
	const { dispatcher: first, hire } = await newCarrier(url);
	const remove = (actor, { user }) => actor.send("POST", `/users/${user.id}/deactivate`);
	assert.deepEqual(await statuses([leave(first), remove(first, first)]), [409, 409]);

	const [second, third] = [await hire("dispatcher"), await hire("dispatcher")];
	const removals = [remove(first, second), remove(second, first)];
	assert.deepEqual(await statuses(removals), [200, 401]);
	const survivor = (await removals[0]).status === 200 ? first : second;
	assert.deepEqual(await statuses([leave(survivor), leave(third)]), [204, 409]);
});

test("when the last member leaves, the company's invites and keys stop working", async () => {
	const founder = await signUp(url, { name: "Founder", companyName: "Solo Haul" });
	const { code } = await founder.post("/invites", { role: "driver" });
	const { token } = await founder.post("/keys", { name: "TMS" });
	assert.equal((await leave(founder)).status, 204);
	assert.deepEqual(await statuses([join(code), apiClient(url, token).send("GET", "/loads")]), [400, 401]);
});
