import { STARTING_POLICY } from "@docktally/rules/limits";
import { policySentence } from "@docktally/rules/policySentence";
import { Card } from "../../components/Card";
import { FormSheet } from "../../components/forms/FormSheet";
import { ItemRow } from "../../components/ItemRow";
import { PolicyFields } from "../../components/policy/PolicyFields";
import { Text } from "../../components/Text";

export const TermsCard = ({ policy, onEdit }) => (
	<Card title="Detention terms">
		<ItemRow
			title="For loads that have none"
			detail={policy ? policySentence(policy) : "Not set yet"}
			onPress={onEdit}
		/>
	</Card>
);

export const TermsSheet = ({ policy, check, onChosen, onClose }) => (
	<FormSheet
		title="Detention terms"
		submitLabel="Use these terms"
		defaultValues={{ policy: policy ?? STARTING_POLICY }}
		save={values => check(values.policy)}
		onSaved={plan => onChosen(plan.policy)}
		onClose={onClose}
	>
		<Text tone="muted">
			A load takes its terms from the file, then from its customer, and the rest from here.
		</Text>
		<PolicyFields name="policy" />
	</FormSheet>
);
