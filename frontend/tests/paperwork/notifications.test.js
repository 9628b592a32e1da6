import { loadNews } from "@docktally/rules/loadNews";
import { at } from "@docktally/rules/tests/loadFixtures";
import { paperworkPhone } from "./paperworkPhone";

const [NEW_LOAD, CHECK_IN, FREE_TIME] = ["New load RF-1", "Have you checked in?", "Free time has ended"];

let phone, server, system, app;

beforeEach(async () => {
	phone = paperworkPhone();
	({ server, notifications: system } = phone);
	app = phone.launch();
	await app.signIn("ana");
});

describe("news of a load", () => {
	test("permission can be asked for, and a push token is saved only where the build has one", async () => {
		expect(await app.device.push.requestPermission()).toBe(true);
		expect([await app.device.push.register(), server.phone]).toEqual([null, {}]);
		system.pushToken = "device-token";
		await app.sync();
		expect(server.phone).toEqual({ pushToken: "device-token" });
	});

	test("each change shows once, across syncs and launches", async () => {
		const [first, second] = [server.assignLoad("ana"), server.assignLoad("ben", "RF-2")];
		for (const change of [
			() => {},
			() => first.revision++,
			() => Object.assign(second, { driverId: "ana", revision: 2 }),
			() => Object.assign(first, { driverId: "ben", revision: 3 }),
			() => Object.assign(second, { status: "cancelled", revision: 3 }),
		]) {
			change();
			await Promise.all([app.sync(), app.sync()]);
			app = phone.launch();
			await app.sync();
		}
		expect(system.alerts).toEqual([
			NEW_LOAD,
			"Load RF-1 changed",
			"New load RF-2",
			"Load RF-1 was reassigned",
			"Load RF-2 was cancelled",
		]);
	});

	test.each([
		["reaches the open app first", () => {}],
		["comes after the sync", () => app.sync()],
		["was shown while the app was closed", () => phone.closeApp()],
	])("there is one notification when the relay's push %s", async (_, beforePush) => {
		const load = server.assignLoad("ana");
		await beforePush();
		await phone.settle(system.receivePush(loadNews("assigned", load)));
		await phone.launch().sync();
		expect(system.alerts).toEqual([NEW_LOAD]);
	});

	test("a tap opens the load, and one that launches the app waits for its screens", async () => {
		const container = { isReady: () => false, addListener: jest.fn(), navigate: jest.fn() };
		phone.closeApp();
		await system.receivePush(loadNews("assigned", server.assignLoad("ana")));
		system.tapLatest();
		app = phone.launch();
		require("../../navigation/navigationRef").navigationRef.current = container;
		await app.sync();
		expect([system.alerts, container.navigate.mock.calls]).toEqual([[NEW_LOAD], []]);

		container.isReady = () => true;
		Object.fromEntries(container.addListener.mock.calls).ready();
		server.assignLoad("ana", "RF-2");
		await app.sync();
		system.tapLatest();
		expect(container.navigate.mock.calls).toEqual([
			["Load", { loadId: "RF-1" }],
			["Load", { loadId: "RF-2" }],
		]);
	});

	test("a background refresh brings news and sends photos, until the driver signs out", async () => {
		const load = server.assignLoad("ana");
		server.network = "offline";
		await app.addBol(load);
		server.network = "online";
		app = phone.launch();
		await phone.wakeApp();
		expect([system.alerts, load.documents.length]).toEqual([[NEW_LOAD], 1]);
		await app.signOut();
		expect(phone.tasks.registered.size).toBe(0);
	});
});

describe("reminders", () => {
	let load, pickup;

	beforeEach(async () => {
		load = server.assignLoad("ana");
		[pickup] = load.stops;
		await app.sync();
		Object.assign(system, { alerts: [], tray: new Map() });
		server.network = "offline";
	});

	test("all three come on time with no signal, once each, and leave the tray when they are dealt with", async () => {
		await app.step(pickup, "arrive");
		phone.closeApp();
		await phone.waitUntil("08:09:59");
		expect(system.alerts).toEqual([]);
		await phone.waitUntil("10:00");
		app = phone.launch();
		await app.sync();
		await app.step(pickup, "depart");
		await phone.waitUntil("10:30");
		await app.addBol(load);
		expect([system.alerts, system.tray.size]).toEqual([[CHECK_IN, FREE_TIME, "Add the BOL for RF-1"], 0]);
	});

	test("a check-in, a departure and a queued photo each withdraw theirs", async () => {
		for (const kind of ["arrive", "checkIn", "depart"]) await app.step(pickup, kind);
		await app.addBol(load);
		await phone.waitUntil("23:00");
		expect(system.alerts).toEqual([]);
	});

	test.each([
		["turning them off", () => app.signIn("ana", { remindersOn: false })],
		["signing out", () => app.signOut()],
		[
			"a cancellation",
			() => {
				Object.assign(load, { status: "cancelled", cancelledAt: at("08:00"), revision: 2 });
				server.network = "online";
				return app.sync();
			},
		],
	])("%s withdraws them all", async (_, end) => {
		await app.step(pickup, "arrive");
		expect(system.scheduled.size).toBe(2);
		await end();
		await phone.launch().sync();
		expect(system.scheduled.size).toBe(0);
	});

	test("an overdue one shows at once and never again", async () => {
		await app.step(pickup, "arrive", { at: at("07:46") });
		await app.signIn("ana", { remindersOn: false });
		await phone.launch().signIn("ana");
		expect(system.alerts).toEqual([CHECK_IN]);
	});

	test("those that a force stop dropped come back at the next launch, a missed one at once", async () => {
		await app.step(pickup, "arrive");
		system.forceStop();
		await phone.waitUntil("09:00");
		await phone.launch().sync();
		expect(system.alerts).toEqual([CHECK_IN]);
		await phone.waitUntil("10:00");
		expect(system.alerts).toEqual([CHECK_IN, FREE_TIME]);
	});
});
