// Run by `npm run save-phone-fixture -w frontend` before a release. The file that it writes is never edited.
import { writeFileSync } from "node:fs";
import { fixAt, stopAt } from "@docktally/rules/tests/trackFixtures";
import { version } from "../../package.json";
import { paperworkPhone } from "../paperwork/paperworkPhone";

test(`saves the storage of an offline phone as ${version}.json`, async () => {
	const phone = paperworkPhone();
	const { server } = phone;
	const load = server.assignLoad("ana");
	const [pickup] = load.stops;
	pickup.facility = stopAt("Magnolia", 0).facility;
	const cancelledLoad = server.assignLoad("ana", "RF-2");
	const app = phone.launch();
	await app.signIn("ana");

	Object.assign(cancelledLoad, { status: "cancelled", cancelledAt: "2027-01-05T07:00:00.000Z", revision: 2 });
	await app.step(cancelledLoad.stops[0], "arrive");

	server.network = "offline";
	for (const [time, meters] of Object.entries({ "08:00": 900, "08:01": 50, "08:05": 50 })) {
		await phone.waitUntil(time);
		await app.trackFixes([fixAt(time, meters)]);
	}
	await app.step(pickup, "checkIn");
	await app.addBol(load);
	await phone.waitUntil("09:00");
	await app.trackFixes([fixAt("09:00", 50)]);
	app.device.location = { status: async () => "on", setFences() {}, setPace() {}, currentFix: () => null };
	await require("../../services/tracking/follow").follow();
	await require("../../stores/signOutStore").signOutStore.update({ tokens: ["ben"] });
	await require("../../stores/primerStore").primerStore.update({ seen: true });
	await require("../../stores/appearanceStore").appearanceStore.update({ scheme: "dark" });

	expect([server.refusals.length, server.events.length, app.unsent(load).length]).toEqual([1, 0, 1]);
	const fixture = {
		storage: Object.fromEntries([...phone.storage].map(([key, value]) => [key, JSON.parse(value)])),
		files: Object.fromEntries([...phone.files].filter(([uri]) => uri.startsWith(phone.documentFolder))),
	};
	writeFileSync(`${__dirname}/${version}.json`, JSON.stringify(fixture));
});
