import assert from "node:assert/strict";
import { test } from "node:test";
import { scopeOf } from "../../models/scope.js";
import { editFacilities } from "../../services/facilities/facilityEdits.js";
import { createFacilities } from "../../services/facilities/facilityService.js";
import { MAGNOLIA, minutesAgo, newCarrier } from "../support/carrier.js";
import { waitUntil } from "../support/waitUntil.js";
import { listen } from "../support/listen.js";
import { testServer } from "../support/testServer.js";

const server = await testServer();
const { dispatcher, driver, assign, step, visit } = await newCarrier(server.url);
const other = await newCarrier(server.url);

const add = fields => dispatcher.post("/facilities", { ...MAGNOLIA, name: "Depot", ...fields });
const edit = (facility, fields) => dispatcher.put(`/facilities/${facility.id}`, { ...facility, ...fields });
const loadAt = ({ id }, fields) => assign({ stops: [{ type: "pickup", facilityId: id, ...fields }] });
const reread = load => dispatcher.get(`/loads/${load.id}`);
const names = async query =>
	(await dispatcher.get(`/facilities?${new URLSearchParams(query)}`)).items.map(item => item.name);

test("a facility reads the same when added, read, listed and on a load", async () => {
	const facility = await add({ name: "Quayside" });
	assert.deepEqual([facility.radiusM, facility.timeZone], [300, "America/Chicago"]);
	assert.deepEqual(await dispatcher.get(`/facilities/${facility.id}`), facility);
	assert.deepEqual((await dispatcher.get("/facilities?q=quay")).items, [facility]);
	assert.deepEqual((await loadAt(facility)).stops[0].facility, facility);
	assert.deepEqual(await edit(facility), facility);
});

test("search forgives spelling and order, and follows an edit", async () => {
	const facility = await add({ name: "Peña Produce", address: "880 W Produce Row, Nogales, AZ 85621" });
	for (const q of ["PENA", "roduc", "880 West Produce Row, Nogales, Arizona 85621-1234", "nogales pe"]) {
		assert.deepEqual(await names({ q }), ["Peña Produce"], q);
	}
	for (const q of ["%", "880 East Produce Row"]) assert.deepEqual(await names({ q }), [], q);
	await edit(facility, { name: "Sonora Fresh" });
	assert.deepEqual([await names({ q: "pena" }), await names({ q: "sonora" })], [[], ["Sonora Fresh"]]);
});

test("a guess stays on the list of pins to place until it is moved", async () => {
	const guess = {
		...(await add({ name: "Guess", approximate: true, radiusM: 500 })),
		approximate: undefined,
		radiusM: undefined,
	};
	await edit(guess, { name: "Still a guess" });
	assert.deepEqual(await names({ approximate: true }), ["Still a guess"]);
	assert.deepEqual(await dispatcher.get("/facilities/pins-to-place"), { count: 1 });
	const placed = await edit(guess, { lat: 35 });
	assert.deepEqual([placed.approximate, placed.radiusM, placed.fenceVersion], [false, 500, 1]);
	assert.deepEqual(await names({ approximate: true }), []);
});

test("an edit changes no stop that a truck has reached", async () => {
	const facility = await add();
	const planned = { appointmentAt: minutesAgo(300) };
	const finished = await visit((await loadAt(facility, planned)).stops[0], minutesAgo(310), minutesAgo(100));
	const waiting = await step((await loadAt(facility, planned)).stops[0], "arrive", minutesAgo(50));
	await edit(facility, { name: "Moved", address: "Dayton, OH", lat: 39.8, lon: -84.15, radiusM: 900 });
	assert.deepEqual([await reread(finished), await reread(waiting)], [finished, waiting]);

	const { events, stops } = await step(waiting.stops[0], "depart", minutesAgo(5));
	assert.deepEqual(stops[0].facility, facility);
	assert.deepEqual(events[1].fence, events[0].fence);
});

test("a late arrival is recorded against the fence that the phone watched", async () => {
	const facility = await add();
	const { stops } = await loadAt(facility);
	await edit(facility, { radiusM: 400 });
	await edit(facility, { lat: 35.1, radiusM: 800 });
	const load = await step(stops[0], "arrive", minutesAgo(30), { fenceVersion: 1 });
	assert.deepEqual(load.stops[0].facility, { ...facility, radiusM: 400, fenceVersion: 1 });
	assert.equal(load.events[0].fence.radiusM, 400);
});

test("edits that race each keep the fence before them", async () => {
	const facility = await add();
	const saved = await Promise.all([400, 500, 600, 700].map(radiusM => edit(facility, { radiusM })));
	assert.deepEqual(saved.map(({ fenceVersion }) => fenceVersion).sort(), [1, 2, 3, 4]);
});

test("a new name reaches open apps, and a moved fence is also pushed to the driver", async t => {
	await server.sql("UPDATE users SET push_token = 'phone' WHERE id = $1", [driver.user.id]);
	const facility = await add();
	const load = await loadAt(facility);
	const { changed } = await listen(t, driver);
	await edit(facility, { name: "Renamed" });
	await waitUntil(() => changed.includes(load.id));
	const renamed = await reread(load);
	assert.deepEqual([renamed.stops[0].facility.name, renamed.revision], ["Renamed", 1]);
	assert.ok(renamed.updatedAt > load.updatedAt);

	await edit(facility, { radiusM: 600 });
	await waitUntil(() => server.pushes.some(push => push.title === `Load ${load.reference} changed`));
	assert.equal((await reread(load)).revision, 2);
});

test("8:00 to 10:00 stays so when a pin is placed across a zone line", async () => {
	const guess = await add({ lat: 32.47, lon: -85.2, approximate: true });
	const load = await loadAt(guess, {
		appointmentAt: "2027-01-12T08:00:00-06:00",
		appointmentEndAt: "2027-01-12T10:00:00-06:00",
	});
	const placed = await edit(guess, { lon: -84.9, approximate: false });
	assert.deepEqual([guess.timeZone, placed.timeZone], ["America/Chicago", "America/New_York"]);
	const [stop] = (await reread(load)).stops;
	assert.deepEqual(
		[stop.appointmentAt, stop.appointmentEndAt],
		["2027-01-12T13:00:00.000Z", "2027-01-12T15:00:00.000Z"],
	);
});

test("only its own company reaches a facility, and removes it only while it is on no load", async () => {
	const [unused, used] = [await add(), await add()];
	await loadAt(used);
	const status = async (who, method, { id }, body) =>
		(await who.send(method, `/facilities/${id}`, body)).status;
	assert.equal(await status(other.dispatcher, "PUT", unused, MAGNOLIA), 404);
	assert.equal(await status(other.dispatcher, "DELETE", unused), 404);
	assert.equal(await status(dispatcher, "DELETE", used), 409);
	assert.equal(await status(dispatcher, "DELETE", unused), 204);
	assert.equal(await status(dispatcher, "GET", unused), 404);
});

test("many facilities are added and edited in order, all or none", async () => {
	const scope = scopeOf({ companyId: other.facilities[0].companyId });
	const inputs = Array.from({ length: 600 }, (_, index) => ({
		...MAGNOLIA,
		name: `Store ${index}`,
		radiusM: 300,
		approximate: false,
	}));
	const moves = (await createFacilities(scope, inputs)).map(({ id }) => ({ id, lon: -84 }));
	await assert.rejects(editFacilities(scope, [...moves.map(({ id }) => ({ id, lon: -100 })), await add()]), {
		status: 404,
	});
	assert.deepEqual(
		(await editFacilities(scope, moves)).map(({ name, timeZone, fenceVersion }) => [
			name,
			timeZone,
			fenceVersion,
		]),
		inputs.map(({ name }) => [name, "America/New_York", 1]),
	);
});
