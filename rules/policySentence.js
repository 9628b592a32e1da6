import { formatMinutes, formatMoney } from "./format.js";

const STARTS = {
	arrival: "arrival",
	appointmentOrArrival: "the appointment or arrival, whichever is later",
	checkIn: "the appointment or check-in, whichever is later",
};

const ROUNDED = { up: "rounded up", nearest: "rounded to the nearest", down: "rounded down" };

const EXTRA_TERMS = {
	minimumMinutes: minutes => minutes && `Nothing is billed under ${formatMinutes(minutes)}.`,
	tiers: tiers =>
		tiers
			.map(
				tier =>
					`After ${formatMinutes(tier.afterMinutes)} billed, ${formatMoney(tier.ratePerHourCents)} an hour.`,
			)
			.join(" "),
	maxMinutesPerStop: minutes => `At most ${formatMinutes(minutes)} a stop.`,
	maxCentsPerStop: cents => `At most ${formatMoney(cents)} a stop.`,
	maxCentsPerLoad: cents => `At most ${formatMoney(cents)} a load.`,
	lateGraceMinutes: minutes =>
		`Arriving ${minutes ? `more than ${formatMinutes(minutes)} late` : "late"} forfeits the stop.`,
	layover: ({ afterMinutes, cents }) =>
		`Past ${formatMinutes(afterMinutes)}, a layover of ${formatMoney(cents)} a day replaces the hourly charge.`,
};

/** A policy in plain words. */
export function policySentence(policy) {
	const { freeMinutes, ratePerHourCents, incrementMinutes, startBasis, rounding = "up" } = policy;
	const blocks = incrementMinutes === 1 ? "by the minute" : `in ${incrementMinutes}-minute blocks`;
	const rate = `${formatMoney(ratePerHourCents)} an hour ${blocks}, ${ROUNDED[rounding]}`;
	const extras = Object.entries(EXTRA_TERMS).map(
		([term, say]) => policy[term] !== undefined && say(policy[term]),
	);
	return [`${formatMinutes(freeMinutes)} free from ${STARTS[startBasis]}, then ${rate}.`, ...extras]
		.filter(Boolean)
		.join(" ");
}
