import { formatCount } from "@docktally/rules/format";
import { IMPORT_MAX } from "@docktally/rules/importFields";
import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Field } from "../../components/forms/Field";
import { Input } from "../../components/forms/Input";
import { ItemRow } from "../../components/ItemRow";
import { Screen } from "../../components/Screen";
import { useAction } from "../../hooks/useAction";
import { api } from "../../services/api";
import { device } from "../../services/device";
import { IMPORT_KINDS } from "./importKinds";

const MEGABYTES = `${IMPORT_MAX.bytes / 1024 / 1024} MB`;

async function openFile(pasted) {
	const file = await (pasted ? device.files.fromText("Pasted rows", pasted) : device.files.pick());
	if (file?.size > IMPORT_MAX.bytes)
		throw new Error(`That is over ${MEGABYTES}. Split it, and import each part.`);
	return file && { ...file, chosenAt: Date.now() };
}

export function ChooseFile({ kind, pasted, onPaste, onChosen }) {
	const { title, needs } = IMPORT_KINDS[kind];
	const { mutate: open, error } = useMutation({
		mutationFn: openFile,
		onSuccess: file => file && onChosen(file),
	});
	const template = useAction(() => api.download(`/imports/${kind}/template`, `${kind}-template.csv`));

	return (
		<Screen back narrow title={title} subtitle="You see a preview before it is saved">
			{error && <Banner tone="red" message={error.message} />}
			<EmptyState
				icon="cloud-upload-outline"
				title="A CSV or Excel file"
				message={`${needs} Up to ${formatCount(IMPORT_MAX.rows, "row")} and ${MEGABYTES}.`}
				action={{ kind: "primary", icon: "folder-open-outline", label: "Choose a file", onPress: open }}
			/>
			<Card>
				<Field label="Or paste rows" hint="Copy them from your spreadsheet, with their headings.">
					<Input
						multiline
						numberOfLines={5}
						label="Or paste rows"
						autoCapitalize="none"
						autoCorrect={false}
						value={pasted}
						onChangeText={onPaste}
						style={styles.pasted}
					/>
				</Field>
				{Boolean(pasted.trim()) && (
					<Button kind="primary" label="Preview these rows" onPress={() => open(pasted)} />
				)}
			</Card>
			<Card>
				<ItemRow
					icon="download-outline"
					title="Download a template"
					detail="Your own headings work too. Docktally recognizes the columns."
					onPress={template.run}
				/>
			</Card>
		</Screen>
	);
}

const styles = StyleSheet.create({ pasted: { maxHeight: 180, overflow: "hidden" } });
