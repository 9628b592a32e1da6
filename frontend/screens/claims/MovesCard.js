import {
	allowsMove,
	isDraft,
	isUnpaid,
	lastStandingPayment,
	MARKED_STATUSES,
} from "@docktally/rules/claimLedger";
import { formatMoney } from "@docktally/rules/format";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { useAction } from "../../hooks/useAction";
import { downloadPacket } from "./MainActions";
import { PaymentSheet } from "./PaymentSheet";
import { SendSheet } from "./SendSheet";
import { StatusSheet, statusWords } from "./StatusSheet";
import { useClaimPost } from "./useClaimPost";

const MARK_SENT = {
	title: "Mark this claim sent?",
	message:
		"You get the PDF for the broker's portal, and nothing is mailed. The claim can't be changed afterwards.",
	yes: "Mark sent",
};

function UndoPaymentButton({ claim }) {
	const { run, busy } = useAction(useClaimPost(claim), {
		question: {
			title: `Undo the payment of ${formatMoney(lastStandingPayment(claim.entries).cents)}?`,
			message: "It is owed again. The history keeps both entries.",
			yes: "Undo payment",
			danger: true,
		},
		success: "Payment undone",
	});
	return <Button grow label="Undo last payment" busy={busy} onPress={() => run("undo-payment")} />;
}

/** Everything that can be done with a claim besides its main action. */
export function MovesCard({ claim, onOpen }) {
	const post = useClaimPost(claim);
	const markSent = useAction(() => post("mark-sent").then(downloadPacket), {
		question: MARK_SENT,
		success: "Marked sent",
	});
	const followUp = useAction(() => post("follow-up"), { success: "Follow-up sent" });
	if (claim.status === "void") return null;
	return (
		<Card title={isDraft(claim) ? "Other options" : "Update"}>
			{allowsMove(claim, "followUp") && !claim.mailFailed && (
				<Button
					icon="mail-outline"
					label="Send a follow-up"
					busy={followUp.busy}
					onPress={claim.recipient ? followUp.run : () => onOpen(SendSheet, { action: "follow-up" })}
				/>
			)}
			{allowsMove(claim, "markedSent") && claim.cents > 0 && (
				<Button
					icon="download-outline"
					label="Download and mark sent"
					busy={markSent.busy}
					onPress={markSent.run}
				/>
			)}
			<Row wrap gap={8}>
				{MARKED_STATUSES.filter(status => allowsMove(claim, status)).map(status => (
					<Button
						key={status}
						grow
						label={statusWords(claim, status).label}
						style={styles.half}
						onPress={() => onOpen(StatusSheet, { status })}
					/>
				))}
				{allowsMove(claim, "payment") && !isUnpaid(claim) && (
					<Button grow label="Record payment" onPress={() => onOpen(PaymentSheet)} />
				)}
				{allowsMove(claim, "paymentUndone") && <UndoPaymentButton claim={claim} />}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({ half: { flexBasis: "40%" } });
