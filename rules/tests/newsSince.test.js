import assert from "node:assert/strict";
import { test } from "node:test";
import { loadNews } from "../loadNews.js";
import { loadSummary, newsSince } from "../newsSince.js";
import { at, makeLoad, makeStop } from "./loadFixtures.js";

const stops = [makeStop("stop", { facility: { name: "Magnolia", address: "Olive Branch, MS" } })];
const load = makeLoad({ revision: 1, stops });

const titles = (before, loads) => newsSince(before && before.map(loadSummary), loads).map(news => news.title);

test("each kind of change is news, and the driver's own progress is not", () => {
	assert.deepEqual(titles([], [load]), ["New load RF-1"]);
	assert.deepEqual(titles([load], [{ ...load, revision: 2 }]), ["Load RF-1 changed"]);
	assert.deepEqual(titles([load], [{ ...load, revision: 2, status: "cancelled" }]), [
		"Load RF-1 was cancelled",
	]);
	assert.deepEqual(newsSince([loadSummary(load)], []), [loadNews("removed", load)]);
	assert.deepEqual(titles([load], [{ ...load, status: "completed" }]), []);
	assert.deepEqual(titles([{ ...load, status: "completed" }], []), []);
});

test("signing in on a new phone announces only the loads that no phone has fetched", () => {
	const fetched = { ...load, id: "fetched", reference: "RF-2", deliveredAt: at("07:00") };
	const cancelled = { ...load, id: "cancelled", reference: "RF-3", status: "cancelled" };
	assert.deepEqual(titles(null, [load, fetched, cancelled]), ["New load RF-1"]);
});
