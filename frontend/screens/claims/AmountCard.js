import { balanceCents, isDraft, isUnpaid } from "@docktally/rules/claimLedger";
import { formatMoney } from "@docktally/rules/format";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { FactRow } from "../../components/ItemRow";
import { Text } from "../../components/Text";
import { useNow } from "../../hooks/useNow";
import { deadlineNote } from "./deadlineNote";

function Deadline({ claim }) {
	const note = deadlineNote(claim.load, claim.customer, useNow());
	return note && <Banner icon="time-outline" tone={note.tone} message={note.label} />;
}

export function AmountCard({ claim }) {
	const { cents, paidCents, status, load } = claim;
	return (
		<Card title="Amount" role="group" aria-label="Claim amount">
			<Text variant="timer">{formatMoney(cents)}</Text>
			{cents !== load.detentionCentsTotal && claim.corrections.length > 0 && (
				<FactRow label="Before corrections" value={formatMoney(load.detentionCentsTotal)} tone="muted" />
			)}
			{paidCents > 0 && <FactRow label="Paid" value={formatMoney(paidCents)} tone="green" />}
			{paidCents > 0 && isUnpaid(claim) && (
				<FactRow label="Still owed" value={formatMoney(balanceCents(claim))} />
			)}
			{status === "writtenOff" && <FactRow label="Written off" value={formatMoney(balanceCents(claim))} />}
			{isDraft(claim) && !cents && (
				<Banner message="There is nothing to claim. If the paperwork says otherwise, correct the times or the terms." />
			)}
			{isDraft(claim) && <Deadline claim={claim} />}
		</Card>
	);
}
