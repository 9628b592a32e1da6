import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

// A column is {title, render(item), flex?, align?: "right" | "stretch"}. Text that it renders is wrapped for it.
const ALIGNMENTS = { right: "flex-end", stretch: "stretch" };

const Cell = ({ column: { flex = 1, align }, children }) => (
	<View style={[styles.cell, { flex, alignItems: ALIGNMENTS[align] ?? "flex-start" }]}>
		{typeof children === "string" ? <Text style={styles.fitted}>{children}</Text> : children}
	</View>
);

export const TableHead = ({ columns }) => (
	<View style={[styles.row, styles.head]}>
		{columns.map(column => (
			<Cell key={column.title} column={column}>
				<Text variant="label" tone="muted">
					{column.title}
				</Text>
			</Cell>
		))}
	</View>
);

export function TableRow({ columns, item, onOpen }) {
	const { line, card } = useColors();
	const Frame = onOpen ? Tappable : View;
	return (
		<Frame
			style={[styles.row, styles.body, { borderColor: line, backgroundColor: card }]}
			onPress={onOpen && (() => onOpen(item))}
		>
			{columns.map(column => (
				<Cell key={column.title} column={column}>
					{column.render(item)}
				</Cell>
			))}
		</Frame>
	);
}

/** A cell with a bold line over a muted one. */
export const TwoLines = ({ title, detail }) => (
	<>
		<Text variant="strong" numberOfLines={1} style={styles.fitted}>
			{title}
		</Text>
		{Boolean(detail) && (
			<Text variant="small" tone="muted" numberOfLines={1} style={styles.fitted}>
				{detail}
			</Text>
		)}
	</>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 16, marginHorizontal: 10, paddingHorizontal: 10 },
	head: { minHeight: 42 },
	body: { minHeight: 60, paddingVertical: 8, borderTopWidth: 1 },
	cell: { minWidth: 0, gap: 1 },
	fitted: { maxWidth: "100%" },
});
