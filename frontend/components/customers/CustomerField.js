import { useState } from "react";
import { useWatch } from "react-hook-form";
import { api } from "../../services/api";
import { Button } from "../Button";
import { FormSheet } from "../forms/FormSheet";
import { PickerField } from "../forms/PickerField";
import { EmailField, TextField } from "../forms/TextField";
import { Row } from "../Layout";

const describe = ({ name, email }) => ({
	icon: "briefcase-outline",
	title: name,
	detail: email ?? "No e-mail address yet",
});

function OtherChoices({ onPick }) {
	const [adding, setAdding] = useState(false);
	const chosen = Boolean(useWatch({ name: "customerId" }));
	return (
		<Row wrap gap={8}>
			{chosen && <Button grow label="No customer" onPress={() => onPick(null)} />}
			<Button grow icon="add" label="New customer" onPress={() => setAdding(true)} />
			{adding && (
				<FormSheet
					title="New customer"
					submitLabel="Add customer"
					defaultValues={{ name: "", email: "" }}
					save={values => api.post("/customers", values)}
					success="Customer added"
					onSaved={onPick}
					onClose={() => setAdding(false)}
				>
					<TextField autoFocus name="name" label="Name" autoCapitalize="words" />
					<EmailField
						name="email"
						label="E-mail for claims"
						hint="Set their terms and notices under Customers."
					/>
				</FormSheet>
			)}
		</Row>
	);
}

/** Picks who is billed, as `customerId` and `customer`. `onPicked` gets the whole customer, or null. */
export const CustomerField = props => (
	<PickerField
		name="customerId"
		label="Customer"
		placeholder="No customer"
		path="/customers"
		describe={describe}
		emptyMessage="No customers yet. Add the broker or shipper who pays for this load."
		extra={pick => <OtherChoices onPick={pick} />}
		{...props}
	/>
);
