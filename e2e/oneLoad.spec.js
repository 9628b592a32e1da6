import { fromWallClock, toWallClock } from "@docktally/rules/localTime";
import { DAY } from "@docktally/rules/units";
import { MAGNOLIA, newLogin, REDBUD } from "../backend/tests/support/carrier.js";
import { button, fillIn, goTo, text } from "./support/controls.js";
import { test as base, DESK, expect } from "./support/fixtures.js";
import { pick, stopCard } from "./support/loadEditor.js";
import { driveTo, inTruck, stayFor, stayUntil } from "./support/truck.js";

// A worker fixture of its own gives this test its own worker, and with it a server that nobody has used.
const test = base.extend({ alone: [true, { scope: "worker" }] });

const ZONE = "America/Chicago";
const yesterdayAt = (hours, minutes) =>
	fromWallClock({ ...toWallClock(Date.now() - DAY, ZONE), hours, minutes }, ZONE);
const [SETTING_OUT, ARRIVAL, DEPARTURE] = [yesterdayAt(7, 30), yesterdayAt(8, 0), yesterdayAt(10, 7)];

async function signUp(page, fields) {
	const { email, password } = newLogin();
	await fillIn(page, { "E-mail": email, Password: password, ...fields });
	await button(page, "Sign up").click();
}

test("Acceptance check 8: Detention calculation, on a load worked from an empty database", async ({
	open,
	server,
}) => {
	expect(await server.sql("SELECT id FROM companies")).toEqual([]);
	const office = await open(null, "sign-up", { viewport: DESK });
	const phone = await open(null, "sign-up", inTruck(MAGNOLIA, 900, SETTING_OUT));

	await test.step("a dispatcher starts a company, and a driver joins it", async () => {
		await signUp(office, { "Your name": "Dana Whitfield", "Company name": "Ridgeway Freight" });
		await goTo(office, "Settings");
		await button(office, /Invite codes/).click();
		await button(office, "Invite a driver").click();
		const code = await text(office, /^[A-Z\d]{8}$/).textContent();
		await phone.getByRole("radio", { name: "Join with a code" }).click();
		await signUp(phone, { "Your name": "Luis Ortega", "Invite code": code });
		await button(phone, "Continue").click();
		await expect(text(phone, "No loads assigned yet.")).toBeVisible();
	});

	await test.step("the dispatcher adds two facilities and assigns a load", async () => {
		await goTo(office, "Facilities");
		for (const { name, address, lat, lon } of [MAGNOLIA, REDBUD]) {
			await button(office, "New facility").first().click();
			await fillIn(office, { Name: name, Address: address, Latitude: `${lat}`, Longitude: `${lon}` });
			await button(office, "Add facility").click();
			await expect(button(office, new RegExp(name))).toBeVisible();
		}
		await goTo(office, "Loads");
		await button(office, "New load").first().click();
		await fillIn(office, { Reference: "RF-20418", "Rate per hour": "60" });
		await pick(office, "Driver", "Luis Ortega");
		await pick(office, "Facility", MAGNOLIA.name, stopCard(office, 1));
		await pick(office, "Facility", REDBUD.name, stopCard(office, 2));
		await button(office, "Assign load").click();
		await expect(button(phone, /RF-20418/)).toContainText("Assigned");
	});

	await test.step("the truck is at the pickup from 08:00 to 10:07", async () => {
		await stayUntil(phone, ARRIVAL);
		await driveTo(phone, MAGNOLIA, 40);
		await button(phone, "Check In").click();
		await button(phone, "At Door").click();
		await stayUntil(phone, DEPARTURE);
		await driveTo(phone, MAGNOLIA, 900);
		await stayFor(phone, 4);
		await expect(stopCard(office, 1)).toContainText(/ArrivedGPS.*8:00 AM.*DepartedGPS.*10:07 AM/);
	});

	await test.step("it leaves the delivery within its free time", async () => {
		await stayFor(phone, 420);
		await driveTo(phone, REDBUD, 40);
		await stayFor(phone, 45);
		await driveTo(phone, REDBUD, 900);
		await stayFor(phone, 4);
		await expect(text(office, "Completed")).toBeVisible();
	});

	await goTo(phone, "History");
	await button(phone, /RF-20418/).click();
	for (const page of [office, phone])
		await expect(page.getByRole("group", { name: "Load total" })).toHaveText("$15.0015 min billable");
});
