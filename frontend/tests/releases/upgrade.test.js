import { readdirSync, readFileSync } from "node:fs";
import { at } from "@docktally/rules/tests/loadFixtures";
import { fixAt, stepLine, stopAt } from "@docktally/rules/tests/trackFixtures";
import { paperworkPhone } from "../paperwork/paperworkPhone";

const fixtureNames = readdirSync(__dirname).filter(name => name.endsWith(".json"));

describe.each(fixtureNames)("the storage in %s", fixtureName => {
	let phone, load, app;

	beforeEach(async () => {
		const { storage, files } = JSON.parse(readFileSync(`${__dirname}/${fixtureName}`));
		phone = paperworkPhone();
		for (const [key, value] of Object.entries(storage)) phone.storage.set(key, JSON.stringify(value));
		phone.files = new Map(Object.entries(files));
		load = phone.server.assignLoad("ana");
		load.stops[0].facility = stopAt("Magnolia", 0).facility;
		await phone.waitUntil("12:04");
		app = phone.launch();
	});

	test("shows its loads offline, with the unsent steps applied", async () => {
		expect(await app.getLoads()).toMatchObject([
			{ reference: "RF-1", stops: [{ status: "checkedIn" }, { status: "pending" }] },
			{ reference: "RF-2", status: "cancelled" },
		]);
	});

	test("sends its steps with their original times", async () => {
		await app.sync();
		expect(phone.server.events.map(stepLine)).toEqual([
			"RF-1-pickup arrive 08:01:00 gps",
			"RF-1-pickup checkIn 08:05:00 manual",
		]);
	});

	test("uploads its photo", async () => {
		await app.sync();
		expect(load.documents).toMatchObject([{ type: "BOL", takenAt: at("08:05") }]);
	});

	test("keeps its refused step", async () => {
		await app.sync();
		const { entries } = await require("../../stores/outboxStore").outboxStore.read();
		expect(entries).toMatchObject([{ refusal: "The load was cancelled before this step." }]);
	});

	test("dates a missed exit from its last stored fix", async () => {
		await app.trackFixes([fixAt("12:00", 90_000), fixAt("12:04", 95_000)]);
		expect(stepLine(phone.server.events.at(-1))).toBe("RF-1-pickup depart 09:00:00 estimated");
	});
});
