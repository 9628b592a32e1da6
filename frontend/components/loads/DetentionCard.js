import { policySentence } from "@docktally/rules/policySentence";
import { Card } from "../Card";
import { LoadTotal } from "../stops/LoadTotal";
import { Text } from "../Text";

export const DetentionCard = ({ load }) => (
	<Card title="Detention on this load">
		<LoadTotal load={load} />
		<Text variant="small" tone="muted">
			{policySentence(load.policy)}
		</Text>
	</Card>
);
