import { placeAt } from "@docktally/rules/tests/trackFixtures";
import { metersBetween } from "@docktally/rules/tracker/fixes";

const ENUMS = {
	Accuracy: { Balanced: 3, High: 4 },
	GeofencingEventType: { Enter: 1, Exit: 2 },
	GeofencingRegionState: { Unknown: 0, Inside: 1, Outside: 2 },
};

export function locationAt(timestamp, meters, accuracy = 10, mocked = false) {
	const { lat, lon } = placeAt(meters);
	return { timestamp, mocked, coords: { latitude: lat, longitude: lon, accuracy, speed: 0 } };
}

export const fenceEvent = (identifier, inside, state = inside ? 1 : 2) => ({
	eventType: inside ? 1 : 2,
	region: { identifier, state },
});

/** The location side of iOS or Android, which outlives the app's process. `meters` is null with no fix to be had. */
export function pretendSystem(os) {
	const system = {
		os,
		allowed: { services: true, foreground: true, background: true, precise: true },
		receiver: { meters: null },
		tasks: new Map(),
		replays: [],
		replaysFences: true,
		fixesAsked: 0,
		registrations: 0,
		task: kind => [...system.tasks.values()].find(task => task[kind]),
		fences: () => system.task("regions")?.regions ?? [],
		isInside: ({ latitude, longitude, radius }) =>
			metersBetween(placeAt(system.receiver.meters), { lat: latitude, lon: longitude }) <= radius,
		replayFences() {
			if (!system.replaysFences || system.receiver.meters === null) return;
			system.replays.push(
				...system.fences().map(region => fenceEvent(region.identifier, system.isInside(region))),
			);
		},
	};

	function start(name, task) {
		if (!system.allowed.background || system.refusesTasks)
			throw new Error("Not authorized to use background location");
		system.tasks.set(name, { name, ...task });
	}

	system.location = {
		...ENUMS,
		hasServicesEnabledAsync: () => system.allowed.services,
		getBackgroundPermissionsAsync: () => ({ granted: system.allowed.background }),
		getForegroundPermissionsAsync() {
			const [rough, precise] = os === "ios" ? ["reduced", "full"] : ["coarse", "fine"];
			return {
				granted: system.allowed.foreground,
				[os]: { accuracy: system.allowed.precise ? precise : rough },
			};
		},
		startLocationUpdatesAsync: (name, options) => start(name, { options }),
		startGeofencingAsync(name, regions) {
			if (!regions.length) throw new Error("Regions array cannot be empty");
			start(name, { regions });
			system.registrations += 1;
			system.replayFences();
		},
		async getCurrentPositionAsync() {
			const { meters, accuracy, mocked, delayMs } = system.receiver;
			system.fixesAsked += 1;
			if (meters === null) throw new Error("Current location is unavailable");
			if (delayMs) await new Promise(resolve => setTimeout(resolve, delayMs));
			return locationAt(Date.now(), meters, accuracy, mocked);
		},
	};

	system.taskManager = {
		isTaskRegisteredAsync: name => system.tasks.has(name),
		unregisterTaskAsync(name) {
			if (!system.tasks.delete(name)) throw new Error("Task not found");
		},
	};
	return system;
}
