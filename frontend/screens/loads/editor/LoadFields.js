import { billingOf } from "@docktally/rules/loadEdits";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../components/Card";
import { PickerField } from "../../../components/forms/PickerField";
import { TextField } from "../../../components/forms/TextField";
import { Row } from "../../../components/Layout";
import { BillingFields } from "../../../components/loads/BillingFields";
import { NO_MORE_TERMS } from "../../../components/policy/MoreTerms";
import { PolicyFields } from "../../../components/policy/PolicyFields";
import { useToast } from "../../../context/ToastContext";
import { StopFields } from "./StopFields";

export const formValuesOf = ({ reference = "", driver = null, customer = null, policy, stops, ...load }) => ({
	reference,
	driver,
	driverId: driver && driver.id,
	customer,
	...billingOf(load),
	policy: { ...NO_MORE_TERMS, ...policy },
	stops,
});

export function LoadFields() {
	const { setValue } = useFormContext();
	const toast = useToast();

	function applyCustomerTerms(customer) {
		if (!customer?.policy) return;
		setValue("policy", { ...NO_MORE_TERMS, ...customer.policy }, { shouldDirty: true, shouldValidate: true });
		toast(`Terms filled in from ${customer.name}`);
	}

	return (
		<>
			<Card>
				<Row wrap align="flex-start">
					<View style={styles.field}>
						<TextField
							name="reference"
							label="Reference"
							placeholder="Your load number"
							autoCapitalize="characters"
							autoCorrect={false}
						/>
					</View>
					<View style={styles.field}>
						<PickerField
							name="driverId"
							label="Driver"
							path="/users"
							params={{ role: "driver" }}
							describe={driver => ({ title: driver.name, detail: driver.email })}
							emptyMessage="No drivers yet. Send one a code from Settings, Invite codes. They show here once they sign up."
						/>
					</View>
				</Row>
			</Card>
			<StopFields />
			<Card title="Who is billed (optional)">
				<BillingFields onCustomer={applyCustomerTerms} />
			</Card>
			<Card title="Detention terms">
				<PolicyFields name="policy" />
			</Card>
		</>
	);
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });
