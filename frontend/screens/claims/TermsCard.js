import { isDraft } from "@docktally/rules/claimLedger";
import { policySentence } from "@docktally/rules/policySentence";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { PolicyFields } from "../../components/policy/PolicyFields";
import { Text } from "../../components/Text";
import { Corrections, CorrectionSheet } from "./Corrections";

export function TermsCard({ claim, policy }) {
	const [correcting, setCorrecting] = useState(false);
	return (
		<Card title="Terms">
			<Text>{policySentence(policy)}</Text>
			{isDraft(claim) && (
				<Row>
					<Button label="Correct the terms" onPress={() => setCorrecting(true)} />
				</Row>
			)}
			<Corrections claim={claim} stopId={null} />
			{correcting && (
				<CorrectionSheet
					claim={claim}
					action="terms"
					title="Correct the terms"
					example="As on the rate confirmation"
					defaultValues={{ policy }}
					onClose={() => setCorrecting(false)}
				>
					<PolicyFields name="policy" />
				</CorrectionSheet>
			)}
		</Card>
	);
}
