import { isDraft, isUnpaid } from "@docktally/rules/claimLedger";
import { Button } from "../../components/Button";
import { useAction } from "../../hooks/useAction";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { useServerConfig } from "../../hooks/useServerConfig";
import { downloadPacket } from "./downloadPacket";
import { MarkSentButton } from "./MarkSentButton";
import { PaymentSheet } from "./PaymentSheet";
import { SendSheet } from "./SendSheet";

function NextStepButton({ claim, onOpen, ...button }) {
	const canMail = useServerConfig().mail;
	const openClaim = useOpenClaim();
	if (isDraft(claim) && !canMail) return <MarkSentButton {...button} claim={claim} disabled={!claim.cents} />;
	if (isDraft(claim)) {
		return (
			<Button
				{...button}
				icon="mail"
				label="Send to broker"
				disabled={!claim.cents}
				onPress={() => onOpen(SendSheet)}
			/>
		);
	}
	if (isUnpaid(claim)) {
		return <Button {...button} icon="cash" label="Record payment" onPress={() => onOpen(PaymentSheet)} />;
	}
	if (claim.status !== "void") return null;
	return (
		<Button
			{...button}
			label="Claim again"
			busy={openClaim.busy}
			onPress={() => openClaim.run(claim.loadId)}
		/>
	);
}

/** The PDF download and the claim's primary action. */
export function MainActions({ claim, grow, onOpen }) {
	const download = useAction(downloadPacket);
	const pdfLabel = isDraft(claim) ? "Preview PDF" : "Download PDF";
	return (
		<>
			<Button
				aria-label={pdfLabel}
				label={grow ? "PDF" : pdfLabel}
				icon={grow && "download-outline"}
				busy={download.busy}
				onPress={() => download.run(claim)}
			/>
			<NextStepButton kind="primary" grow={grow} claim={claim} onOpen={onOpen} />
		</>
	);
}
