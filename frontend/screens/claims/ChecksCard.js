import { brokerChecks } from "@docktally/rules/claimChecks";
import { isDraft } from "@docktally/rules/claimLedger";
import { formatLocal } from "@docktally/rules/localTime";
import { overbillingWarnings } from "@docktally/rules/overbilling";
import { stopsMissingPaperwork } from "@docktally/rules/paperworkRequest";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useNow } from "../../hooks/useNow";
import { CheckList, checkPayee } from "./CheckList";
import { useClaimPost } from "./useClaimPost";

const BrokerChecks = ({ claim }) => <CheckList checks={brokerChecks(claim, useNow())} />;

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
	const payeeCheck = checkPayee(claim.company);
	return (
		<>
			<Card title="What the broker will check" role="group" aria-label="Checks">
				<BrokerChecks claim={claim} />
				{isDraft(claim) && <AskDriver claim={claim} />}
				<CheckList checks={[payeeCheck]} />
				{isDraft(claim) && !payeeCheck.ok && (
					<Button label="Add where to pay" onPress={() => navigation.navigate("Company")} />
				)}
			</Card>
			{warnings.length > 0 && (
				<Card title="May look overbilled">
					<CheckList checks={warnings} />
				</Card>
			)}
		</>
	);
}
