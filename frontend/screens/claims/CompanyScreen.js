import { Card } from "../../components/Card";
import { EditorScreen } from "../../components/forms/EditorScreen";
import { TextField } from "../../components/forms/TextField";
import { Row } from "../../components/Layout";
import { LoadedScreen } from "../../components/LoadedScreen";
import { useApi } from "../../hooks/useApi";
import { api } from "../../services/api";

export const CompanyScreen = () => (
	<LoadedScreen narrow title="Company" query={useApi("/company", undefined, { gcTime: 0 })}>
		{company => (
			<EditorScreen
				title="Company"
				subtitle="Printed on every claim that you send"
				defaultValues={company}
				save={details => api.patch("/company", details)}
				success="Company saved"
			>
				<Card title="Carrier">
					<TextField name="name" label="Company name" autoCapitalize="words" />
					<TextField name="address" label="Address" autoCapitalize="words" />
					<Row wrap align="flex-start">
						<TextField grow name="phone" label="Phone" inputMode="tel" />
						<TextField grow name="mcNumber" label="MC number" prefix="MC" inputMode="numeric" />
					</Row>
				</Card>
				<Card title="Payment">
					<TextField
						multiline
						name="payTo"
						label="Where to pay"
						hint="The payee on the first line, then an address or bank details. If you factor, name your factor."
					/>
				</Card>
			</EditorScreen>
		)}
	</LoadedScreen>
);
