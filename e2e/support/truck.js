import { MINUTE, toMs } from "@docktally/rules/units";
import { expect } from "./fixtures.js";

const METERS_PER_DEGREE = 111_195;

const northOf = ({ lat, lon }, meters) => ({
	latitude: lat + meters / METERS_PER_DEGREE,
	longitude: lon,
	accuracy: 10,
});

/** Runs in the page, and records each position that the browser returns to the app. */
function recordReadings() {
	const getCurrentPosition = Geolocation.prototype.getCurrentPosition;
	Geolocation.prototype.getCurrentPosition = function (onSuccess, ...rest) {
		// The request's time, because one that is in flight during a fast-forward times out in the app.
		const requestedAt = Date.now();
		const recordPosition = position => {
			window.lastReading = { latitude: position.coords.latitude, at: requestedAt };
			onSuccess(position);
		};
		getCurrentPosition.call(this, recordPosition, ...rest);
	};
}

/** Options for `open`: a browser that allows location, is `meters` from a place, and has a clock to wind on. */
export const inTruck = (place, meters, time) => ({
	permissions: ["geolocation"],
	geolocation: northOf(place, meters),
	async prepare(page) {
		await page.clock.install({ time });
		await page.addInitScript(recordReadings);
	},
});

const lastReading = (page, name) =>
	expect.poll(() => page.evaluate(key => window.lastReading?.[key] ?? 0, name));

/** Moves the browser's own geolocation, and waits until the app has read it. */
export async function driveTo(page, place, meters) {
	const position = northOf(place, meters);
	await page.context().setGeolocation(position);
	await lastReading(page, "latitude").toBe(position.latitude);
}

export const clockOf = page => page.evaluate(() => Date.now());

/** Winds the clock on, and waits until the app has looked again. */
export async function stayUntil(page, time) {
	await page.clock.fastForward(toMs(time) - (await clockOf(page)));
	await lastReading(page, "at").toBeGreaterThanOrEqual(toMs(time));
}

export const stayFor = async (page, minutes) => stayUntil(page, (await clockOf(page)) + minutes * MINUTE);
