import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const KINDS = {
	primary: colors => ["onButton", { backgroundColor: colors.button, borderColor: colors.button }],
	plain: colors => ["text", { backgroundColor: colors.card, borderColor: colors.line }],
	danger: colors => ["red", colors.tint("red")],
	link: () => ["blue", { borderColor: "transparent" }],
};

/** `big` is a driver's next action. `grow` shares a row. */
export function Button({ label, icon, kind = "plain", big, grow, busy, disabled, style, ...props }) {
	const colors = useColors();
	const [tone, surface] = KINDS[kind](colors);
	return (
		<Tappable
			disabled={disabled || busy}
			aria-busy={busy}
			style={[
				styles.button,
				label && styles.labelled,
				big && styles.big,
				grow && styles.grow,
				surface,
				style,
			]}
			{...props}
		>
			{busy ? (
				<ActivityIndicator aria-hidden color={colors[tone]} />
			) : (
				icon && <Icon name={icon} tone={tone} />
			)}
			{label && (
				<Text variant={big ? "heading" : "strong"} tone={tone} align="center">
					{label}
				</Text>
			)}
		</Tappable>
	);
}

export const IconButton = ({ icon, label, tone = "text", size = 22, style, ...props }) => (
	<Tappable aria-label={label} style={[styles.icon, style]} {...props}>
		<Icon name={icon} tone={tone} size={size} />
	</Tappable>
);

const centred = { alignItems: "center", justifyContent: "center" };

const styles = StyleSheet.create({
	button: {
		...centred,
		flexDirection: "row",
		gap: 8,
		minHeight: 48,
		minWidth: 48,
		borderRadius: 16,
		borderWidth: 1,
	},
	labelled: { paddingHorizontal: 16, paddingVertical: 8 },
	big: { minHeight: 56 },
	grow: { flexGrow: 1, flexShrink: 1 },
	icon: { ...centred, width: 48, height: 48, borderRadius: 24 },
});
