import { CLAIM_STATUS_LABELS } from "@docktally/rules/claimLedger";
import { Pill } from "../../components/Pill";

const TONES = { sent: "blue", approved: "green", disputed: "red", partlyPaid: "amber", paid: "green" };

export const ClaimPill = ({ claim: { status, mailFailed } }) =>
	mailFailed ? (
		<Pill label="Mail failed" tone="red" icon="alert-circle" />
	) : (
		<Pill label={CLAIM_STATUS_LABELS[status]} tone={TONES[status]} />
	);
