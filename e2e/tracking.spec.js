import { toMs } from "@docktally/rules/units";
import { MAGNOLIA, minutesAgo } from "../backend/tests/support/carrier.js";
import { button, heading, text } from "./support/controls.js";
import { expect, returningUser, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { clockOf, driveTo, inTruck, stayFor } from "./support/truck.js";

const stopPath = ({ id, stops }) => `loads/${id}/stops/${stops[0].id}`;
const step = (page, label) => page.getByRole("listitem").filter({ hasText: label });
const stored = ({ dispatcher }, { id }) => dispatcher.get(`/loads/${id}`);
const firstStop = async (carrier, load) => (await stored(carrier, load)).stops[0];
const expectStop = (carrier, load, fields) =>
	expect.poll(() => firstStop(carrier, load)).toMatchObject(fields);

async function loadAfter(carrier, ...kinds) {
	const load = await carrier.assign();
	for (const [index, kind] of kinds.entries())
		await carrier.step(load.stops[0], kind, minutesAgo(167 - 7 * index));
	return load;
}

test("Acceptance check 5: GPS arrival", async ({ carrier, open }) => {
	const load = await carrier.assign();
	const page = await open(carrier.driver, stopPath(load), inTruck(MAGNOLIA, 5000));
	await driveTo(page, MAGNOLIA, 5000);
	await expect(button(page, "I've arrived")).toBeVisible();

	await driveTo(page, MAGNOLIA, 120);
	await expect(step(page, "Arrived")).toContainText("Confirming");
	await expect(page.getByRole("timer", { name: /On site 0:00:/ })).toBeVisible();
	expect((await stored(carrier, load)).status).toBe("assigned");

	await stayFor(page, 3);
	await expect(step(page, "Arrived")).toContainText("GPS");
	await expect(page.getByRole("timer", { name: /On site 0:0[34]:/ })).toBeVisible();
	expect(await stored(carrier, load)).toMatchObject({
		status: "active",
		driver: { tracking: "browser" },
		events: [{ kind: "arrive", source: "gps", estimated: false, distanceM: 120, accuracyM: 10 }],
	});
});

test("Acceptance check 6: Step order", async ({ carrier, open }) => {
	const load = await loadAfter(carrier, "arrive");
	await carrier.assign({
		stops: [{ type: "pickup", facilityId: carrier.facilities[1].id, appointmentAt: minutesAgo(-900) }],
	});
	const page = await open(carrier.driver, "loads", inTruck(MAGNOLIA, 50));
	await expect(button(page, "Check In")).toBeVisible();
	await expect(button(page, "At Door")).toBeHidden();

	await button(page, "Check In").dblclick({ delay: 50 });
	await expect(button(page, "At Door")).toBeEnabled();
	await expect(text(page, "Tracks only while open")).toBeVisible();
	await inspect(page, "driver-loads");
	await expectStop(carrier, load, { status: "checkedIn", checkedInAt: expect.any(String), atDoorAt: null });

	await button(page, /Magnolia Cold Storage/).click();
	await expect(heading(page, load.reference)).toBeVisible();
	await inspect(page, "driver-load");
});

test("Acceptance check 7: Departure debounce", async ({ carrier, open }) => {
	const load = await loadAfter(carrier, "arrive", "checkIn", "atDoor");
	const page = await open(carrier.driver, stopPath(load), inTruck(MAGNOLIA, 50));
	await driveTo(page, MAGNOLIA, 50);
	await inspect(page, "driver-stop");

	await driveTo(page, MAGNOLIA, 900);
	await stayFor(page, 1);
	await driveTo(page, MAGNOLIA, 50);
	await stayFor(page, 5);
	expect((await firstStop(carrier, load)).status).toBe("atDoor");

	const before = await clockOf(page);
	await driveTo(page, MAGNOLIA, 900);
	const after = await clockOf(page);
	await stayFor(page, 4);
	await expect(step(page, "Departed")).toContainText("GPS");
	const departedAt = toMs((await firstStop(carrier, load)).departedAt);
	expect(departedAt).toBeGreaterThanOrEqual(before);
	expect(departedAt).toBeLessThanOrEqual(after);
});

test("Acceptance check 10: Permission denied", async ({ carrier, open }) => {
	const load = await carrier.assign();
	const storageState = returningUser(carrier.driver);
	storageState.origins[0].localStorage.pop();
	const page = await open(carrier.driver, "", { storageState });
	await expect(text(page, /collects location data.*when the app is closed/)).toBeVisible();
	await inspect(page, "primer");
	await button(page, "Continue").click();

	const banner = page.getByRole("alert").filter({ hasText: "Location is not allowed" });
	await button(banner, "Settings").click();
	await button(page, "Check again").click();
	await inspect(page, "driver-loads-denied");

	await button(page, /Magnolia Cold Storage/).click();
	await button(page, "I've arrived").click();
	await button(page, "Record arrival").click();
	await expectStop(carrier, load, { status: "arrived", arrivalSource: "manual" });

	await button(page, /Magnolia Cold Storage/).click();
	await expect(step(page, "Arrived")).toContainText("Manual");
	await button(page, "Waiting off site").click();
	await expect(step(page, "Waiting off site")).toContainText("Manual");
	await button(page, "Mark Departed").click();
	await button(page, "Record departure").click();
	await expectStop(carrier, load, { status: "departed", departureSource: "manual" });
});
