import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Row, Stack } from "../../components/Layout";
import { Text } from "../../components/Text";
import { useColors } from "../../context/ThemeContext";

/** A bar for each row. Of several `series`, each is a part of the next and is drawn over it. */
export function BarChart({ title, rows, nameOf, series, format }) {
	const colors = useColors();
	const most = Math.max(1, ...rows.flatMap(row => series.map(({ field }) => row[field])));
	return (
		<Card title={title} role="figure" aria-label={title} style={styles.chart}>
			{rows.map(row => (
				<Stack key={row.id} gap={4}>
					<Row spread>
						<Text variant="small" grow numberOfLines={1}>
							{nameOf(row)}
						</Text>
						<Text variant="smallStrong">
							{series
								.map(({ field }) => (row[field] === null ? "None yet" : format(row[field])))
								.join(" of ")}
						</Text>
					</Row>
					<View style={[styles.bar, { backgroundColor: colors.well }]}>
						{[...series].reverse().map(({ field, tone }) => (
							<View
								key={field}
								style={[
									styles.bar,
									styles.over,
									{ width: `${(100 * row[field]) / most}%`, backgroundColor: colors[tone] },
								]}
							/>
						))}
					</View>
				</Stack>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	chart: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
	bar: { height: 8, borderRadius: 4 },
	over: { position: "absolute" },
});
