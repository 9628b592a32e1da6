import { brokerChecks } from "@docktally/rules/claimChecks";
import { balanceCents, isDraft } from "@docktally/rules/claimLedger";
import { formatMoney } from "@docktally/rules/format";
import { overbillingWarnings } from "@docktally/rules/overbilling";
import { Banner } from "../../components/Banner";
import { EmailField, TextField } from "../../components/forms/TextField";
import { Stack } from "../../components/Layout";
import { Text } from "../../components/Text";
import { useNow } from "../../hooks/useNow";
import { CheckList, checkPayee } from "./CheckList";
import { ClaimSheet } from "./ClaimSheet";

function FailedChecks({ claim }) {
	const checks = [...brokerChecks(claim, useNow()), checkPayee(claim.company), ...overbillingWarnings(claim)];
	const failedChecks = checks.filter(check => !check.ok);
	if (!failedChecks.length) return null;
	return (
		<Stack gap={8} role="group" aria-label="Warnings">
			<Text tone="muted">You can send it now, but the broker may question this:</Text>
			<CheckList checks={failedChecks} />
		</Stack>
	);
}

export function SendSheet({ claim, action = "send", onClose }) {
	const { contactEmail } = claim.load;
	const what = action === "send" ? `claim ${claim.number}` : "a follow-up";
	return (
		<ClaimSheet
			claim={claim}
			action={action}
			title={`Send ${what} for ${formatMoney(balanceCents(claim))}`}
			submitLabel="Send now"
			defaultValues={{ to: claim.recipient ?? "" }}
			success={`Sent ${what}`}
			onClose={onClose}
		>
			{isDraft(claim) && <FailedChecks claim={claim} />}
			<EmailField
				name="to"
				label="To"
				hint={contactEmail && contactEmail !== claim.recipient && `With a copy to ${contactEmail}.`}
			/>
			<TextField multiline name="note" label="Message" placeholder="Optional" />
			<Text variant="small" tone="muted">
				Replies come to you. To change a claim once it is sent, void it and claim again.
			</Text>
		</ClaimSheet>
	);
}

export function FailedMail({ claim, onOpen }) {
	const { kind, recipient } = claim.entries.findLast(entry => entry.mailStatus === "failed");
	const [action, what] = kind === "followUp" ? ["follow-up", "follow-up"] : ["send", "claim"];
	return (
		<Banner
			tone="red"
			message={`The ${what} could not be mailed to ${recipient}.`}
			action={{ label: "Send again", onPress: () => onOpen(SendSheet, { action }) }}
		/>
	);
}
