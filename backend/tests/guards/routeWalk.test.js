import assert from "node:assert/strict";
import { test } from "node:test";
import { routes } from "../../routes/index.js";
import { apiClient } from "../support/apiClient.js";
import { newCarrier } from "../support/carrier.js";
import { furnishedCarrier } from "../support/furnishedCarrier.js";
import { testServer } from "../support/testServer.js";
import { KNOWN_ROUTES, sampleRequest } from "./knownRoutes.js";

const server = await testServer();
const [owner, stranger] = await Promise.all([furnishedCarrier(server.url), newCarrier(server.url)]);
const strangersKey = apiClient(server.url, (await stranger.dispatcher.post("/keys", { name: "TMS" })).token);

const VISITORS = {
	nobody: [server.nobody],
	"another company's key": [strangersKey, "key"],
	"another company's dispatcher": [stranger.dispatcher, "dispatcher"],
	"another company's driver": [stranger.driver, "driver"],
	"another driver": [await owner.hire("driver"), "driver"],
};

// These name the owner's records in their body rather than their address.
const REFUSED_BY_BODY = { "POST /documents": 404, "POST /claims": 404, "POST /loads": 400 };

const OWNED_TABLES = [
	"loads",
	"stops",
	"stop_events",
	"documents",
	"claims",
	"facilities",
	"customers",
	"invites",
	"api_keys",
];

const ownersRows = () =>
	Promise.all(
		OWNED_TABLES.map(table =>
			server.sql(`SELECT * FROM ${table} WHERE company_id = $1 ORDER BY id`, [owner.driver.user.companyId]),
		),
	);

function refusalFor({ name, callers }, role) {
	if (callers.includes("anyone")) return undefined;
	if (!role) return 401;
	if (!callers.includes(role)) return 403;
	return name.includes(":id") ? 404 : REFUSED_BY_BODY[name];
}

test("the walk knows every route", () => {
	assert.deepEqual(KNOWN_ROUTES.map(route => route.name).sort(), Object.keys(routes).sort());
});

for (const [who, [visitor, role]] of Object.entries(VISITORS)) {
	test(`no route shows or changes a company's records for ${who}`, async () => {
		const before = await ownersRows();
		const secrets = [
			...before.flat().map(row => row.id),
			owner.ids.userId,
			"RF-2040",
			"Redbud Annex",
			owner.customer.name,
		];
		for (const route of KNOWN_ROUTES) {
			const { method, path, body } = await sampleRequest(route.name, owner);
			const answer = await visitor.send(method, path, body);
			const refusal = refusalFor(route, role);
			if (refusal) assert.equal(answer.status, refusal, route.name);
			else assert.ok(answer.status < (method === "GET" ? 300 : 500), `${route.name}: ${answer.status}`);
			const text = Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body);
			assert.deepEqual(
				secrets.filter(secret => text.includes(secret)),
				[],
				route.name,
			);
		}
		assert.deepEqual(await ownersRows(), before);
	});
}
