import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatCount, formatMinutes, formatMoney, formatSpan } from "./format.js";
import { DAY, latest, MINUTE, toMs } from "./units.js";

const ROUNDINGS = {
	up: { round: Math.ceil, label: "Rounded up to" },
	nearest: { round: Math.round, label: "Rounded to the nearest" },
	down: { round: Math.floor, label: "Rounded down to" },
};

/** Whole minutes between the end of the appointment and the arrival; 0 when on time. */
export function getMinutesLate({ arrivedAt, appointmentAt, appointmentEndAt }) {
	if (!arrivedAt || !appointmentAt) return 0;
	return Math.max(0, differenceInMinutes(arrivedAt, appointmentEndAt ?? appointmentAt));
}

function clockStart({ startBasis }, { arrivedAt, checkedInAt, appointmentAt }) {
	const [present, from] =
		startBasis === "checkIn" && checkedInAt ? [checkedInAt, "check-in"] : [arrivedAt, "arrival"];
	const startAt = latest(present, startBasis !== "arrival" && appointmentAt);
	return { startAt, from: startAt > toMs(present) ? "appointment" : from };
}

function billableMinutes(policy, clockMs, steps) {
	const { freeMinutes, incrementMinutes, minimumMinutes = 0, maxMinutesPerStop = Infinity } = policy;
	const overMs = Math.max(0, clockMs - freeMinutes * MINUTE);
	steps.push({ label: overMs ? "Less free time" : "Within free time", value: formatMinutes(freeMinutes) });
	if (!overMs) return 0;
	if (overMs < minimumMinutes * MINUTE) {
		steps.push({ label: `Under the minimum of ${formatMinutes(minimumMinutes)}`, value: formatMinutes(0) });
		return 0;
	}
	const { round, label } = ROUNDINGS[policy.rounding ?? "up"];
	const rounded = round(overMs / (incrementMinutes * MINUTE)) * incrementMinutes;
	steps.push({ label: `${label} ${incrementMinutes} min`, value: formatMinutes(rounded) });
	if (rounded <= maxMinutesPerStop) return rounded;
	steps.push({ label: "Most time billed at one stop", value: formatMinutes(maxMinutesPerStop) });
	return maxMinutesPerStop;
}

function hourlyCents({ ratePerHourCents, tiers = [] }, minutes, steps) {
	const bands = [{ afterMinutes: 0, ratePerHourCents }, ...tiers].filter(band => band.afterMinutes < minutes);
	let centMinutes = 0;
	let cents = 0;
	bands.forEach((band, index) => {
		const bandMinutes = (bands[index + 1]?.afterMinutes ?? minutes) - band.afterMinutes;
		const before = cents;
		centMinutes += bandMinutes * band.ratePerHourCents;
		// The running sum is rounded, not each band, so the lines add up to the one rounded total.
		cents = Math.round(centMinutes / 60);
		const lead = bands.length > 1 ? `${formatMinutes(bandMinutes)} at` : "At";
		steps.push({
			label: `${lead} ${formatMoney(band.ratePerHourCents)} an hour`,
			value: formatMoney(cents - before),
		});
	});
	return cents;
}

function priceStop(policy, stop, endAt, loadCapLeft) {
	const steps = [];
	const nothing = { minutes: 0, cents: 0, steps };
	if (!stop.arrivedAt) return nothing;

	const { startAt, from } = clockStart(policy, stop);
	const price = { ...nothing, startAt, freeEndsAt: startAt + policy.freeMinutes * MINUTE };
	const { lateGraceMinutes = Infinity, maxCentsPerStop = Infinity, layover } = policy;
	const minutesLate = getMinutesLate(stop);
	if (minutesLate > lateGraceMinutes) {
		const label = `${formatMinutes(minutesLate)} late, where the terms allow ${formatMinutes(lateGraceMinutes)}`;
		steps.push({ label, value: formatMoney(0) });
		return { ...price, forfeited: true };
	}

	const clockMs = Math.max(0, toMs(stop.departedAt ?? endAt ?? startAt) - startAt);
	steps.push({ label: `From the ${from}`, value: formatSpan(clockMs) });
	if (layover && clockMs > layover.afterMinutes * MINUTE) {
		const days = Math.ceil(clockMs / DAY);
		const label = `Layover after ${formatMinutes(layover.afterMinutes)}: ${formatCount(days, "day")}`;
		steps.push({ label, value: formatMoney(days * layover.cents) });
		return { ...price, cents: days * layover.cents, layover: true };
	}

	const minutes = billableMinutes(policy, clockMs, steps);
	const uncapped = hourlyCents(policy, minutes, steps);
	const cap = Math.min(maxCentsPerStop, loadCapLeft);
	if (uncapped > cap) {
		const label = cap === maxCentsPerStop ? "Most paid for one stop" : "What is left of the load's cap";
		steps.push({ label, value: formatMoney(cap) });
	}
	const capped = uncapped >= cap || minutes === policy.maxMinutesPerStop;
	return { ...price, minutes, cents: Math.min(uncapped, cap), capped };
}

/**
 * Prices each stop under the load's policy: `{minutes, cents, stops}`. A stop's price is
 * `{minutes, cents, steps: [{label, value}], startAt, freeEndsAt, forfeited, layover, capped}`.
 * An open stop runs to the cancellation or else to `now`; with neither it counts nothing yet.
 */
export function priceLoad({ policy, stops, cancelledAt }, now) {
	const total = { minutes: 0, cents: 0, stops: [] };
	let capLeft = policy.maxCentsPerLoad ?? Infinity;
	for (const stop of stops) {
		const price = priceStop(policy, stop, cancelledAt ?? now, capLeft);
		if (!price.layover) capLeft -= price.cents;
		total.minutes += price.minutes;
		total.cents += price.cents;
		total.stops.push(price);
	}
	return total;
}

/** The load with the settled detention written on it and on its stops. */
export function withTotals(load) {
	const price = priceLoad(load);
	return {
		...load,
		detentionMinutesTotal: price.minutes,
		detentionCentsTotal: price.cents,
		stops: load.stops.map((stop, index) => ({
			...stop,
			detentionMinutes: price.stops[index].minutes,
			detentionCents: price.stops[index].cents,
		})),
	};
}
