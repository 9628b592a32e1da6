import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX } from "@docktally/rules/limits";
import fc from "fast-check";
import { routes } from "../../routes/index.js";
import { furnishedCarrier } from "../support/furnishedCarrier.js";
import { testServer } from "../support/testServer.js";
import { KNOWN_ROUTES, sampleRequest } from "./knownRoutes.js";

const RUNS_A_ROUTE = Number(process.env.MALFORMED_RUNS ?? 25);

const server = await testServer();
const carrier = await furnishedCarrier(server.url);

const oddValue = fc.oneof(
	fc.constantFrom(
		null,
		"",
		" ",
		"\0",
		"a\ud800",
		"%_\\",
		"$1 $id",
		"'; --",
		"x".repeat(3000),
		"__proto__",
		"constructor",
	),
	fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, true, [], [null], {}, { length: 1 }),
	fc.constantFrom(
		"0000-01-01T00:00:00Z",
		"1900-01-01T00:00:00Z",
		"2199-12-31T23:59:59-23:59",
		"2027-02-30T08:00:00Z",
	),
	fc.constantFrom(...Object.keys(carrier.ids)).map(name => carrier.ids[name]),
	fc.uuid(),
	fc.string({ unit: "binary" }),
	fc.jsonValue({ maxDepth: 2 }),
);

const pathsIn = value =>
	value && typeof value === "object"
		? Object.entries(value).flatMap(([key, inner]) => [[key], ...pathsIn(inner).map(path => [key, ...path])])
		: [];

function withValue(body, [key, ...rest], value) {
	if (body instanceof FormData) {
		const form = new FormData();
		const part =
			body.get(key) instanceof Blob
				? new Blob([JSON.stringify(value)])
				: typeof value === "string"
					? value
					: JSON.stringify(value);
		for (const entry of [[key, part], ...[...body].filter(([name]) => name !== key)]) form.append(...entry);
		return form;
	}
	return Object.assign(structuredClone(body ?? {}), {
		[key]: rest.length ? withValue(body[key], rest, value) : value,
	});
}

/** Each way to spoil one part of a well-formed request, so that the rest still gets it deep into the route. */
function spoilers(name, { path, body }) {
	const fieldsOf = schema => Object.keys(schema?.shape ?? {});
	const { query, body: bodySchema, file } = routes[name];
	const inAddress = value =>
		encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());
	const bodyPaths = [...fieldsOf(bodySchema), ...(file ? [file.field] : [])]
		.map(field => [field])
		.concat(pathsIn(body));
	return [
		...(name.includes(":id") ? [value => [name.split(" ")[1].replace(":id", inAddress(value)), body]] : []),
		...["unknown", ...fieldsOf(query)].map(field => value => [
			`${path.replace(new RegExp(`${field}=[^&]*`), "")}${path.includes("?") ? "&" : "?"}${field}=${inAddress(value)}`,
			body,
		]),
		...(bodySchema ? [value => [path, value]] : []),
		...bodyPaths.map(at => value => [path, withValue(body, at, value)]),
	];
}

test("no malformed input to any route causes a 500", async () => {
	for (const [seed, { name, callers }] of KNOWN_ROUTES.filter(
		route => route.name !== "POST /auth/signout",
	).entries()) {
		const caller = callers.includes("dispatcher") ? carrier.dispatcher : carrier.driver;
		const sample = await sampleRequest(name, carrier);
		const ways = spoilers(name, sample);
		const property = fc.asyncProperty(fc.nat(ways.length - 1), oddValue, async (way, value) => {
			const [path, body] = ways[way](value);
			const answer = await caller.send(sample.method, path, body);
			assert.ok(answer.status < 500, `${sample.method} ${path} ${JSON.stringify(body)}`);
			if (answer.status >= 400) assert.equal(typeof answer.body.message, "string");
		});
		await fc.assert(property, {
			seed,
			numRuns: Math.min(RUNS_A_ROUTE, (ways.length * RUNS_A_ROUTE) / 5),
			unbiased: true,
			endOnFailure: true,
		});
	}
});

test("a body that is not JSON, too large or deeply nested is refused in words", async () => {
	const headers = { Authorization: `Bearer ${carrier.dispatcher.token}`, "Content-Type": "application/json" };
	async function post(body) {
		const response = await fetch(`${server.url}/loads`, { method: "POST", headers, body });
		return [response.status, (await response.json()).message];
	}
	assert.deepEqual(await post("{"), [400, "The request's body is not valid JSON."]);
	assert.deepEqual(await post(`{"a":"${"x".repeat(MAX.bodyBytes)}"}`), [413, "That request is too large."]);
	assert.deepEqual(await post(`{"stops":${"[".repeat(40_000)}${"]".repeat(40_000)}}`), [
		400,
		"Some details need correcting.",
	]);
});
