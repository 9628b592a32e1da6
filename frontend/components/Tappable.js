import { Pressable, StyleSheet } from "react-native";

/** Anything that can be pressed, and shows it. `onPress` gets no event. */
export const Tappable = ({ onPress, disabled, style, ...props }) => (
	<Pressable
		role="button"
		disabled={disabled}
		onPress={() => onPress()}
		style={({ pressed, hovered }) => [
			style,
			hovered && styles.hovered,
			(pressed || disabled) && styles.dimmed,
		]}
		{...props}
	/>
);

const styles = StyleSheet.create({ hovered: { filter: "brightness(0.97)" }, dimmed: { opacity: 0.6 } });
