import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { promisify } from "node:util";
import { Validator } from "@seriousme/openapi-schema-validator";
import { z } from "zod";
import { ANSWERS } from "../../openapi/answers.js";
import { routes } from "../../routes/index.js";
import { apiClient } from "../support/apiClient.js";
import { MAGNOLIA, minutesAgo, newCarrier, POLICY } from "../support/carrier.js";
import { listen } from "../support/listen.js";
import { addPhoto } from "../support/photos.js";
import { testServer } from "../support/testServer.js";

const { url, nobody, sql } = await testServer();
const { dispatcher, driver, assign, completeLoad, loadInput } = await newCarrier(url);
const system = apiClient(url, (await dispatcher.post("/keys", { name: "TMS" })).token);

const validator = new Validator();
const verdict = await validator.validate(await nobody.get("/openapi.json"));
const { paths } = validator.resolveRefs();

const assertFits = ({ schema }, value) => assert.ifError(z.fromJSONSchema(schema).safeParse(value).error);

/** Makes a call, and holds its body and its answer to the description as it is served. */
async function asDescribed(client, route, { id, query = "", body, refused } = {}) {
	const [method, path] = route.split(" ");
	const { requestBody, responses } = paths[path][method.toLowerCase()];
	if (body) assertFits(requestBody.content["application/json"], body);
	const answer = await client.send(method, path.replace("{id}", id) + query, body);
	assert.equal(answer.status, refused ?? Number(Object.keys(responses)[0]), route);

	const type = answer.headers.get("content-type")?.split(";")[0];
	const { content = {} } = responses[refused ? "default" : answer.status];
	assert.equal(Object.keys(content)[0], type, route);
	if (type === "application/json") assertFits(content[type], answer.body);
	return answer.body;
}

test("a key is shown once, stored hashed, and stops when it is revoked", async () => {
	const { id, token } = await dispatcher.post("/keys", { name: "Trial" });
	await apiClient(url, token).get("/loads");
	const [listed] = (await dispatcher.get("/keys")).items;
	assert.ok(listed.lastUsedAt && token.endsWith(listed.ending));
	assert.ok(!JSON.stringify([listed, await sql("SELECT * FROM api_keys")]).includes(token));
	await dispatcher.delete(`/keys/${id}`);
	assert.equal((await apiClient(url, token).send("GET", "/loads")).status, 401);
});

test("a key can't manage people, keys or claims, record a step or open a socket", async t => {
	const load = await assign();
	for (const [path, body] of [
		["/invites", { role: "dispatcher" }],
		["/keys", { name: "Another" }],
		["/claims", { loadId: load.id }],
		[`/users/${driver.user.id}/deactivate`],
		[`/stops/${load.stops[0].id}/events`, { kind: "arrive", at: minutesAgo(1), source: "gps" }],
	]) {
		assert.equal((await system.send("POST", path, body)).status, 403, path);
	}
	await assert.rejects(listen(t, system), /unauthorized/);
});

test("an independent validator accepts the description, which carries each route's own limits", () => {
	assert.deepEqual(verdict, { valid: true });
	assert.equal(Object.values(paths).flatMap(Object.keys).length, Object.keys(routes).length);
	assert.deepEqual(
		Object.keys(ANSWERS).filter(name => !routes[name]),
		[],
	);
	const { required, properties } = paths["/loads"].post.requestBody.content["application/json"].schema;
	assert.deepEqual(required, ["reference", "driverId", "policy", "stops"]);
	assert.deepEqual([properties.reference.maxLength, properties.stops.maxItems], [40, 50]);
});

test("real calls and their answers fit the description", async () => {
	const facility = await asDescribed(system, "POST /facilities", { body: MAGNOLIA });
	const broker = { name: "Summit Brokerage", email: "ap@example.com" };
	const customer = await asDescribed(system, "POST /customers", { body: { ...broker, policy: POLICY } });
	await asDescribed(system, "POST /customers", { body: { ...broker, name: "No Terms", policy: null } });
	const planned = await asDescribed(system, "POST /loads", { body: loadInput({ customerId: null }) });
	await asDescribed(system, "POST /loads/{id}/cancel", planned);
	const load = await completeLoad({ customerId: customer.id });
	const document = await addPhoto(driver, load.stops[0]);
	const claim = await asDescribed(dispatcher, "POST /claims", { body: { loadId: load.id } });
	await asDescribed(dispatcher, "POST /claims/{id}/send", claim);
	await asDescribed(dispatcher, "POST /claims/{id}/payments", { id: claim.id, body: { cents: 500 } });
	await asDescribed(dispatcher, "POST /invites", { body: { role: "driver" } });

	const records = {
		facilities: facility,
		customers: customer,
		loads: load,
		documents: document,
		claims: claim,
	};
	const callers = { key: system, dispatcher, driver };
	for (const name of Object.keys(ANSWERS).filter(name => name.startsWith("GET"))) {
		const client = callers[routes[name].access.at(-1)];
		const request = {
			id: records[name.split("/")[1]]?.id,
			query: name === "GET /geocode" ? "?q=Magnolia" : "",
		};
		await asDescribed(client, name.replace(":id", "{id}"), request);
	}

	await asDescribed(system, "DELETE /facilities/{id}", facility);
	await asDescribed(system, "GET /facilities/{id}", { id: facility.id, refused: 404 });
	await asDescribed(system, "POST /loads", { refused: 400 });
});

test("the examples in docs/api.md run as written, and print what they say", async () => {
	const page = await readFile(new URL("../../../docs/api.md", import.meta.url), "utf8");
	const script = [...page.matchAll(/```js\n(.*?)```/gs)].map(([, code]) => code).join("\n");
	const env = { DOCKTALLY_URL: url, DOCKTALLY_KEY: system.token };
	const { stdout } = await promisify(execFile)(process.execPath, ["--input-type=module", "--eval", script], {
		env,
	});
	assert.deepEqual(stdout.trim().split("\n"), script.match(/(?<=; \/\/ ).*/g));
});
