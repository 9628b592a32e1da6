import { STARTING_POLICY } from "@docktally/rules/limits";
import { useWatch } from "react-hook-form";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { SwitchField } from "../../components/forms/ChoiceField";
import { EditorScreen } from "../../components/forms/EditorScreen";
import { NumberField } from "../../components/forms/NumberField";
import { EmailField, TextField } from "../../components/forms/TextField";
import { LoadedScreen } from "../../components/LoadedScreen";
import { PolicyFields } from "../../components/policy/PolicyFields";
import { useApi } from "../../hooks/useApi";
import { useServerConfig } from "../../hooks/useServerConfig";
import { api } from "../../services/api";

const NEW_CUSTOMER = {
	name: "",
	email: "",
	noticeEmail: null,
	noticesOn: false,
	noticeLeadMinutes: 30,
	claimWindowHours: null,
};

const WhileOn = ({ name, children }) => (useWatch({ name }) ? children : null);

function NoMailWarning() {
	const canMail = useServerConfig().mail;
	if (canMail) return null;
	return (
		<Banner message="This server can't send e-mail, so no notice will go out. Ask whoever runs it to set up mail." />
	);
}

function saveCustomer({ id, hasTerms, policy, ...fields }) {
	const customer = { ...fields, policy: hasTerms ? policy : null };
	return id ? api.patch(`/customers/${id}`, customer) : api.post("/customers", customer);
}

const CustomerEditor = ({ customer }) => (
	<EditorScreen
		title={customer.name || "New customer"}
		submitLabel="Save customer"
		defaultValues={{
			...customer,
			hasTerms: Boolean(customer.policy),
			policy: customer.policy ?? STARTING_POLICY,
		}}
		save={saveCustomer}
		success="Customer saved"
	>
		{customer.email === null && (
			<Banner message="An import added this customer by name. Add an e-mail address so that claims can be mailed." />
		)}
		<Card title="Who pays">
			<TextField name="name" label="Name" autoCapitalize="words" />
			<EmailField name="email" label="E-mail for claims" />
			<NumberField
				name="claimWindowHours"
				label="Time allowed for a claim"
				suffix="hours"
				hint="From the end of the load. Leave it blank if they set no limit."
			/>
		</Card>
		<Card title="Notices">
			<NoMailWarning />
			<SwitchField
				name="noticesOn"
				title="Send notices"
				detail="Mail them before free time ends, when detention starts, and when a detained truck leaves."
			/>
			<EmailField
				name="noticeEmail"
				label="E-mail for notices"
				hint="Leave it blank to use the one for claims. A load's contact gets them too."
			/>
			<NumberField
				name="noticeLeadMinutes"
				label="Warning before free time ends"
				suffix="min"
				hint="With notices off, dispatchers are reminded to phone instead."
			/>
		</Card>
		<Card title="Terms">
			<SwitchField
				name="hasTerms"
				title="Usual terms"
				detail="They fill each new load for this customer. Loads already entered keep their own."
			/>
			<WhileOn name="hasTerms">
				<PolicyFields name="policy" />
			</WhileOn>
		</Card>
	</EditorScreen>
);

export const NewCustomerScreen = () => <CustomerEditor customer={NEW_CUSTOMER} />;

export function CustomerEditorScreen({ route: { params } }) {
	// Not cached, since the form starts from whatever it is first given.
	const query = useApi(`/customers/${params.customerId}`, undefined, { gcTime: 0 });
	return (
		<LoadedScreen narrow title="Customer" query={query}>
			{customer => <CustomerEditor customer={customer} />}
		</LoadedScreen>
	);
}
