import { at } from "@docktally/rules/tests/loadFixtures";
import { placeAt, route, stopAt } from "@docktally/rules/tests/trackFixtures";
import { SECOND } from "@docktally/rules/units";
import { loadTo, pretendPhone, usualLoad } from "./pretendPhone";
import { ride } from "./ride";

async function phoneWith(load = usualLoad()) {
	const phone = pretendPhone();
	phone.server.loads.push(load);
	await phone.at("07:58", -900).open();
	return phone;
}

test("a tap makes a held arrival stand, and each recorded step is announced once", async () => {
	const phone = await phoneWith();
	await phone.at("08:00", -200).enter();
	await phone.at("08:01", -200).tap("first", "checkIn");
	await phone.at("08:06", 3000).batch({ "08:02": 400, "08:06": 3000 });
	await phone.open();
	expect(phone.steps()).toEqual([
		"first arrive 08:00:00 gps",
		"first checkIn 08:01:00 manual",
		"first depart 08:02:00 gps",
	]);
	expect(phone.tray).toMatchObject([{ title: "Departed first", body: "Recorded by GPS at 8:02 AM UTC." }]);
});

test("a batch that comes after a newer fix still dates the arrival", async () => {
	const phone = await phoneWith();
	await phone.at("08:14", 60).enter();
	await phone.batch({ "08:00": -250, "08:03": 60 });
	expect(phone.steps()).toEqual(["first arrive 08:00:00 gps"]);
	expect(phone.tray).toMatchObject([{ title: "Arrived at first" }]);
});

test("tapped steps carry their fix's evidence, and no coordinates", async () => {
	const phone = await phoneWith();
	await phone.at("08:00", -2400, { accuracy: 12, mocked: true }).tap("first", "arrive");
	await phone.at("09:00").tap("first", "depart");
	expect(phone.server.events[0]).toMatchObject({ distanceM: 2400, accuracyM: 12, mocked: true });
	expect(phone.server.events[1]).not.toHaveProperty("distanceM");
	expect(JSON.stringify(phone.server.requests)).not.toMatch(/"(lat|lon)/);
});

test("a guessed pin is not fenced, and the phone then watches where it stood", async () => {
	const phone = await phoneWith(loadTo(stopAt("first", 0, { facility: { approximate: true } })));
	expect([phone.system.tasks.size, phone.system.fixesAsked]).toEqual([0, 0]);
	await phone.at("08:00", 2500).tap("first", "arrive");
	await phone.at("08:15", 2500).fix();
	expect(phone.system.fences()).toMatchObject([{ latitude: placeAt(2500).lat }]);
	await phone.at("10:00", 2900).exit();
	await phone.at("10:04", 6000).fix();
	expect(phone.steps()).toEqual(["first arrive 08:00:00 manual", "first depart 10:00:00 gps"]);
});

test.each([
	[
		"cancelled",
		({ server }) => Object.assign(server.loads[0], { status: "cancelled", cancelledAt: at("08:00") }),
	],
	["taken away", ({ server }) => server.loads.pop()],
	["left by signing out", ({ app }) => app.sessionStore.reset()],
])("once the load is %s, nothing is registered, read or kept", async (name, end) => {
	const phone = await phoneWith();
	await end(phone);
	await phone.open();
	phone.system.fixesAsked = 0;
	await phone.at("08:05", 0).open();
	await phone.poll();
	expect([phone.system.tasks.size, phone.system.fixesAsked]).toEqual([0, 0]);
	expect(phone.disk.get("docktally.track")).not.toContain('"lat"');
});

test("a closed app fences a new load at its next background fix", async () => {
	const phone = await phoneWith();
	phone.server.loads.push({ ...loadTo(stopAt("new", 50_000)), id: "new load" });
	await phone.at("08:15", -900).fix();
	expect(phone.system.fences()).toMatchObject([{ identifier: "first" }, { identifier: "new" }]);
});

test("a background fix still fetches the loads after the clock is set back", async () => {
	const phone = await phoneWith();
	phone.server.loads.push({ ...loadTo(stopAt("new", 50_000)), id: "new load" });
	await phone.at("03:00", -900).fix();
	expect(await phone.app.currentLoads()).toHaveLength(2);
});

test("a fix that takes 10 seconds is still attached to a tapped step", async () => {
	const phone = await phoneWith();
	await phone.at("08:00", 40, { delayMs: 10_100 }).tap("first", "arrive");
	await jest.advanceTimersByTimeAsync(10_100);
	expect(phone.server.events).toMatchObject([{ kind: "arrive", distanceM: 40 }]);
});

test("stored loads that cannot be read are fetched again", async () => {
	const phone = await phoneWith();
	const readValue = phone.disk.get.bind(phone.disk);
	phone.disk.get = key =>
		key === "docktally.loads" ? Promise.reject(new Error("Row too big")) : readValue(key);
	phone.kill();
	await phone.open();
	expect(await phone.app.currentLoads()).toHaveLength(1);
});

test("the server hears of each thing that keeps the phone from tracking, and of its repair", async () => {
	const { system, server, open } = await phoneWith();
	const STATES = {
		background: "foregroundOnly",
		precise: "approximate",
		foreground: "denied",
		services: "servicesOff",
	};
	for (const [permission, tracking] of Object.entries(STATES)) {
		system.allowed[permission] = false;
		await open();
		expect(server.phone).toEqual({ tracking });
		system.allowed[permission] = true;
	}
	system.refusesTasks = true;
	await open();
	expect(server.phone).toEqual({ tracking: "stalled" });
	system.refusesTasks = false;
	await open();
	expect(server.phone).toEqual({ tracking: "on" });
	expect(system.task("options").options.pausesUpdatesAutomatically).toBe(false);
});

test("fences are registered again at a launch and after an error, but not at a wake-up", async () => {
	const phone = await phoneWith();
	phone.system.registrations = 0;
	phone.kill();
	await phone.exit();
	expect(phone.system.registrations).toBe(0);
	await phone.open();
	expect(phone.system.registrations).toBe(1);
	await phone.fenceError();
	await phone.fix();
	expect(phone.system.registrations).toBe(2);
});

test("tracking goes on after the phone's clock is put back", async () => {
	const phone = await phoneWith();
	await phone.at("06:59", -900).fix();
	await phone.at("07:04", 50).batch({ "07:00": 50, "07:04": 50 });
	expect(phone.steps()).toEqual(["first arrive 07:00:00 gps"]);
});

// docs/tracking.md quotes these figures.
test("a 12-hour day asks for frequent fixes only at its four crossings", async () => {
	const phone = pretendPhone();
	phone.server.loads.push(loadTo(stopAt("first", 0), stopAt("second", 400_000)));
	const day = route({
		"06:00": -160_000,
		"07:58": -600,
		"08:00": 0,
		"10:30": 0,
		"10:32": 600,
		"15:28": 399_400,
		"15:30": 400_000,
		"17:30": 400_000,
		"18:00": 420_000,
	});
	await phone.at(day.from, day.metersAt(day.from)).open();
	const delivered = await ride(phone, day, { tickMs: 5 * SECOND });
	expect(phone.steps()).toEqual([
		"first arrive 07:59:00 gps",
		"first depart 10:31:05 gps",
		"second arrive 15:29:00 gps",
		"second depart 17:30:30 gps",
	]);
	expect(phone.system.fixesAsked).toBe(8);
	expect(delivered).toBe({ ios: 263, android: 47 }[phone.system.os]);
});
