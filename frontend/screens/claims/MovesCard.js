import {
	allowsMove,
	isDraft,
	isUnpaid,
	getLastEffectivePayment,
	MARKED_STATUSES,
} from "@docktally/rules/claimLedger";
import { formatMoney } from "@docktally/rules/format";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { useAction } from "../../hooks/useAction";
import { useServerConfig } from "../../hooks/useServerConfig";
import { MarkSentButton } from "./MarkSentButton";
import { PaymentSheet } from "./PaymentSheet";
import { SendSheet } from "./SendSheet";
import { StatusSheet, statusWords } from "./StatusSheet";
import { useClaimPost } from "./useClaimPost";

function UndoPaymentButton({ claim }) {
	const { run, busy } = useAction(useClaimPost(claim), {
		question: {
			title: `Undo the payment of ${formatMoney(getLastEffectivePayment(claim.entries).cents)}?`,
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
	const canMail = useServerConfig().mail;
	const followUp = useAction(() => post("follow-up"), { success: "Follow-up sent" });
	if (claim.status === "void") return null;
	return (
		<Card title={isDraft(claim) ? "Other options" : "Update"}>
			{canMail && allowsMove(claim, "followUp") && !claim.mailFailed && (
				<Button
					icon="mail-outline"
					label="Send a follow-up"
					busy={followUp.busy}
					onPress={claim.recipient ? followUp.run : () => onOpen(SendSheet, { action: "follow-up" })}
				/>
			)}
			{canMail && allowsMove(claim, "markedSent") && claim.cents > 0 && (
				<MarkSentButton icon="download-outline" claim={claim} />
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
