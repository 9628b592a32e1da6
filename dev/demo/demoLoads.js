import { placeLabel } from "@docktally/rules/labels";
import { DAY, HOUR, MINUTE, toIso } from "@docktally/rules/units";
import { addPhoto } from "../../backend/tests/support/photos.js";

const HISTORY_LOADS = 45;

// Spread over 0 to 1, and the same on every machine.
const scatter = number => (number * 0.618034) % 1;

const onTheHalfHour = ms => Math.round(ms / (30 * MINUTE)) * 30 * MINUTE;

/** A month of finished loads, four trucks on site, and loads for the first driver to try. Returns the finished. */
export async function addDemoLoads({ dispatcher, drivers, facilities, customers }) {
	const now = Date.now();
	let count = 0;

	function assignLoad(driver, firstAppointment) {
		const number = count++;
		const { id: customerId, policy } = customers[(number + Math.floor(number / 6)) % customers.length];
		const origin = facilities[number % facilities.length];
		const destinations = facilities.filter(facility => placeLabel(facility) !== placeLabel(origin));
		const destination = destinations[Math.floor(number / 2) % destinations.length];
		const stops = [origin, destination].map((facility, index) => ({
			type: index ? "delivery" : "pickup",
			facilityId: facility.id,
			appointmentAt: toIso(onTheHalfHour(firstAppointment + index * 14 * HOUR)),
		}));
		const references = { reference: `RF-${20340 + number}`, customerReference: `${884100 + number * 37}` };
		return dispatcher.post("/loads", { ...references, driverId: driver.user.id, customerId, policy, stops });
	}

	async function work(driver, stop, arrivedAt, minutes) {
		let load;
		const steps = { arrive: 0, checkIn: 8, atDoor: Math.max(15, minutes - 45), depart: minutes };
		for (const [kind, after] of Object.entries(steps).filter(
			([, after]) => arrivedAt + after * MINUTE < now,
		)) {
			const byGps = { arrive: { distanceM: 262 }, depart: { distanceM: 341 } }[kind];
			const evidence = byGps
				? { source: "gps", accuracyM: 6 + (minutes % 9), ...byGps }
				: { source: "manual" };
			load = await driver.post(`/stops/${stop.id}/events`, {
				kind,
				at: toIso(arrivedAt + after * MINUTE),
				...evidence,
			});
		}
		return load;
	}

	const finished = [];
	for (let age = HISTORY_LOADS; age > 0; age--) {
		const driver = drivers[age % drivers.length];
		let load = await assignLoad(driver, now - 8 * HOUR - age * 15 * HOUR);
		for (const [index, stop] of load.stops.entries()) {
			const { usualMinutes } = facilities.find(facility => facility.id === stop.facilityId);
			const arrivedAt = Date.parse(stop.appointmentAt) - Math.round(scatter(age + index) * 25) * MINUTE;
			load = await work(
				driver,
				stop,
				arrivedAt,
				Math.round(usualMinutes * (0.6 + 1.1 * scatter(age * 2 + index))),
			);
			if (!index || age % 7 !== 3) await addPhoto(driver, load.stops[index]);
		}
		finished.push(load);
	}

	for (const [index, minutesOnSite] of [372, 167, 108, 24].entries()) {
		const arrivedAt = now - minutesOnSite * MINUTE;
		const { stops } = await assignLoad(drivers[index + 1], arrivedAt - 10 * MINUTE);
		await work(drivers[index + 1], stops[0], arrivedAt, 400);
	}
	for (const dueIn of [-2.25 * HOUR, DAY]) await assignLoad(drivers[0], now + dueIn);
	return finished;
}
