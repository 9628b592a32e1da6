import { ms, route, stopAt } from "@docktally/rules/tests/trackFixtures";
import { MINUTE, toIso, toMs } from "@docktally/rules/units";
import * as fc from "fast-check";
import { Platform } from "react-native";
import { loadTo, pretendPhone } from "./pretendPhone";
import { ride } from "./ride";

// Each platform rides its own half of the thousand.
const RUNS = { seed: Platform.OS === "ios" ? 1 : 2, numRuns: 510, endOnFailure: true };
const TICK_MS = 5 * MINUTE;
const LEG = { meters: 30_000, ms: 30 * MINUTE };

const ticks = (min, max) => fc.integer({ min, max }).map(count => count * TICK_MS);
const tickNumber = fc.noBias(fc.nat(30));
const turns = choices => fc.array(choices, { minLength: 1, maxLength: 7 });

const stay = fc.record({ stayMs: ticks(10, 12), taps: fc.nat(2) });

const trips = fc.record({
	stays: fc.oneof({ arbitrary: fc.tuple(stay), weight: 4 }, fc.tuple(stay, stay)),
	kills: fc.array(fc.tuple(tickNumber, fc.noBias(fc.nat(80))), { minLength: 1, maxLength: 2 }),
	networkStates: turns(fc.constantFrom("online", "offline", "dropsResponse")),
	eventDelays: turns(fc.array(ticks(0, 1), { maxLength: 2 })),
});

function cycleThrough(values) {
	let turn = 0;
	return () => values[turn++ % values.length];
}

function planOf(stays) {
	const waypoints = {};
	let time = ms("06:00");
	const reach = (afterMs, meters) => {
		time += afterMs;
		waypoints[toIso(time).slice(11, 19)] = meters;
		return time;
	};
	reach(0, -LEG.meters);
	const visits = stays.map(({ stayMs, taps }, index) => ({
		stop: stopAt(`stop${index}`, index * LEG.meters),
		from: reach(LEG.ms, index * LEG.meters),
		until: reach(stayMs, index * LEG.meters),
		taps: ["checkIn", "atDoor"].slice(0, taps),
	}));
	reach(LEG.ms, stays.length * LEG.meters);
	return { visits, road: route(waypoints) };
}

async function simulateTrip({ visits, road }, { kills, networkStates, eventDelays }) {
	const saved = new Set();
	const onSave = (key, value) =>
		key === "docktally.outbox" && JSON.parse(value).state.entries.forEach(({ event }) => saved.add(event.id));
	const phone = pretendPhone({ onSave });
	phone.server.loads.push(loadTo(...visits.map(visit => visit.stop)));
	await phone.at(road.from, -LEG.meters).open();

	const fuses = new Map(kills);
	async function eachTick(time) {
		const fuse = fuses.get((time - road.from) / TICK_MS);
		if (fuse !== undefined) phone.running().fuse = fuse;
		// The driver taps each step twice over, in case the app died under the first.
		for (const { stop, until, taps } of visits)
			if (time === until - TICK_MS || time === until) for (const kind of taps) await phone.tap(stop.id, kind);
	}
	Object.defineProperty(phone.server, "network", { get: cycleThrough(networkStates) });
	await ride(phone, road, { tickMs: TICK_MS, delaysOfEvent: cycleThrough(eventDelays), eachTick });

	// The day ends with the app open for a few minutes, and a good signal.
	Object.defineProperty(phone.server, "network", { value: "online" });
	phone.running().fuse = Infinity;
	await phone.open();
	for (const minutes of [2, 4])
		await phone.at(road.until + minutes * MINUTE, road.metersAt(road.until)).poll();
	return { ...phone, saved };
}

test("kills, lost signal and lost replies never lose, repeat or reorder a step", async () => {
	const holds = fc.asyncProperty(trips, async trip => {
		const plan = planOf(trip.stays);
		const { server, saved, disk } = await simulateTrip(plan, trip);

		expect({
			received: server.events.map(event => event.id),
			refusals: server.refusals,
			unsent: JSON.parse(disk.get("docktally.outbox")).state.entries,
			status: server.loads[0].status,
		}).toEqual({ received: [...saved], refusals: [], unsent: [], status: "completed" });

		plan.visits.forEach(({ from, until }, index) => {
			const { arrivedAt, departedAt } = server.loads[0].stops[index];
			expect(toMs(arrivedAt)).toBeGreaterThanOrEqual(from);
			expect(toMs(departedAt)).toBeLessThan(until + LEG.ms);
		});
	});
	await fc.assert(holds, RUNS);
});
