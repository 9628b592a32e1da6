import { AGE_BANDS, daysUnpaid, isUnpaid, owedCents } from "@docktally/rules/claimLedger";
import { dotted, formatCount, formatMoney } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { TwoLines } from "../../components/lists/Table";
import { Text } from "../../components/Text";
import { ClaimPill } from "./ClaimPill";
import { deadlineNote } from "./deadlineNote";

const money = (cents, variant = "number") => <Text variant={variant}>{formatMoney(cents)}</Text>;
const date = time => formatLocal(time, undefined, "date");
const customerName = ({ customer }) => customer.name ?? "No customer";

const remark = note =>
	note && (
		<Text variant="smallStrong" tone={note.tone}>
			{note.label}
		</Text>
	);

const deadline = load => remark(deadlineNote(load, load.customer, Date.now()));

function age(claim) {
	const days = daysUnpaid(claim, Date.now());
	if (days === null) return remark(claim.paidAt && { label: `Paid ${date(claim.paidAt)}`, tone: "muted" });
	const label = days ? `Unpaid for ${formatCount(days, "day")}` : "Just sent";
	return remark({ label, tone: days > AGE_BANDS.current.to ? "red" : "muted" });
}

const CUSTOMER = {
	title: "Customer",
	flex: 2,
	render: row => <TwoLines title={customerName(row)} detail={row.customerReference} />,
};

/** How a RecordList shows the loads that are ready to claim. */
export const READY_ROWS = {
	columns: [
		{
			title: "Load",
			flex: 1.5,
			render: load => <TwoLines title={load.reference} detail={load.driver.name} />,
		},
		CUSTOMER,
		{ title: "Ended", render: load => date(load.cancelledAt ?? load.completedAt) },
		{ title: "Deadline", flex: 2, render: deadline },
		{ title: "Detention", align: "right", render: load => money(load.unclaimedCents) },
	],
	renderCard: load => (
		<>
			<ItemRow title={load.reference} detail={dotted(customerName(load), load.driver.name)}>
				{money(load.unclaimedCents, "heading")}
			</ItemRow>
			{deadline(load)}
		</>
	),
};

/** How a RecordList shows claims. */
export const CLAIM_ROWS = {
	columns: [
		{
			title: "Claim",
			flex: 1.2,
			render: claim => <TwoLines title={`Claim ${claim.number}`} detail={claim.load.reference} />,
		},
		CUSTOMER,
		{ title: "Status", flex: 1.1, render: claim => <ClaimPill claim={claim} /> },
		{
			title: "Sent",
			flex: 1.4,
			render: claim => (
				<>
					<Text tone={claim.sentAt ? "text" : "muted"}>{claim.sentAt ? date(claim.sentAt) : "Not sent"}</Text>
					{age(claim)}
				</>
			),
		},
		{ title: "Amount", align: "right", render: claim => formatMoney(claim.cents) },
		{ title: "Owed", align: "right", render: claim => isUnpaid(claim) && money(owedCents(claim)) },
	],
	renderCard: claim => (
		<>
			<ItemRow title={`Claim ${claim.number}`} detail={dotted(claim.load.reference, customerName(claim))}>
				{money(isUnpaid(claim) ? owedCents(claim) : claim.cents, "heading")}
			</ItemRow>
			<Row spread wrap>
				<ClaimPill claim={claim} />
				{age(claim)}
			</Row>
		</>
	),
};
