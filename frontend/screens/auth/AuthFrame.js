import { useEffect } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "../../components/Card";
import { Form } from "../../components/forms/Form";
import { Divider, Stack } from "../../components/Layout";
import { Logo } from "../../components/Logo";
import { Pill } from "../../components/Pill";
import { Text } from "../../components/Text";
import { useColors } from "../../context/ThemeContext";
import { device } from "../../services/device";
import { reportSignOuts } from "../../services/session";

const Brand = ({ compact }) => (
	<Stack align="center" gap={10} style={compact && styles.inLine}>
		<Logo size={compact ? 36 : 72} />
		<Text variant="title">Docktally</Text>
		{!compact && <Pill tone="blue" icon="time-outline" label="Get paid for the wait" />}
	</Stack>
);

/** The page around a visitor's form: the brand, a card, and links to the other forms as its `footer`. */
export function AuthFrame({ form, title, subtitle, compact, footer, children }) {
	const { page, tint } = useColors();
	const { top, bottom } = useSafeAreaInsets();

	useEffect(() => {
		reportSignOuts();
		return device.network.onChange(reportSignOuts);
	}, []);

	return (
		<KeyboardAvoidingView
			behavior="padding"
			role="main"
			style={[styles.page, { backgroundColor: page, paddingTop: top }]}
		>
			<View style={[styles.halo, tint("blue")]} />
			<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
				<Stack gap={20} style={[styles.column, { paddingBottom: bottom }]}>
					<Brand compact={compact} />
					<Card style={styles.card}>
						<Stack gap={4}>
							<Text variant="heading" role="heading" aria-level={1}>
								{title}
							</Text>
							<Text tone="muted">{subtitle}</Text>
						</Stack>
						<Divider />
						<Form form={form}>{children}</Form>
					</Card>
					<Stack gap={4}>{footer}</Stack>
				</Stack>
			</ScrollView>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1, overflow: "hidden" },
	halo: { position: "absolute", top: -200, right: -140, width: 340, height: 340, borderRadius: 170 },
	centred: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 16, paddingVertical: 20 },
	column: { width: "100%", maxWidth: 420, alignSelf: "center" },
	inLine: { flexDirection: "row", justifyContent: "center" },
	card: { padding: 20 },
});
