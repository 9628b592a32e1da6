import { isDraft } from "@docktally/rules/claimLedger";
import { correctionsAt, describeCorrection, recordedValue } from "@docktally/rules/corrections";
import { dotted } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { Button } from "../../components/Button";
import { TextField } from "../../components/forms/TextField";
import { Icon } from "../../components/Icon";
import { Divider, Row, Stack } from "../../components/Layout";
import { SectionLabel, Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { ClaimSheet } from "./ClaimSheet";
import { useClaimPost } from "./useClaimPost";

const UNDO = {
	title: "Undo these corrections?",
	message: "The claim goes back to what was recorded.",
	yes: "Use the record",
};

export const CorrectionSheet = ({ example, children, ...sheet }) => (
	<ClaimSheet submitLabel="Save correction" success="Correction saved" {...sheet}>
		<Text tone="muted">
			The record stays as it is. The broker sees both values, your reason and your name.
		</Text>
		{children}
		<TextField name="reason" label="Reason" placeholder={example} />
	</ClaimSheet>
);

function Correction({ load, correction }) {
	const { label, recorded, claimed } = describeCorrection(load, correction);
	return (
		<Row align="flex-start">
			<Icon name="create-outline" tone="amber" />
			<Stack grow gap={0}>
				<Text variant="smallStrong">{`${label}: ${claimed}`}</Text>
				<Text variant="small">{`Recorded: ${recorded}`}</Text>
				<Text variant="small" tone="muted">
					{dotted(correction.reason, correction.author, formatLocal(correction.at))}
				</Text>
			</Stack>
		</Row>
	);
}

/** The corrections to one stop or, with a null `stopId`, to the terms. */
export function Corrections({ claim, stopId }) {
	const made = correctionsAt(claim.corrections, stopId);
	const post = useClaimPost(claim);
	const recorded = Object.fromEntries(made.map(one => [one.field, recordedValue(claim.load, one)]));
	const undo = useAction(
		() => post(stopId ? "times" : "terms", { ...recorded, stopId, reason: "Back to the record" }),
		{
			question: UNDO,
		},
	);
	if (!made.length) return null;
	return (
		<Stack gap={8} role="group" aria-label="Corrections">
			<Divider />
			<Row spread>
				<SectionLabel>Corrected</SectionLabel>
				{isDraft(claim) && <Button kind="link" label="Undo" busy={undo.busy} onPress={undo.run} />}
			</Row>
			{made.map(correction => (
				<Correction key={correction.field} load={claim.load} correction={correction} />
			))}
		</Stack>
	);
}
