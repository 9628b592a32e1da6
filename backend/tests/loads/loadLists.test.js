import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { scopeOf } from "../../models/scope.js";
import { createFacilities } from "../../services/facilities/facilityService.js";
import { createLoads, setBilling } from "../../services/loads/loadService.js";
import { MAGNOLIA, minutesAgo, newCarrier } from "../support/carrier.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();

const referencesOf = ({ items }) => items.map(load => load.reference);

async function readAll(client, path, cursor) {
	const page = await client.get(path + (cursor ? `&cursor=${cursor}` : ""));
	if (!page.nextCursor) return page;
	const rest = await readAll(client, path, page.nextCursor);
	return { ...rest, items: [...page.items, ...rest.items] };
}

test("search finds a load by any name on it, newest first across pages, for those who may see it", async () => {
	const { dispatcher, driver, facilities, hire, assign } = await newCarrier(server.url);
	const other = await hire("driver", { name: "Nora O'Pine" });
	const customer = await dispatcher.post("/customers", { name: "Pine Logistics", email: "ap@example.com" });
	const yard = await dispatcher.post("/facilities", {
		...MAGNOLIA,
		name: "Pinehill Yard",
		address: "Dayton, OH",
	});
	const at = ({ id }) => [{ type: "pickup", facilityId: id }];
	await assign({ reference: "PINE-1", driverId: other.user.id });
	await assign({ reference: "yard", stops: at(yard) });
	await assign({ reference: "50%_$1", stops: at(facilities[0]) });
	const cancelled = await assign({ reference: "number", customerReference: "SPINE9" });
	await assign({ reference: "driver", driverId: other.user.id });
	const newest = await assign({ reference: "customer", customerId: customer.id });
	await dispatcher.post(`/loads/${cancelled.id}/cancel`);

	const find = async (filter, client = dispatcher) =>
		referencesOf(await readAll(client, `/loads?limit=2&${new URLSearchParams(filter)}`));
	assert.deepEqual(await find({}), ["customer", "driver", "number", "50%_$1", "yard", "PINE-1"]);
	assert.deepEqual(await find({ q: "pine" }), ["customer", "driver", "number", "yard", "PINE-1"]);
	assert.deepEqual(await find({ q: "pine" }, driver), ["customer", "number", "yard"]);
	assert.deepEqual(await find({ q: "pine", status: "cancelled" }), ["number"]);
	assert.deepEqual(await find({ q: "pine", status: "assigned", ids: [cancelled.id, newest.id] }), [
		"customer",
	]);
	assert.deepEqual(await find({ q: "tulsa" }), ["customer", "driver", "number", "PINE-1"]);
	assert.deepEqual(await find({ q: "o'p" }), ["driver", "PINE-1"]);
	for (const q of ["%", "_", "$1"]) assert.deepEqual(await find({ q }), ["50%_$1"]);
	for (const q of ["\\", "7411"]) assert.deepEqual(await find({ q }), []);
});

test("the change feed gives each change once, even one that commits after a later one was read", async () => {
	const { dispatcher, assign, step } = await newCarrier(server.url);
	const loads = [];
	for (const reference of ["A", "B", "C"]) loads.push(await assign({ reference }));
	let cursor;
	async function look() {
		const answer = await readAll(dispatcher, "/loads/changes?limit=2", cursor);
		cursor = answer.resumeCursor;
		return referencesOf(answer);
	}

	assert.deepEqual(await look(), ["A", "B", "C"]);
	assert.deepEqual(await look(), []);
	await scopeOf(dispatcher.user).transaction(async slow => {
		await setBilling(slow, loads[0].id, { contactName: "Late" });
		await step(loads[1].stops[0], "arrive", minutesAgo(1));
		assert.deepEqual(await look(), ["B"]);
	});
	assert.deepEqual(await look(), ["A"]);
	assert.deepEqual(await look(), []);
	assert.equal((await dispatcher.send("GET", "/loads/changes?cursor=nonsense")).status, 400);
});

async function readCsv(client, path) {
	const bytes = await client.get(`/exports/${path}`);
	return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

test("hundreds of loads from one transaction are each listed, found, followed and exported once", async () => {
	const { dispatcher, loadInput } = await newCarrier(server.url);
	const scope = scopeOf(dispatcher.user);
	const depots = await createFacilities(
		scope,
		Array.from({ length: 230 }, (_, index) => ({
			...MAGNOLIA,
			name: `Depot ${index}`,
			radiusM: 300,
			approximate: false,
		})),
	);
	const inputs = depots.map(({ id }) => loadInput({ stops: [{ type: "pickup", facilityId: id }] }));
	await createLoads(scope, inputs);

	const all = referencesOf({ items: inputs });
	for (const path of ["/loads?q=", "/loads?q=depot", "/loads/changes?limit=50"]) {
		assert.deepEqual(referencesOf(await readAll(dispatcher, path)).sort(), all, path);
	}
	assert.deepEqual((await readCsv(dispatcher, "loads.csv")).map(row => row.Reference).sort(), all);
});

test("an export follows the filter, gives local times and dollars, and keeps text as text", async () => {
	const { dispatcher, assign, visit } = await newCarrier(server.url);
	const { stops } = await assign({ reference: '=SUM(1,"2")' });
	await assign();
	await visit(stops[0], "2026-03-08T07:00:00Z", "2026-03-08T09:07:00Z");

	const [pickup, delivery, ...others] = await readCsv(dispatcher, "stops.csv?status=active");
	assert.deepEqual(
		[pickup.Reference, pickup.Arrived, pickup.Departed, pickup["Arrival source"], pickup["Minutes on site"]],
		[`'=SUM(1,"2")`, "2026-03-08 01:00:00", "2026-03-08 04:07:00", "GPS", "127"],
	);
	assert.deepEqual([delivery.Facility, delivery.Arrived, others], ["Redbud Grocers DC", "", []]);
	const loads = await readCsv(dispatcher, "loads.csv?q=sum");
	assert.deepEqual(
		loads.map(row => [row.Status, row["Detention dollars"]]),
		[["Active", "15.00"]],
	);
});
