import { priceLoad } from "@docktally/rules/detention";
import { sourceLabel } from "@docktally/rules/evidence";
import { formatMoney } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { policySentence } from "@docktally/rules/policySentence";
import { stopTimeline } from "@docktally/rules/timeline";
import { toMs } from "@docktally/rules/units";

const joined = (separator, parts) => parts.filter(Boolean).join(separator);
const facts = rows =>
	joined(
		"\n",
		rows.map(({ label, value }) => value && `${label}: ${value}`),
	);

const HEADLINES = {
	warning: ({ place, freeEnds }) =>
		`Free time at ${place} ends ${freeEnds}, and our truck has not been released. Please help us get it moving before detention starts.`,
	started: ({ place, freeEnds }) =>
		`Detention at ${place} started ${freeEnds}, and our truck has not been released. Please help us get it moving.`,
	departed({ place, stop, price }) {
		const ending = stop.departedAt
			? `Our truck has left ${place}`
			: `The load was cancelled with our truck at ${place}`;
		if (!price.cents) return `${ending}. No detention is due for this stop.`;
		return `${ending}. ${price.layover ? "The layover" : "Detention"} at this stop comes to ${formatMoney(price.cents)}. Our claim and the paperwork come separately.`;
	},
};

function times(load, stop, { freeEndsAt }) {
	const steps = stopTimeline(load, stop).map(({ label, event }) => ({ label, event, at: event?.at }));
	return [
		...steps,
		{ label: "End of free time", at: freeEndsAt },
		{ label: "Load cancelled", at: !stop.departedAt && load.cancelledAt },
	]
		.filter(({ at }) => at)
		.sort((a, b) => toMs(a.at) - toMs(b.at))
		.map(({ label, event, at }) => ({
			label,
			value: joined(" ", [formatLocal(at, stop.facility.timeZone), event && `(${sourceLabel(event)})`]),
		}));
}

function caveats({ policy, cancelledAt }, stop) {
	const awaitsCheckIn = policy.startBasis === "checkIn" && stop.status === "arrived" && !cancelledAt;
	return joined(" ", [
		stop.arrivalEstimated &&
			"The arrival is estimated: the truck was on site by then, and may have come earlier.",
		stop.departureEstimated &&
			"The departure is estimated: it is the last time that the truck was known to be on site.",
		awaitsCheckIn && "The driver has not checked in yet, so free time may end later.",
	]);
}

/** A notice as plain text: the news, then the references, the times with their sources, the sum and the terms. */
export function noticeText({ kind, load, stop, company, dispatcherName }) {
	const { name: place, address, timeZone } = stop.facility;
	const price = priceLoad(load).stops[load.stops.indexOf(stop)];
	const freeEnds = formatLocal(price.freeEndsAt, timeZone);
	return joined("\n\n", [
		HEADLINES[kind]({ place, freeEnds, stop, price }),
		facts([
			{ label: "Attention", value: load.contactName },
			{ label: "Your load number", value: load.customerReference },
			{ label: "Our load number", value: load.reference },
			{ label: "Driver", value: load.driver.name },
			{ label: STOP_TYPE_LABELS[stop.type], value: `${place}, ${address}` },
		]),
		facts([
			{ label: "Appointment", value: stop.appointmentAt && appointmentLabel(stop) },
			...times(load, stop, price),
		]),
		caveats(load, stop),
		kind === "departed" && facts(price.steps),
		`Terms: ${policySentence(load.policy)}`,
		joined("\n", [dispatcherName, company.name, company.phone]),
	]);
}
