import { randomUUID } from "node:crypto";
import { quietServices } from "../support/quietServices";

// These hold no state, so every process shares one copy and starts the sooner.
const STATELESS = [
	...["zustand", "zustand/middleware", "zustand/vanilla", "p-limit"],
	...["units", "stopOrder"].map(name => `@docktally/rules/${name}`),
	...["fixes", "plan", "stepNews", "steps", "track", "watches"].map(
		name => `@docktally/rules/tracker/${name}`,
	),
];
for (const name of STATELESS) {
	const module = require(name);
	jest.doMock(name, () => module);
}

const never = () => new Promise(() => {});

/**
 * Loads the app's real code afresh, as a new process does. Every call out of it can be its last: with
 * `fuse` set, it dies that many steps later, before or after the call has had its effect.
 */
export function startProcess({ system, server, disk, tray, withReminders, onSave }) {
	const app = { tasks: new Map(), fuse: Infinity, isDead: () => app.fuse < 0 };
	const mortal =
		call =>
		(...values) => {
			if (--app.fuse < 0) return never();
			const answer = new Promise(resolve => resolve(call(...values)));
			return --app.fuse < 0 ? answer.then(never, never) : answer;
		};
	const native = calls =>
		Object.fromEntries(
			Object.entries(calls).map(([name, call]) => [name, typeof call === "function" ? mortal(call) : call]),
		);

	function setItem(key, value) {
		disk.set(key, value);
		onSave?.(key, value);
	}

	const modules = {
		"@react-native-async-storage/async-storage": native({ getItem: key => disk.get(key) ?? null, setItem }),
		"expo-location": native(system.location),
		"expo-task-manager": {
			...native(system.taskManager),
			defineTask: (name, task) => app.tasks.set(name, task),
		},
		"expo-crypto": { randomUUID },
		"react-native": { Platform: { OS: system.os }, AppState: { addEventListener() {} } },
		axios: { create: () => native({ request: server.handleRequest }) },
		"../../navigation/navigationRef": { navigationRef: { addListener() {} } },
	};
	jest.resetModules();
	for (const [name, module] of Object.entries(modules)) jest.doMock(name, () => module);

	Object.assign(require("../../services/device").device, quietServices, {
		location: require("../../services/device/location").location,
		push: { ...quietServices.push, ...native({ show: message => tray.push(message) }) },
	});
	require("../../services/tracking/setUpTracking").setUpTracking();
	if (withReminders) require("../../services/notifications/setUpNotifications").setUpNotifications();

	return Object.assign(app, {
		...require("../../services/driver/currentLoads"),
		...require("../../services/driver/takeStep"),
		...require("../../services/driver/wakeDriver"),
		...require("../../services/tracking/follow"),
		...require("../../stores/sessionStore"),
		...require("../../stores/trackStore"),
	});
}
