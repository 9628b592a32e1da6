import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { Row } from "../components/Layout";
import { Text } from "../components/Text";
import { useColors } from "./ThemeContext";

const SHOWN_MS = { green: 3000, red: 7000 };

const ToastContext = createContext();

/** `toast(message)` for a success, `toast(message, "red")` for a failure. */
export const useToast = () => useContext(ToastContext);

export function ToastProvider({ children }) {
	const colors = useColors();
	const { top } = useSafeAreaInsets();
	const [toast, setToast] = useState(null);
	const show = useCallback((message, tone = "green") => setToast({ message, tone }), []);

	useEffect(() => {
		if (!toast) return;
		AccessibilityInfo.announceForAccessibility(toast.message);
		const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<ToastContext value={show}>
			{children}
			<View role="status" style={[styles.shelf, { top: top + 12 }]}>
				{toast && (
					<Row style={[styles.toast, { backgroundColor: colors[toast.tone] }]}>
						<Icon name={toast.tone === "red" ? "alert-circle" : "checkmark-circle"} tone="card" />
						<Text variant="control" tone="card">
							{toast.message}
						</Text>
					</Row>
				)}
			</View>
		</ToastContext>
	);
}

const styles = StyleSheet.create({
	shelf: { position: "absolute", left: 16, right: 16, alignItems: "center", pointerEvents: "none" },
	toast: {
		maxWidth: "100%",
		paddingHorizontal: 18,
		paddingVertical: 12,
		borderRadius: 24,
		boxShadow: "0 4px 16px #00000033",
	},
});
