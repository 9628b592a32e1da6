import { StyleSheet, View } from "react-native";
import { useColors } from "../context/ThemeContext";
import { useIsWide } from "../hooks/useIsWide";

/** Children side by side, centred on one line. `spread` pushes them to the ends. */
export const Row = ({ gap = 10, rowGap = gap, spread, wrap, grow, align = "center", style, ...props }) => (
	<View
		style={[
			styles.row,
			spread && styles.spread,
			wrap && styles.wrap,
			grow && styles.grow,
			{ rowGap, columnGap: gap, alignItems: align },
			style,
		]}
		{...props}
	/>
);

/** Children one above another. */
export const Stack = ({ gap = 12, grow, align, style, ...props }) => (
	<View style={[grow && styles.grow, { gap, alignItems: align }, style]} {...props} />
);

/** Children with a narrow `aside` beside them at a desk. On a phone the aside comes first. */
export function Columns({ aside, children }) {
	const wide = useIsWide();
	return (
		<View style={wide ? styles.columns : styles.stacked}>
			<Stack style={wide && styles.aside}>{aside}</Stack>
			<Stack grow={wide}>{children}</Stack>
		</View>
	);
}

export const Divider = () => <View style={[styles.divider, { backgroundColor: useColors().line }]} />;

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	spread: { justifyContent: "space-between" },
	wrap: { flexWrap: "wrap" },
	grow: { flex: 1 },
	columns: { flexDirection: "row-reverse", alignItems: "flex-start", gap: 16 },
	stacked: { gap: 12 },
	aside: { width: 330 },
	divider: { height: 1 },
});
