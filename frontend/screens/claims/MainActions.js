import { isDraft, isUnpaid, packetName } from "@docktally/rules/claimLedger";
import { Button } from "../../components/Button";
import { useAction } from "../../hooks/useAction";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { api } from "../../services/api";
import { PaymentSheet } from "./PaymentSheet";
import { SendSheet } from "./SendSheet";

export const downloadPacket = claim => api.download(`/claims/${claim.id}/pdf`, packetName(claim));

/** The packet, and the claim's one next step. */
export function MainActions({ claim, grow, onOpen }) {
	const download = useAction(downloadPacket);
	const again = useOpenClaim();
	const next = { kind: "primary", grow };
	const packetLabel = isDraft(claim) ? "Preview PDF" : "Download PDF";
	return (
		<>
			<Button
				aria-label={packetLabel}
				{...(grow ? { label: "PDF", icon: "download-outline" } : { label: packetLabel })}
				busy={download.busy}
				onPress={() => download.run(claim)}
			/>
			{isDraft(claim) && (
				<Button
					{...next}
					icon="mail"
					label="Send to broker"
					disabled={!claim.cents}
					onPress={() => onOpen(SendSheet)}
				/>
			)}
			{isUnpaid(claim) && (
				<Button {...next} icon="cash" label="Record payment" onPress={() => onOpen(PaymentSheet)} />
			)}
			{claim.status === "void" && (
				<Button {...next} label="Claim again" busy={again.busy} onPress={() => again.run(claim.loadId)} />
			)}
		</>
	);
}
