import { setImmediate } from "node:timers/promises";
import { makeLoad } from "@docktally/rules/tests/loadFixtures";
import { ms, stepLine, stopAt } from "@docktally/rules/tests/trackFixtures";
import { Platform } from "react-native";
import { startProcess } from "./appProcess";
import { createFakeServer } from "../support/fakeServer";
import { fenceEvent, locationAt, pretendSystem } from "./pretendSystem";

const { OS } = Platform;
const SESSION = { token: "driver", user: { id: "driver", role: "driver", remindersOn: true } };
const MOST_REPLAY_ROUNDS = 10;

// A closed app's timers do not run.
jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "queueMicrotask"] });

let now;
// A spy would keep every one of its millions of calls.
Date.now = () => now;

export const loadTo = (...stops) => makeLoad({ driverId: SESSION.user.id, revision: 1, stops });

export const usualLoad = () => loadTo(stopAt("first", 0), stopAt("second", 80_000, { type: "delivery" }));

/** A signed-in driver's phone. Its disk, tray, system and server outlive the app's process. */
export function pretendPhone(options) {
	jest.clearAllTimers();
	const system = pretendSystem(OS);
	const disk = new Map([["docktally.session", JSON.stringify({ state: SESSION, version: 1 })]]);
	const phone = { system, disk, server: createFakeServer(), tray: [], ...options };

	function running() {
		if (phone.app && !phone.app.isDead()) return phone.app;
		system.replayFences();
		return (phone.app = startProcess(phone));
	}

	function hand(kind, data, error) {
		const task = system.task(kind);
		if (task) running().tasks.get(task.name)({ data, error });
	}

	// Nothing pretend uses a timer, so one turn of the event loop finishes all that can finish.
	async function settle() {
		for (let round = 0; round < MOST_REPLAY_ROUNDS; round++) {
			await setImmediate();
			if (!system.replays.length) return;
			system.replays.splice(0).forEach(event => hand("regions", event));
		}
		throw new Error("The app keeps registering its fences.");
	}

	const settled =
		action =>
		(...values) => {
			action(...values);
			return settle();
		};

	return Object.assign(phone, {
		running,
		steps: () => phone.server.events.map(stepLine),
		kill: () => void (running().fuse = -1),

		/** Sets the time, and what the receiver would say if asked. */
		at(time, meters = null, receiver) {
			now = typeof time === "string" ? ms(time) : time;
			system.receiver = { meters, ...receiver };
			return phone;
		},

		async tap(stopId, kind) {
			const app = running();
			app.takeStep(stopId, kind);
			await settle();
			jest.advanceTimersByTime(app.RENDER_DELAY_MS);
			await settle();
		},

		open: settled(() => running().wakeDriver()),
		poll: settled(() => running().lookAround()),
		enter: settled((stopId = "first") => hand("regions", fenceEvent(stopId, true))),
		exit: settled((stopId = "first", state) => hand("regions", fenceEvent(stopId, false, state))),
		fenceError: settled(() => hand("regions", undefined, { message: "Geofence service is not available" })),
		fix: settled(() => hand("options", { locations: [locationAt(now, system.receiver.meters)] })),
		batch: settled(fixes =>
			hand("options", {
				locations: Object.entries(fixes).map(([clock, meters]) => locationAt(ms(clock), meters)),
			}),
		),
	});
}
