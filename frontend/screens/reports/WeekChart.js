import { formatMoney } from "@docktally/rules/format";
import { formatLocal } from "@docktally/rules/localTime";
import { DAY, toMs } from "@docktally/rules/units";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Text } from "../../components/Text";
import { useColors } from "../../context/ThemeContext";

const TITLE = "Detention by week";
const WEEK = 7 * DAY;

const percent = share => `${100 * share}%`;

const AxisLabel = props => <Text variant="small" tone="muted" {...props} />;

/** A column for each of the `weeks`, which come latest first. Columns are placed by date, so a quiet week is a gap. */
export function WeekChart({ weeks }) {
	const { red, line } = useColors();
	const [first, last] = [weeks.at(-1).id, weeks[0].id];
	const slotOf = week => (toMs(week) - toMs(first)) / WEEK;
	const slots = slotOf(last) + 1;
	const most = Math.max(...weeks.map(week => week.cents));
	return (
		<Card title={TITLE} role="figure" aria-label={TITLE}>
			<AxisLabel style={styles.top}>{formatMoney(most)}</AxisLabel>
			<View style={[styles.plot, { borderColor: line }]}>
				{weeks.map(({ id, cents }) => (
					<View
						key={id}
						style={[
							styles.slot,
							{
								left: percent(slotOf(id) / slots),
								width: percent(1 / slots),
								height: percent(cents && cents / most),
							},
						]}
					>
						<View style={[styles.column, { backgroundColor: red }]} />
					</View>
				))}
			</View>
			<Row spread>
				<AxisLabel>{formatLocal(first, "UTC", "date")}</AxisLabel>
				<AxisLabel>{formatLocal(toMs(last) + WEEK - DAY, "UTC", "date")}</AxisLabel>
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	top: { marginBottom: -10 },
	plot: { height: 160, borderTopWidth: 1, borderBottomWidth: 1 },
	slot: { position: "absolute", bottom: 0, alignItems: "center" },
	column: { flex: 1, width: "70%", maxWidth: 72, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
});
