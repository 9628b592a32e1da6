import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Button } from "../../components/Button";
import { Stack } from "../../components/Layout";
import { Text } from "../../components/Text";
import { useColors } from "../../context/ThemeContext";
import { useAction } from "../../hooks/useAction";
import { useAskBeforeClosing } from "../../hooks/useAskBeforeClosing";
import { onSocketMessage } from "../../services/socket";
import { IMPORT_KINDS } from "./importKinds";

function Progress() {
	const { line, button } = useColors();
	const [{ done, total }, setProgress] = useState({});
	useEffect(() => onSocketMessage("import:progress", setProgress), []);
	const percent = total ? Math.floor((100 * done) / total) : 0;
	return (
		<Stack gap={6}>
			<Text variant="smallStrong" tone="muted">
				{total ? `Saving: ${percent}%` : "Checking the file"}
			</Text>
			<View>
				<ProgressBar
					aria-label="Import"
					progress={percent / 100}
					color={button}
					style={[styles.bar, { backgroundColor: line }]}
				/>
			</View>
		</Stack>
	);
}

/** The preview's one next step: the terms if some load has none, and then the import. */
export function ImportBar({ kind, plan, checking, save, onSaved, onNeedTerms }) {
	const { run, busy } = useAction(save, { onDone: onSaved });
	const count = plan.created + plan.updated;
	useAskBeforeClosing(busy);

	if (plan.needsTerms)
		return <Button kind="primary" label="Set the detention terms" busy={checking} onPress={onNeedTerms} />;
	return (
		<>
			{busy && <Progress />}
			{!busy && plan.pending > 0 && (
				<Text variant="smallStrong" tone="amber">
					{IMPORT_KINDS[kind].count(plan.pending)} will stay out unless you answer the questions.
				</Text>
			)}
			<Button
				kind="primary"
				label={count ? `Import ${IMPORT_KINDS[kind].count(count)}` : "Nothing to import"}
				disabled={!count}
				busy={busy || checking}
				onPress={run}
			/>
		</>
	);
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });
