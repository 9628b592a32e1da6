import { Text as NativeText, StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { TYPE } from "../theme/type";

// Type that is already large grows less with the system's text size, so that timers stay on one line.
const MOST_GROWTH = { timer: 1.15, title: 1.3, figure: 1.3 };

/** `variant` is a key of TYPE, and `tone` a key of the palette. */
export function Text({ variant = "body", tone = "text", align, grow, style, ...props }) {
	const color = useColors()[tone];
	return (
		<NativeText
			maxFontSizeMultiplier={MOST_GROWTH[variant]}
			style={[TYPE[variant], grow ? styles.grow : styles.shrink, { color, textAlign: align }, style]}
			{...props}
		/>
	);
}

export const SectionLabel = props => (
	<Text variant="label" tone="muted" role="heading" aria-level={2} {...props} />
);

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, grow: { flex: 1, minWidth: 0 } });
