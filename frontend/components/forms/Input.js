import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { TYPE } from "../../theme/type";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Text } from "../Text";

/** The frame of anything that is typed in or picked. */
export function useInputFrame({ invalid, focused }) {
	const colors = useColors();
	const edge = (invalid && colors.red) || (focused && colors.blue) || colors.outline;
	return [
		styles.frame,
		{ backgroundColor: colors.card, borderColor: edge },
		focused && { boxShadow: `0 0 0 1px ${edge}` },
	];
}

/** A bare text box. `prefix` and `suffix` are units, and `trailing` is a button. */
export function Input({ label, icon, prefix, suffix, trailing, invalid, onBlur, style, ...props }) {
	const colors = useColors();
	const [focused, setFocused] = useState(false);
	return (
		<Row gap={8} style={[useInputFrame({ invalid, focused }), trailing && styles.flush, style]}>
			{icon && <Icon name={icon} tone="muted" size={18} />}
			{prefix && (
				<Text tone="muted" style={styles.unit}>
					{prefix}
				</Text>
			)}
			<TextInput
				aria-label={label}
				aria-invalid={invalid}
				placeholderTextColor={colors.muted}
				onFocus={() => setFocused(true)}
				onBlur={() => {
					setFocused(false);
					onBlur?.();
				}}
				style={[styles.input, props.multiline && styles.tall, { color: colors.text }]}
				{...props}
			/>
			{suffix && (
				<Text tone="muted" style={styles.unit}>
					{suffix}
				</Text>
			)}
			{trailing}
		</Row>
	);
}

const styles = StyleSheet.create({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 50,
		borderWidth: 1,
		borderRadius: 14,
		paddingLeft: 14,
		paddingRight: 14,
	},
	flush: { paddingRight: 0, gap: 4 },
	unit: { flexShrink: 0 },
	// Under 16 points, Safari on a phone zooms the page on focus.
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 48,
		fontFamily: TYPE.body.fontFamily,
		fontSize: 16,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	tall: { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" },
});
