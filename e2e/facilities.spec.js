import { MAGNOLIA } from "../backend/tests/support/carrier.js";
import { button, field, fillIn, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";

const BLANK_TILE = {
	contentType: "image/svg+xml",
	body: `<svg xmlns="http://www.w3.org/2000/svg" style="background: beige"/>`,
};

const map = page => page.getByRole("group", { name: /^Map: / });
const pin = page => map(page).locator(".leaflet-marker-icon");
const circle = page => map(page).locator(".leaflet-overlay-pane path");
const readDegrees = async (page, label) => Number(await field(page, label).inputValue());

/** Returns a `prepare` option that sets a Mapbox token and answers tile requests with `handleTile(route)`. */
const mockTiles = handleTile => async page => {
	await page.route("**/config", route => route.fulfill({ json: { mapboxToken: "pk.test" } }));
	await page.route("https://api.mapbox.com/**", handleTile);
};
const serveTiles = mockTiles(route => route.fulfill(BLANK_TILE));

async function openApproximateFacility({ dispatcher }, open, prepare) {
	const { id } = await dispatcher.post("/facilities", { ...MAGNOLIA, approximate: true });
	return open(dispatcher, `facilities/${id}`, { prepare });
}

test("Acceptance check 3: Facility search", async ({ carrier, open }) => {
	const page = await open(carrier.dispatcher, "facilities");
	const outside = [];
	page.on(
		"request",
		request => request.url().startsWith(carrier.dispatcher.url) || outside.push(request.url()),
	);
	await button(page, "New facility").click();
	await fillIn(page, { Name: "Prairie Paper Mill", Address: "zzyzx qqq" });
	await expect(text(page, "No match")).toBeVisible();
	await button(page, "Add facility").click();
	await expect(text(page, "This is required.")).toHaveCount(2);

	await field(page, "Address").fill("900 N Mingo Rd, Tulsa, OK 74116");
	await expect(page.getByRole("link", { name: /GeoNames/ })).toBeVisible();
	await inspect(page, "facility-search");
	await button(page, /^Tulsa, OK 74116/).click();
	await expect(field(page, "Address")).toHaveValue("900 N Mingo Rd, Tulsa, OK 74116");
	await expect(field(page, "Latitude")).toHaveValue("36.175");
	await expect(field(page, "Longitude")).toHaveValue("-95.8477");
	await expect(map(page)).toHaveAccessibleName("Map: a pin at 36.17500, -95.84770 with a 300 m circle");
	await expect(pin(page)).toBeVisible();
	await expect(circle(page)).toBeVisible();
	await expect(text(page, "This pin is a guess")).toBeVisible();

	await field(page, "Latitude").fill("https://maps.apple.com/?ll=36.1702,-95.8688");
	await field(page, "Longitude").clear();
	await field(page, "Longitude").pressSequentially("-95.8705");
	await button(page, "Add facility").click();
	await expect(button(page, /Prairie Paper Mill/)).toContainText(/36\.17020, -95\.87050C[SD]T300 m/);
	expect(outside).toEqual([]);
});

test("on a map with tiles, a tap places an approximate pin and a drag moves it", async ({
	carrier,
	open,
}) => {
	const page = await openApproximateFacility(carrier, open, serveTiles);
	await expect(text(page, "Tap the dock")).toBeVisible();
	const { x, y, width } = await circle(page).boundingBox();
	await page.mouse.click(x + width, y + width / 2);
	await expect(text(page, "This pin is a guess")).toBeHidden();
	// 300 m east of the approximate pin.
	expect(await readDegrees(page, "Longitude")).toBeCloseTo(-89.781, 3);
	await pin(page).dragTo(map(page), { targetPosition: { x: 100, y: 120 }, steps: 4 });
	await expect.poll(() => readDegrees(page, "Longitude")).toBeLessThan(-89.79);
});

for (const [condition, prepare] of [
	["there is no token", undefined],
	["the tiles fail to load", mockTiles(route => route.abort())],
]) {
	test(`a tap does not place the pin when ${condition}`, async ({ carrier, open }) => {
		const page = await openApproximateFacility(carrier, open, prepare);
		await expect(pin(page)).toBeVisible();
		await map(page).click({ position: { x: 150, y: 120 } });
		await expect(text(page, "This pin is a guess")).toBeVisible();
		expect(await readDegrees(page, "Longitude")).toBe(MAGNOLIA.lon);
	});
}

test("a facility is found, edited over Mapbox's tiles, and removed once unused", async ({
	carrier,
	open,
}) => {
	await carrier.assign({ stops: [{ type: "pickup", facilityId: carrier.facilities[0].id }] });
	const page = await open(carrier.dispatcher, "facilities", { prepare: serveTiles });
	await field(page, "Search facilities").fill("stateline road");
	await expect(button(page, /Redbud/)).toBeHidden();
	await button(page, /Magnolia/).click();
	await expect(map(page).locator("img.leaflet-tile-loaded").first()).toHaveAttribute(
		"src",
		/tiles\/256\/\d+\/\d+\/\d+\?access_token=pk\.test$/,
	);
	await expect(page.getByRole("link")).toHaveText(["© Mapbox", "© OpenStreetMap", "Improve this map"]);
	await inspect(page, "facility-editor");

	await field(page, "Geofence radius").fill("50");
	await button(page, "Save").click();
	await expect(text(page, "Enter at least 100.")).toBeVisible();
	await button(page, "Remove facility").click();
	await button(page, "Remove").click();
	await expect(text(page, "This facility is on a load")).toBeVisible();
	await field(page, "Geofence radius").fill("450");
	await button(page, "Save").click();
	await expect(button(page, /Magnolia/)).toContainText("450 m");

	await field(page, "Search facilities").fill("redbud");
	await button(page, /Redbud/).click();
	await field(page, "Name").fill("About to go");
	await button(page, "Remove facility").click();
	await button(page, "Remove").click();
	await expect(text(page, "No match")).toBeVisible();
});

test("a dispatcher is led through the pins to place", async ({ carrier, open }) => {
	const guess = name => carrier.dispatcher.post("/facilities", { ...MAGNOLIA, name, approximate: true });
	await guess("Bay State Cartons and Corrugated Packaging, North Receiving Annex");
	const delta = await guess("Delta Beverage Depot");
	const page = await open(carrier.dispatcher, "facilities");
	await expect(text(page, "2 pins to place")).toBeVisible();
	await inspect(page, "facilities");

	await button(page, "Place pins").click();
	await expect(button(page, "Save and next")).toBeDisabled();
	await inspect(page, "place-pins");
	await button(page, "Skip").click();
	await expect(text(page, delta.name)).toBeVisible();
	await field(page, "Longitude").fill(`35°01'30"N 89°55'12"W`);
	await button(page, "Save and next").click();
	await expect(text(page, "1 pin left")).toBeVisible();
	expect(await carrier.dispatcher.get(`/facilities/${delta.id}`)).toMatchObject({
		lat: 35.025,
		lon: -89.92,
		approximate: false,
		address: MAGNOLIA.address,
	});

	await button(page, "Go through them").click();
	await field(page, "Latitude").fill("34.99, -89.78");
	await button(page, "Save and next").click();
	await button(page, "Done").click();
	await expect(heading(page, "Facilities")).toBeVisible();
	await expect(button(page, "Place pins")).toBeHidden();
});

test("a facility is added without leaving the load, and its driver gets directions to it", async ({
	carrier,
	open,
}) => {
	const page = await open(carrier.dispatcher, "loads/new");
	const stop = page.getByRole("group", { name: "Stop 1" });
	await fillIn(stop, { "Appointment date": "3/12/2027", "Appointment time": "8:00 AM" });
	await button(stop, /^Facility:/).click();
	await button(page, "New facility").click();
	// Nested modals would freeze iOS when both close.
	await expect(button(page, "Close")).toHaveCount(1);
	await fillIn(page, { Name: "Gem City Packaging", Address: "2200 Stanley Ave, Dayton, Ohio" });
	await button(page, /^Dayton, OH/).click();
	await field(page, "Latitude").clear();
	await field(page, "Latitude").pressSequentially("39.80412, -84.15077");
	await inspect(page, "facility-sheet");
	await button(page, "Add facility").click();
	await expect(button(stop, "Facility: Gem City Packaging")).toBeVisible();
	await expect(text(stop, "8:00 AM EST")).toBeVisible();

	const [facility] = (await carrier.dispatcher.get("/facilities?q=gem")).items;
	const load = await carrier.assign({ stops: [{ type: "pickup", facilityId: facility.id }] });
	const phone = await open(carrier.driver, `loads/${load.id}/stops/${load.stops[0].id}`);
	await expect(text(phone, "39.80412, -84.15077 · 300 m")).toBeVisible();
	await expect(pin(phone)).toBeVisible();
	await phone.context().route("https://www.google.com/**", route => route.fulfill({ body: "" }));
	const [directions] = await Promise.all([
		phone.context().waitForEvent("page"),
		button(phone, "Directions").click(),
	]);
	await expect(directions).toHaveURL(/destination=39\.80412,-84\.15077$/);
});
