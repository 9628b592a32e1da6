import { MINUTE } from "@docktally/rules/units";

// With no foreground service, Android gives a background app a few fixes an hour.
const ANDROID_GAP_MS = 15 * MINUTE;

function isFixDue({ os, task }, sinceMs, movedM) {
	if (!task("options")) return false;
	const { timeInterval, distanceInterval = 0, deferredUpdatesInterval = 0 } = task("options").options;
	const gapMs = os === "android" ? Math.max(timeInterval, ANDROID_GAP_MS) : deferredUpdatesInterval;
	return sinceMs >= gapMs && movedM >= distanceInterval;
}

/**
 * Carries the phone along a route in a pocket, with the system waking the app as it would. `delaysOfEvent()`
 * says how late each copy of a fence event comes. Gives the number of fixes that the system delivered.
 */
export async function ride(
	phone,
	{ from, until, metersAt },
	{ tickMs, delaysOfEvent = () => [0], eachTick },
) {
	const { system } = phone;
	const wasInside = new Map();
	let events = [];
	let lastFix = { time: from, meters: metersAt(from) };
	let delivered = 0;

	for (let time = from; time <= until; time += tickMs) {
		const meters = metersAt(time);
		phone.at(time, meters);
		await eachTick?.(time);

		for (const region of system.fences()) {
			const { identifier } = region;
			const inside = system.isInside(region);
			if (inside !== (wasInside.get(identifier) ?? inside))
				events.push(...delaysOfEvent().map(delayMs => ({ dueAt: time + delayMs, identifier, inside })));
			wasInside.set(identifier, inside);
		}
		const due = events.filter(({ dueAt }) => dueAt <= time);
		events = events.filter(({ dueAt }) => dueAt > time);
		const wakes = due.map(({ identifier, inside }) =>
			inside ? phone.enter(identifier) : phone.exit(identifier),
		);

		if (isFixDue(system, time - lastFix.time, Math.abs(meters - lastFix.meters))) {
			lastFix = { time, meters };
			delivered += 1;
			wakes.push(phone.fix());
		}
		await Promise.all(wakes);
	}
	return delivered;
}
