import { api } from "../../services/api";
import { PickerField } from "../forms/PickerField";
import { EmailField, TextField } from "../forms/TextField";

const describeCustomer = ({ name, email }) => ({
	icon: "briefcase-outline",
	title: name,
	detail: email ?? "No e-mail address yet",
});

const CREATION_FORM = {
	title: "New customer",
	submitLabel: "Add customer",
	defaultValues: { name: "", email: "" },
	save: values => api.post("/customers", values),
	success: "Customer added",
	children: (
		<>
			<TextField autoFocus name="name" label="Name" autoCapitalize="words" />
			<EmailField
				name="email"
				label="E-mail for claims"
				hint="Set their terms and notices under Customers."
			/>
		</>
	),
};

/** Picks who is billed, as `customerId` and `customer`. `onPicked` gets the whole customer, or null. */
export const CustomerField = props => (
	<PickerField
		optional
		name="customerId"
		label="Customer"
		placeholder="No customer"
		path="/customers"
		describe={describeCustomer}
		emptyMessage="No customers yet. Add the broker or shipper who pays for this load."
		creationForm={CREATION_FORM}
		{...props}
	/>
);
