import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../context/ThemeContext";
import { useIsWide } from "../hooks/useIsWide";
import { useRestoreFocus } from "../hooks/useRestoreFocus";
import { IconButton } from "./Button";
import { Card } from "./Card";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

/** A modal dialog, open while mounted: a bottom sheet on a phone, centred at desktop width. `footer` doesn't scroll. */
export function Sheet({ title, footer, onClose, children }) {
	useRestoreFocus();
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
				{/* Not a Pressable, which would take the dialog's initial keyboard focus. */}
				<View
					style={StyleSheet.absoluteFill}
					onStartShouldSetResponder={() => true}
					onResponderRelease={() => onClose()}
				/>
				<Card style={[styles.sheet, { marginTop: top + 12, marginBottom: bottom + 12 }]}>
					<Row style={styles.header}>
						<Text variant="heading" role="heading" aria-level={2} numberOfLines={2} grow>
							{title}
						</Text>
						<IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
					</Row>
					<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
						{children}
					</ScrollView>
					{footer && (
						<Stack gap={10} style={styles.footer}>
							{footer}
						</Stack>
					)}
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
	footer: { padding: 18, paddingTop: 8 },
});
