import { deadlineLabel, deadlineUrgency } from "@docktally/rules/claimDeadline";
import { CLAIM_STATUS_LABELS, daysUnpaid } from "@docktally/rules/claimLedger";
import { dotted, formatCount, formatMoney } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { untoldDetention } from "@docktally/rules/officeReminders";
import { phoneHealth } from "@docktally/rules/phoneHealth";
import { Button } from "../../components/Button";
import { claimWindowLabel } from "../../components/customers/claimWindowLabel";
import { RemindDriverButton } from "../../components/drivers/PhoneStatus";
import { RetryNoticeButton } from "../../components/notices/RetryNoticeButton";
import { FollowUpButton, GoButton, ReviewClaimButton } from "./NeedActions";

function untold(truck, now, onCall) {
	const { stop, freeEndsAt, from = Infinity } = untoldDetention(truck) ?? {};
	if (now < from) return [];
	const starts = `${freeEndsAt > now ? "starts" : "started"} ${deadlineLabel(freeEndsAt, now, stop.facility.timeZone)}`;
	return {
		id: truck.id,
		icon: "call-outline",
		tone: "red",
		title: `Nobody has told ${truck.customer?.name ?? "the broker"} about ${truck.reference}`,
		detail: dotted(
			`Detention ${starts}`,
			stop.facility.name,
			truck.contactName && `Ask for ${truck.contactName}`,
		),
		action: <Button label="Note a call" onPress={() => onCall({ load: truck, stop })} />,
	};
}

const deadline = (need, now) => ({
	id: need.loadId,
	icon: "receipt-outline",
	tone: deadlineUrgency(need.deadline, now) === "far" ? "amber" : "red",
	title: `${need.reference} must be claimed by ${deadlineLabel(need.deadline, now)}`,
	detail: dotted(
		formatMoney(need.cents),
		`${need.customerName} allows ${claimWindowLabel(need.claimWindowHours)}`,
	),
	action: <ReviewClaimButton loadId={need.loadId} />,
});

const failedNotice = ({ id, reference, recipient, reason }) => ({
	id,
	icon: "mail-unread-outline",
	tone: "red",
	title: `The notice for ${reference} did not go out`,
	detail: dotted(recipient, reason),
	action: <RetryNoticeButton noticeId={id} />,
});

const openClaim = claimId => <GoButton label="Open claim" screen="Claim" params={{ claimId }} />;

const failedClaim = ({ id, reference, cents }) => ({
	id,
	icon: "mail-unread-outline",
	tone: "red",
	title: `The claim mail for ${reference} did not go out`,
	detail: dotted(formatMoney(cents), "Check the address and send it again"),
	action: openClaim(id),
});

function phone(need) {
	const due = need.appointmentAt ? `is due ${formatLocal(need.appointmentAt, need.timeZone)}` : "is open";
	const [standing, step] = need.arrivedAt ? ["is on site", "departure"] : [due, "arrival"];
	return {
		id: need.loadId,
		icon: "location-outline",
		tone: "amber",
		title: `${need.driver.name}: ${need.deliveredAt ? phoneHealth(need).label.toLowerCase() : "load not on the phone yet"}`,
		detail: `${need.reference} ${standing}, and its ${step} may not be recorded by itself`,
		action: <RemindDriverButton loadId={need.loadId} />,
	};
}

const overdueClaim = (claim, now) => ({
	id: claim.id,
	icon: "hourglass-outline",
	tone: "amber",
	title: `${claim.reference} is unpaid after ${formatCount(daysUnpaid(claim, now), "day")}`,
	detail: dotted(formatMoney(claim.cents), claim.customerName, CLAIM_STATUS_LABELS[claim.status]),
	action:
		claim.email && claim.status !== "disputed" ? <FollowUpButton claimId={claim.id} /> : openClaim(claim.id),
});

const pins = count => ({
	id: "pins",
	icon: "map-outline",
	tone: "blue",
	title: `${formatCount(count, "pin")} to place`,
	detail: "GPS can't record an arrival at a facility whose pin is a guess",
	action: <GoButton label="Place pins" screen="PlacePins" />,
});

const customers = count => ({
	id: "customers",
	icon: "briefcase-outline",
	tone: "blue",
	title: `${formatCount(count, "customer")} to complete`,
	detail: "Imported by name, with no address for notices or claims",
	action: <GoButton label="Complete" screen="Customers" params={{ show: "incomplete" }} />,
});

/** The board's needs in words, each with its action, in groups from the most pressing down. */
export const listNeeds = ({ needs, trucks, readAt: now }, onCall) =>
	[
		{ noun: "call", items: trucks.flatMap(truck => untold(truck, now, onCall)) },
		{ noun: "notice", items: needs.failedNotices.map(failedNotice) },
		{ noun: "deadline", items: needs.deadlines.map(need => deadline(need, now)) },
		{ noun: "claim mail", items: needs.failedClaims.map(failedClaim) },
		{ noun: "phone", items: needs.phones.map(phone) },
		{ noun: "unpaid claim", items: needs.overdueClaims.map(claim => overdueClaim(claim, now)) },
		{ noun: "pin", items: needs.pinsToPlace ? [pins(needs.pinsToPlace)] : [] },
		{ noun: "customer", items: needs.customersToComplete ? [customers(needs.customersToComplete)] : [] },
	].filter(({ items }) => items.length > 0);
