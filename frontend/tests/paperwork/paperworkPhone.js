import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { at } from "@docktally/rules/tests/loadFixtures";
import { toMs } from "@docktally/rules/units";
import { fakeNotifications } from "./fakeNotifications";
import { fakeFileSystem, fakeImageManipulator, fakeImagePicker } from "./fakePhotoModules";
import { createFakeServer } from "../support/fakeServer";

// The fakes use no timers, so a few turns of the event loop finish whatever can finish.
async function settled(work) {
	const result = await work;
	for (let turn = 0; turn < 10; turn++) await setImmediate();
	return result;
}

function createFakeModules(phone) {
	const { server, storage, tasks } = phone;
	return {
		axios: { create: () => ({ request: server.handleRequest }) },
		"@react-native-async-storage/async-storage": {
			getItem: async key => storage.get(key) ?? null,
			setItem: async (key, value) => void storage.set(key, value),
		},
		"expo-crypto": { randomUUID },
		"expo-file-system": fakeFileSystem(phone, server),
		"expo-image-picker": fakeImagePicker(phone),
		"expo-image-manipulator": fakeImageManipulator(phone),
		"expo-notifications": phone.notifications.module,
		"expo-task-manager": { defineTask: (name, task) => tasks.defined.set(name, task) },
		"expo-background-task": {
			BackgroundTaskStatus: { Available: 2 },
			BackgroundTaskResult: { Success: 1, Failed: 2 },
			getStatusAsync: async () => 2,
			registerTaskAsync: async name => void tasks.registered.add(name),
			unregisterTaskAsync: async name => void tasks.registered.delete(name),
		},
	};
}

/** Loads the app's real photo, push and queue code afresh, as a new process does. */
function launchApp(phone) {
	jest.resetModules();
	for (const [name, fake] of Object.entries(createFakeModules(phone))) jest.doMock(name, () => fake);
	phone.notifications.setAppOpen(true);
	const device = Object.assign(require("../../services/device").device, {
		apiUrl: "https://docktally.test",
		...require("../../services/device/photos"),
		...require("../../services/device/push"),
		...require("../../services/device/backgroundRefresh"),
	});
	require("../../services/uploads/setUpUploads").setUpUploads();
	require("../../services/notifications/setUpNotifications").setUpNotifications();

	const { currentLoads } = require("../../services/driver/currentLoads");
	const { queueStep } = require("../../services/driver/outbox");
	const { syncDriver } = require("../../services/driver/sync");
	const { recordSteps } = require("../../services/tracking/recordSteps");
	const { pickPhoto } = require("../../services/uploads/photoQueue");
	const { retryPhoto } = require("../../services/uploads/sendPhotos");
	const { sessionStore } = require("../../stores/sessionStore");
	const { documentsOf, uploadsOf, uploadsStore } = require("../../stores/uploadsStore");
	const sync = () => settled(syncDriver());

	return {
		device,
		sync,
		session: sessionStore.getState,
		signIn: (id, fields) =>
			sessionStore
				.update({ token: id, user: { id, role: "driver", remindersOn: true, ...fields } })
				.then(sync),
		signOut: () => sessionStore.reset().then(sync),
		step: (stop, kind, fields) =>
			queueStep({ stopId: stop.id, kind, source: "manual", ...fields }).then(sync),
		getLoads: currentLoads,
		trackFixes: fixes => recordSteps(fixes).then(sync),
		addBol: load => pickPhoto("camera", { load, stop: load.stops[0], type: "BOL" }).then(sync),
		retry: ({ id }) => settled(retryPhoto(id)),
		unsent: ({ id }) =>
			documentsOf(
				{ id, documents: [] },
				uploadsOf(uploadsStore.getState().entries, sessionStore.getState().user),
			),
	};
}

/** A phone at 08:00 UTC. Its disk, tray and server outlive each `launch()`. */
export function paperworkPhone() {
	const clock = jest.spyOn(Date, "now").mockReturnValue(toMs(at("08:00")));
	const phone = {
		server: createFakeServer(),
		notifications: fakeNotifications(),
		storage: new Map(),
		files: new Map(),
		tasks: { defined: new Map(), registered: new Set() },
		documentFolder: "file:///version-1/documents",
		nextPhoto: { format: "heic", width: 4032, height: 3024 },
		unreleased: 0,
		newId: randomUUID,
		launch: () => launchApp(phone),
		settle: settled,
		closeApp: () => phone.notifications.setAppOpen(false),
		wakeApp: () => Promise.all([...phone.tasks.registered].map(name => phone.tasks.defined.get(name)({}))),

		waitUntil(time) {
			clock.mockReturnValue(toMs(at(time)));
			return phone.notifications.fireDue();
		},
	};
	return phone;
}
