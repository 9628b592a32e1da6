import { billedStops, stepAt } from "@docktally/rules/claimChecks";
import { balanceCents } from "@docktally/rules/claimLedger";
import { claimedLoad } from "@docktally/rules/corrections";
import { sourceLabel } from "@docktally/rules/evidence";
import { formatMoney } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { policySentence } from "@docktally/rules/policySentence";
import { stopClock } from "@docktally/rules/stopClock";
import { dateOn, loadNumber } from "../packet/claimWording.js";

const lines = (...parts) => parts.filter(Boolean).join("\n");

function stopParagraph(load, stop) {
	const local = time => formatLocal(time, stop.facility.timeZone);
	const step = event => `${local(event.at)} (${sourceLabel(event)})`;
	return lines(
		`${STOP_TYPE_LABELS[stop.type]} at ${stop.facility.name}`,
		stop.appointmentAt && `Appointment: ${appointmentLabel(stop)}`,
		`Arrived: ${step(stepAt(load, stop, "arrive"))}`,
		stop.departedAt
			? `Departed: ${step(stepAt(load, stop, "depart"))}`
			: `Load cancelled: ${local(load.cancelledAt)}`,
		...stopClock(load, stop).steps.map(({ label, value }) => `${label}: ${value}`),
	);
}

function buildRequestParagraphs(claim) {
	const load = claimedLoad(claim);
	return [
		lines(
			`Claim ${claim.number}: ${formatMoney(claim.cents)} is due for detention on load ${loadNumber(load)}.`,
			claim.replaces && `It replaces claim ${claim.replaces}, which is void.`,
			"The attached PDF has the full record. Please reply to confirm that it is approved.",
		),
		...billedStops(load).map(stop => stopParagraph(load, stop)),
		`Terms: ${policySentence(load.policy)}`,
	];
}

const reminder = claim => [
	lines(
		`Claim ${claim.number}: ${formatMoney(balanceCents(claim))} is still due for detention on load ${loadNumber(claim.load)}.`,
		`We sent it on ${dateOn(claim.load, claim.sentAt)}, and it is attached again.`,
		claim.paidCents && `Thank you for the ${formatMoney(claim.paidCents)} paid so far.`,
		"Please reply with the date of payment, or with anything else that you need from us.",
	),
];

/** The text of the mail for a ledger entry of kind "sent" or "followUp". */
export function claimLetter(claim, { kind, note }, sender) {
	const { name, phone, mcNumber, payTo } = claim.company;
	const [opening, ...details] = kind === "followUp" ? reminder(claim) : buildRequestParagraphs(claim);
	const signature = lines(sender.name, name, mcNumber && `MC ${mcNumber}`, phone);
	return [opening, note, ...details, payTo && lines("Pay to:", payTo), signature]
		.filter(Boolean)
		.join("\n\n");
}
