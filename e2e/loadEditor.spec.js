import { minutesAgo, POLICY } from "../backend/tests/support/carrier.js";
import { button, field, fillIn, heading, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";
import { inspect } from "./support/inspect.js";
import { pick, stopCard } from "./support/loadEditor.js";

const newestLoad = async ({ dispatcher }) => (await dispatcher.get("/loads")).items[0];

const planOf = load =>
	load.stops.map(stop => [stop.facility.name, stop.appointmentAt, stop.appointmentEndAt]);

test("a dispatcher builds a load on a customer's terms, and copies it across a clock change", async ({
	carrier,
	open,
}) => {
	const theirs = { ...POLICY, ratePerHourCents: 7500, lateGraceMinutes: 0 };
	await carrier.dispatcher.post("/customers", { name: "Northline", email: "ap@example.com", policy: theirs });
	await carrier.assign({
		policy: {
			...POLICY,
			maxCentsPerStop: 100,
			tiers: [{ afterMinutes: 5, ratePerHourCents: 1 }],
			layover: { afterMinutes: 600, cents: 1 },
		},
	});
	const page = await open(carrier.dispatcher, "loads/new", { timezoneId: "America/Los_Angeles" });

	await expect(field(page, "Rate per hour")).toHaveValue("60.00");
	await field(page, "Free time").fill("601");
	await button(page, "Assign load").click();
	await expect(text(page, "Enter at most 600.")).toBeVisible();
	await expect(text(page, "This is required.")).toHaveCount(4);

	await field(page, "Reference").fill("RF-7");
	await pick(page, "Driver", "Driver 1");
	await fillIn(stopCard(page, 2), { "Appointment date": "3/12/2027", "Appointment time": "8" });
	await button(page, "Make it a window").click();
	await field(page, "Window end time").fill("10am");
	await pick(page, "Facility", "Magnolia", stopCard(page, 2));
	await pick(page, "Facility", "Redbud", stopCard(page, 1));
	await button(page, "Move up").click();

	await button(page, "More terms").click();
	await pick(page, "Customer", "Northline");
	await expect(field(page, "Pay cap per stop")).toHaveValue("");
	await expect(text(page, "Enter at most 600.")).toBeHidden();
	await button(page, "Add a rate tier").click();
	await fillIn(page, {
		"Broker's number": "NL-88",
		"Tier 1 starts after": "120",
		"Tier 1 hourly rate": "100",
	});
	await expect(
		text(page, /then \$75\.00 an hour.*billed, \$100\.00 an hour\. Arriving late forfeits the stop\.$/),
	).toBeVisible();
	await inspect(page, "load-editor");
	await button(page, "Assign load").click();

	await expect(heading(page, "RF-7")).toBeVisible();
	const load = await newestLoad(carrier);
	expect(load.policy).toEqual({ ...theirs, tiers: [{ afterMinutes: 120, ratePerHourCents: 10_000 }] });
	expect(planOf(load)).toEqual([
		["Magnolia Cold Storage", "2027-03-12T14:00:00.000Z", "2027-03-12T16:00:00.000Z"],
		["Redbud Grocers DC", null, null],
	]);

	await button(page, "Copy").click();
	await field(page, "First appointment").fill("3/15/2027");
	await button(page, "Continue").click();
	await field(page, "Reference").fill("RF-8");
	const loseAnswer = route => route.fetch().then(() => route.abort());
	await page.route("**/loads", loseAnswer, { times: 1 });
	await button(page, "Assign load").click();
	await expect(text(page, /Can't reach the server/)).toBeVisible();
	await button(page, "Assign load").click();
	await expect(heading(page, "RF-8")).toBeVisible();
	const [copy, beforeIt] = (await carrier.dispatcher.get("/loads")).items;
	expect(beforeIt.id).toBe(load.id);
	expect(copy).toMatchObject({ policy: load.policy, customerId: load.customerId, customerReference: null });
	expect(planOf(copy)[0].slice(1)).toEqual(["2027-03-15T13:00:00.000Z", "2027-03-15T15:00:00.000Z"]);
});

test("an edit gives way to a colleague and an arrival, and a cancelled load goes to another driver", async ({
	carrier,
	open,
}) => {
	await carrier.hire("driver", { name: "Driver 2" });
	const load = await carrier.assign();
	const page = await open(carrier.dispatcher, `loads/${load.id}`);

	await button(page, "Edit").click();
	await field(page, "Reference").fill("MINE");
	await carrier.dispatcher.put(`/loads/${load.id}`, { ...load, reference: "THEIRS" });
	await expect(text(page, "Someone else changed this load while you were editing.")).toBeVisible();
	await button(page, "Start from theirs").click();
	await expect(field(page, "Reference")).toHaveValue("THEIRS");
	await field(page, "Reference").fill("OURS");
	await button(page, "Save changes").click();
	await expect(heading(page, "OURS")).toBeVisible();

	await button(page, "Edit").click();
	await carrier.step(load.stops[0], "arrive", minutesAgo(300), {
		source: "manual",
		distanceM: 2400,
		accuracyM: 9,
	});
	await expect(text(page, /The driver has arrived/)).toBeVisible();
	await button(page, "Go back").click();
	await expect(text(page, "The arrival was tapped 2.4 km from the dock.")).toBeVisible();
	await expect(button(page, "Edit")).toBeHidden();

	await carrier.step(load.stops[0], "depart", minutesAgo(173), { distanceM: 340, accuracyM: 11 });
	await carrier.step(load.stops[1], "arrive", minutesAgo(20));
	await expect(stopCard(page, 1)).toContainText(/From the arrival2 h 07 min.*At \$60\.00 an hour\$15\.00/);
	await expect(page.getByRole("group", { name: "Load total" })).toHaveText("$15.0015 min billable");
	await expect(stopCard(page, 1)).toContainText("DepartedGPS ±11 m");
	await expect(stopCard(page, 1)).not.toContainText("Received");
	await button(stopCard(page, 1), "Evidence").click();
	await expect(stopCard(page, 1)).toContainText(/340 m from the pin.*Received/);
	await inspect(page, "load-review");

	await button(page, "Cancel load").click();
	await button(page, "Cancel this load").click();
	await button(page, "Change billing").click();
	await field(page, "Broker's number").fill("NL-9");
	await button(page, "Save").click();
	await expect(text(page, "NL-9")).toBeVisible();
	await button(page, "Give to another driver").click();
	await pick(page, "Driver", "Driver 2");
	await button(page, "Assign load").click();
	await expect(button(page, "Edit")).toBeVisible();
	const rest = await newestLoad(carrier);
	expect([rest.driver.name, rest.customerReference, planOf(rest)]).toEqual([
		"Driver 2",
		"NL-9",
		[["Redbud Grocers DC", null, null]],
	]);
});

test("Enter picks the only match of a search and returns focus to the picker", async ({ carrier, open }) => {
	const page = await open(carrier.dispatcher, "loads/new");
	await button(stopCard(page, 1), /^Facility:/).press("Enter");
	await expect(field(page, "Search")).toBeFocused();
	await page.keyboard.type("redbud\n");
	await expect(button(page, "Facility: Redbud Grocers DC")).toBeFocused();
});
