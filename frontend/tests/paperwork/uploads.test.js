import { at } from "@docktally/rules/tests/loadFixtures";
import { paperworkPhone } from "./paperworkPhone";

let phone, server, load, app;

beforeEach(async () => {
	phone = paperworkPhone();
	({ server } = phone);
	load = server.assignLoad("ana");
	app = phone.launch();
	await app.signIn("ana");
});

test("Scenario 14: A photo outlives an update", async () => {
	server.network = "offline";
	await app.addBol(load);

	const outsideCache = [...phone.files].filter(([uri]) => !uri.includes("/cache/"));
	phone.files = new Map(outsideCache.map(([uri, file]) => [uri.replace("version-1", "version-2"), file]));
	phone.documentFolder = "file:///version-2/documents";
	await phone.waitUntil("12:00");
	Object.assign(server, {
		network: "online",
		beforeUpload: () => [500, { message: "Something went wrong." }],
	});
	app = phone.launch();
	await app.sync();
	expect(app.unsent(load)).toMatchObject([{ uploadState: "failed", failure: { status: 500 } }]);

	server.beforeUpload = null;
	await app.retry(app.unsent(load)[0]);
	expect([...server.photos.values()]).toEqual([{ format: "jpeg", width: 2000, height: 1500 }]);
	expect(load.documents).toMatchObject([{ type: "BOL", takenAt: at("08:00") }]);
	expect([app.unsent(load), phone.files.size, phone.unreleased]).toEqual([[], 0, 0]);
});

test("an upright photo shrinks by its height, a small one is not enlarged, and cancelling adds none", async () => {
	for (const photo of [{ width: 3024, height: 4032 }, { width: 800, height: 600 }, null]) {
		phone.nextPhoto = photo && { format: "png", ...photo };
		await app.addBol(load);
	}
	expect([...server.photos.values()]).toEqual([
		{ format: "jpeg", width: 1500, height: 2000 },
		{ format: "jpeg", width: 800, height: 600 },
	]);
});

test("a photo taken as the system closed the app reaches its stop at the next launch", async () => {
	phone.closesBehindCamera = true;
	app.addBol(load);
	await phone.settle();
	await phone.launch().sync();
	expect(load.documents).toMatchObject([{ type: "BOL", stopId: load.stops[0].id }]);
});

test("a stuck photo holds up no step", async () => {
	server.beforeUpload = () => new Promise(() => {});
	await app.addBol(load);
	await app.step(load.stops[0], "arrive");
	expect([load.status, app.unsent(load).length]).toEqual(["active", 1]);
});

test("a photo whose reply was lost is sent again as the same document", async () => {
	server.network = "dropsResponse";
	await app.addBol(load);
	server.network = "online";
	await app.sync();
	expect([load.documents.length, app.unsent(load)]).toEqual([1, []]);
});

test("a truck stop's sign-in page is not taken for the server", async () => {
	server.beforeUpload = () => [200, "<html>Free Wi-Fi</html>"];
	await app.addBol(load);
	server.beforeUpload = null;
	await app.sync();
	expect(load.documents).toHaveLength(1);
});

test("a refused photo is kept with its reason, is not sent again by itself, and blocks no other", async () => {
	server.beforeUpload = jest.fn().mockReturnValueOnce([409, { message: "The load is full." }]);
	await app.addBol(load);
	await app.addBol(load);
	expect(server.beforeUpload).toHaveBeenCalledTimes(2);
	expect(app.unsent(load)).toMatchObject([{ failure: { message: "The load is full." } }]);
	expect(load.documents).toHaveLength(1);
});

test("the next account never gets the last one's work, which waits out a 401 for its owner", async () => {
	server.beforeUpload = jest.fn().mockReturnValueOnce([401, { message: "Please sign in again." }]);
	await app.addBol(load);
	expect(app.session().user).toBeNull();
	server.network = "offline";
	await app.signIn("ana");
	await app.step(load.stops[0], "arrive");
	await app.signOut();

	Object.assign(server, { network: "online", requests: [] });
	app = phone.launch();
	await app.signIn("ben");
	expect([app.unsent(load), server.requests]).toEqual([[], [{ userId: "ben", url: "/me/loads" }]]);

	await app.signOut();
	await app.signIn("ana");
	expect([load.stops[0].arrivedAt, load.documents.length]).toEqual([at("08:00"), 1]);
});
