import { at } from "@docktally/rules/tests/loadFixtures";
import { pretendPhone, usualLoad } from "./pretendPhone";

const ARRIVED = "first arrive 08:00:00 gps";
const DEPARTED = "first depart 10:00:00 gps";

async function pending(allowed) {
	const phone = pretendPhone({ withReminders: true });
	Object.assign(phone.system.allowed, allowed);
	phone.server.loads.push(usualLoad());
	await phone.at("06:00", 40_000).open();
	return phone;
}

async function arrive(phone, [before, entry, later] = ["07:59", "08:00", "08:04"]) {
	await phone.at(before, 900).fix();
	await phone.at(entry, 50).enter();
	await phone.at(later, 50).fix();
	return phone;
}

const parked = async () => arrive(await pending());
const shown = (phone, words) => phone.tray.filter(({ title }) => words.test(title));

test("Scenario 1: Replayed Exit", async () => {
	const phone = await pending();
	for (const time of ["07:00", "07:05", "07:10"]) await phone.at(time, 40_000).open();
	expect(phone.steps()).toEqual([]);
	await arrive(phone);
	expect(phone.steps()).toEqual([ARRIVED]);
});

test("Scenario 2: Repeated Enter", async () => {
	const phone = await pending();
	phone.server.network = "offline";
	await arrive(phone);
	await phone.at("08:05", 50).tap("first", "checkIn");
	phone.at("09:15", 50).kill();
	phone.server.network = "online";
	await Promise.all([phone.enter(), phone.enter()]);
	expect(phone.steps()).toEqual([ARRIVED, "first checkIn 08:05:00 manual"]);
	expect(phone.server.refusals).toEqual([]);
});

test("Scenario 3: Already inside", async () => {
	const phone = pretendPhone();
	phone.system.replaysFences = false;
	phone.server.loads.push(usualLoad());
	await phone.at("08:00", 120).open();
	for (const time of ["08:05", "08:10"]) await phone.at(time, 120).fix();
	expect(phone.server.events).toMatchObject([
		{ kind: "arrive", at: at("08:00"), source: "gps", estimated: true },
	]);
});

test("Scenario 4: False Enter", async () => {
	const phone = await pending();
	await phone.at("07:30", 200, { accuracy: 3000 }).enter();
	expect(await phone.app.currentLoads()).toMatchObject([{ status: "assigned" }]);
	for (const time of ["07:31", "07:36"]) await phone.at(time, 4000).fix();
	expect(phone.steps()).toEqual([]);
});

test("Scenario 5: False Exit", async () => {
	const phone = await parked();
	for (let minute = 0; minute < 10; minute++) {
		await phone.at(`09:0${minute}:00`).exit();
		await phone.at(`09:0${minute}:20`).enter();
	}
	await phone.at("09:30").exit("first", 0);
	await phone.at("09:40", 50).fix();
	expect(phone.steps()).toEqual([ARRIVED]);
});

test("Scenario 6: Repeated Exit", async () => {
	const phone = await parked();
	await phone.at("10:00", 330).exit();
	await phone.at("10:02", 1500).exit();
	await phone.at("10:04", 3000).exit();
	expect(phone.steps()).toEqual([ARRIVED, DEPARTED]);
});

test("Scenario 7: Asleep during the debounce", async () => {
	const phone = await parked();
	await phone.at("10:00", 350).exit();
	phone.kill();
	await phone.at("10:45", 50_000).open();
	expect(phone.steps()).toEqual([ARRIVED, DEPARTED]);
	phone.kill();
	await phone.at("10:50", 55_000).open();
	expect(shown(phone, /BOL/)).toHaveLength(1);
});

test("Scenario 8: No Exit at all", async () => {
	const phone = await parked();
	await phone.at("10:00", 340).fix();
	await phone.at("10:02", 1500).fix();
	await phone.at("10:04", 3000).fix();
	expect(phone.steps()).toEqual([ARRIVED, DEPARTED]);
	expect(phone.system.fences()).toMatchObject([{ identifier: "second", radius: 300 }]);
});

test("Scenario 9: Driving past", async () => {
	const phone = await pending();
	await phone.at("07:00:00", 500).fix();
	await phone.at("07:00:20", 250).enter();
	expect(await phone.app.currentLoads()).toMatchObject([{ status: "active", events: [{ held: true }] }]);
	await phone.at("07:00:40", -500).fix();
	await phone.at("07:04", -5000).fix();
	expect(await phone.app.currentLoads()).toMatchObject([{ status: "assigned", events: [] }]);
	await arrive(phone);
	expect(phone.steps()).toEqual([ARRIVED]);
});

test("Scenario 10: Late delivery", async () => {
	const phone = await pending();
	await phone.at("08:14", 60).batch({ "07:58": 900, "08:00": 250, "08:03": 60, "08:12": 60 });
	await phone.enter();
	expect(phone.steps()).toEqual([ARRIVED]);
	expect(shown(phone, /check(ed)? in/i)).toHaveLength(1);
});

test("Scenario 11: The old fence", async () => {
	const phone = await parked();
	await phone.at("10:04", 3000).batch({ "10:00": 340, "10:04": 3000 });
	await phone.at("10:06", 5000).enter("first");
	await phone.exit("first");
	expect(phone.steps()).toEqual([ARRIVED, DEPARTED]);
	expect(await phone.app.currentLoads()).toMatchObject([
		{ stops: [{ status: "departed" }, { status: "pending" }] },
	]);
});

test("Scenario 12: Approximate, then revoked", async () => {
	const phone = await pending({ precise: false });
	expect(phone.app.trackingStore.getState().status).toBe("approximate");
	await phone.at("08:00", 1200, { accuracy: 3000 }).tap("first", "arrive");
	expect(phone.steps()).toEqual(["first arrive 08:00:00 manual"]);
	expect(phone.system.tasks.size).toBe(2);

	Object.assign(phone.system.allowed, { foreground: false, background: false });
	Object.assign(phone.server.loads[0], { status: "cancelled", cancelledAt: at("09:05") });
	await phone.at("09:05").open();
	expect(phone.system.tasks.size).toBe(0);
});

test("Scenario 13: Stuck offline", async () => {
	const phone = await parked();
	phone.server.network = "offline";
	await phone.at("08:05", 50).tap("first", "checkIn");
	phone.server.network = "online";
	await phone.at("09:31", 50).open();
	expect(phone.steps()).toEqual([ARRIVED, "first checkIn 08:05:00 manual"]);
});

test("Scenario 15: Time zone change", async () => {
	const offset = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(360);
	const phone = await arrive(await pending(), ["13:59", "14:00", "14:04"]);
	offset.mockReturnValue(300);
	await phone.at("16:07", 340).exit();
	await phone.at("16:11", 3000).fix();
	offset.mockRestore();
	expect(await phone.app.currentLoads()).toMatchObject([
		{ detentionMinutesTotal: 15, detentionCentsTotal: 1500 },
	]);
});
