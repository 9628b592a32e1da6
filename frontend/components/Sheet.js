import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../context/ThemeContext";
import { useIsWide } from "../hooks/useIsWide";
import { IconButton } from "./Button";
import { Card } from "./Card";
import { Row } from "./Layout";
import { Text } from "./Text";

/** A dialog, under the thumb on a phone and centred at a desk. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }) {
	const { top, bottom } = useSafeAreaInsets();
	const backdrop = {
		backgroundColor: useColors().backdrop,
		justifyContent: useIsWide() ? "center" : "flex-end",
	};
	return (
		<Modal
			accessibilityRole={Platform.select({ web: "dialog" })}
			transparent
			statusBarTranslucent
			aria-label={title}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView behavior="padding" style={[styles.backdrop, backdrop]}>
				<Card style={[styles.sheet, { marginTop: top + 12, marginBottom: bottom + 12 }]}>
					<Row style={styles.header}>
						<Text variant="heading" role="heading" aria-level={2} grow>
							{title}
						</Text>
						<IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
					</Row>
					<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
						{children}
					</ScrollView>
				</Card>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, alignItems: "center", paddingHorizontal: 10 },
	sheet: { width: "100%", maxWidth: 520, flexShrink: 1, padding: 0, gap: 0, borderRadius: 24 },
	header: { paddingLeft: 18, paddingRight: 6, paddingTop: 8 },
	content: { padding: 18, paddingTop: 4, gap: 12 },
});
