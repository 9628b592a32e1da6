import { brokerChecks } from "@docktally/rules/claimChecks";
import { isDraft } from "@docktally/rules/claimLedger";
import { formatLocal } from "@docktally/rules/localTime";
import { overbillingWarnings } from "@docktally/rules/overbilling";
import { stopsMissingPaperwork } from "@docktally/rules/paperworkRequest";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Row, Stack } from "../../components/Layout";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useNow } from "../../hooks/useNow";
import { useClaimPost } from "./useClaimPost";

const Check = ({ ok, label, place }) => (
	<Row align="flex-start">
		<Stack role="img" aria-label={ok ? "Good" : "Warning"} accessible>
			<Icon name={ok ? "checkmark-circle" : "warning"} tone={ok ? "green" : "amber"} size={21} />
		</Stack>
		<Stack grow gap={0}>
			<Text>{label}</Text>
			{place && (
				<Text variant="small" tone="muted">
					{place}
				</Text>
			)}
		</Stack>
	</Row>
);

const listed = checks => checks.map((check, index) => <Check key={index} {...check} />);

const BrokerChecks = ({ claim }) => listed(brokerChecks(claim, useNow()));

function AskDriver({ claim }) {
	const { driver, paperworkAskedAt } = claim.load;
	const missing = stopsMissingPaperwork(claim.load).length;
	const { run, busy } = useAction(useClaimPost(claim), { success: `${driver.name} has been asked` });
	if (!missing) return null;
	const label = paperworkAskedAt ? "Ask again" : `Ask the driver for ${missing > 1 ? "them" : "it"}`;
	return (
		<>
			<Button label={label} busy={busy} onPress={() => run("ask-driver")} />
			{paperworkAskedAt && (
				<Text variant="small" tone="muted" align="center">
					Asked {formatLocal(paperworkAskedAt)}
				</Text>
			)}
		</>
	);
}

export function ChecksCard({ claim }) {
	const navigation = useNavigation();
	const warnings = overbillingWarnings(claim);
	const { payTo, address } = claim.company;
	return (
		<>
			<Card title="What the broker will check" role="group" aria-label="Checks">
				<BrokerChecks claim={claim} />
				{isDraft(claim) && <AskDriver claim={claim} />}
				<Check
					ok={payTo || address}
					label={payTo || address ? "Says where to pay" : "Doesn't say where to pay"}
				/>
				{isDraft(claim) && !payTo && !address && (
					<Button label="Add where to pay" onPress={() => navigation.navigate("Company")} />
				)}
			</Card>
			{warnings.length > 0 && <Card title="May look overbilled">{listed(warnings)}</Card>}
		</>
	);
}
