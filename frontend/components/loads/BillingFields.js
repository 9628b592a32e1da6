import { CustomerField } from "../customers/CustomerField";
import { EmailField, TextField } from "../forms/TextField";
import { Row } from "../Layout";

export const BillingFields = ({ onCustomer }) => (
	<>
		<CustomerField onPicked={onCustomer} />
		<Row wrap align="flex-start">
			<TextField
				grow
				name="customerReference"
				label="Broker's number"
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<TextField grow name="contactName" label="Contact name" autoCapitalize="words" />
		</Row>
		<EmailField name="contactEmail" label="Contact e-mail" />
	</>
);
