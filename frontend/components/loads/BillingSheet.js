import { billingOf } from "@docktally/rules/loadEdits";
import { api } from "../../services/api";
import { FormSheet } from "../forms/FormSheet";
import { Text } from "../Text";
import { BillingFields } from "./BillingFields";

export const BillingSheet = ({ load, onClose }) => (
	<FormSheet
		title="Who is billed"
		defaultValues={{ ...billingOf(load), customer: load.customer, billingWas: billingOf(load) }}
		save={values => api.patch(`/loads/${load.id}/billing`, values)}
		success="Billing saved"
		onClose={onClose}
	>
		<BillingFields />
		<Text variant="small" tone="muted">
			The load keeps its stops and its terms.
		</Text>
	</FormSheet>
);
