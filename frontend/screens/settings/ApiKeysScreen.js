import { dotted } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { useState } from "react";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { RecordList } from "../../components/lists/RecordList";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { usePages } from "../../hooks/useApi";
import { useCopy } from "../../hooks/useCopy";
import { api } from "../../services/api";
import { device } from "../../services/device";
import { RevokeButton } from "./RevokeButton";

const EMPTY = {
	icon: "key-outline",
	title: "No API keys yet",
	message:
		"With a key, your dispatch software can send in loads, facilities and customers, and read records and claims.",
};

function Key({ apiKey: { id, name, ending, lastUsedAt } }) {
	const use = lastUsedAt ? `Used ${formatLocal(lastUsedAt, undefined, "date")}` : "Never used";
	return (
		<ItemRow icon="key-outline" tone="green" title={name} detail={dotted(`Ends in ${ending}`, use)}>
			<RevokeButton
				path={`/keys/${id}`}
				name={name}
				consequence="Whatever uses this key stops working at once."
				success="Key revoked"
			/>
		</ItemRow>
	);
}

function NewKey({ token, onDone }) {
	const copy = useCopy();
	return (
		<Card title="Your new key">
			<Text variant="number" selectable>
				{token}
			</Text>
			<Text tone="amber">Copy it now. It is shown only this once.</Text>
			<Row>
				<Button
					grow
					kind="primary"
					icon="copy-outline"
					label="Copy"
					onPress={() => copy(token, "Key copied")}
				/>
				<Button grow label="Done" onPress={onDone} />
			</Row>
		</Card>
	);
}

export function ApiKeysScreen() {
	const [naming, setNaming] = useState(false);
	const [created, setCreated] = useState(null);
	return (
		<Screen
			back
			fixed
			narrow
			title="API keys"
			actions={<Button kind="primary" icon="add" label="New key" onPress={() => setNaming(true)} />}
		>
			<RecordList
				query={usePages("/keys")}
				header={created && <NewKey token={created.token} onDone={() => setCreated(null)} />}
				renderCard={apiKey => <Key apiKey={apiKey} />}
				empty={EMPTY}
				footer={
					<Text variant="small" tone="muted" align="center" selectable>
						The API is described at {device.apiUrl}/openapi.json
					</Text>
				}
			/>
			{naming && (
				<FormSheet
					title="New API key"
					submitLabel="Create key"
					defaultValues={{ name: "" }}
					save={values => api.post("/keys", values)}
					onSaved={setCreated}
					onClose={() => setNaming(false)}
				>
					<TextField name="name" label="Name" hint="The system that will use it." />
				</FormSheet>
			)}
		</Screen>
	);
}
