import { StyleSheet, View } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Tappable } from "./Tappable";
import { SectionLabel } from "./Text";

/** A card with `onPress` is one button, so it must hold no other. */
export function Card({ title, style, children, ...props }) {
	const { card, line } = useColors();
	const Surface = props.onPress ? Tappable : View;
	return (
		<Surface style={[styles.card, { backgroundColor: card, borderColor: line }, style]} {...props}>
			{title && <SectionLabel>{title}</SectionLabel>}
			{children}
		</Surface>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: 20, borderWidth: 1, padding: 16, gap: 12, boxShadow: "0 3px 10px #1B19160D" },
});
