import { formatCount, formatMinutes, formatMoney } from "@docktally/rules/format";
import { MAX } from "@docktally/rules/limits";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { FilterChips } from "../../components/FilterChips";
import { FactRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { RecordList } from "../../components/lists/RecordList";
import { TwoLines } from "../../components/lists/Table";
import { Screen } from "../../components/Screen";
import { StatTile, StatTiles } from "../../components/StatTile";
import { Text } from "../../components/Text";
import { useApi, usePages } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";
import { BarChart } from "./BarChart";
import { PeriodChips, periodLabel, periodOf } from "./PeriodChips";
import { REPORT_VIEWS } from "./reportViews";
import { WeekChart } from "./WeekChart";

const REPORTS = Object.entries(REPORT_VIEWS).map(([value, { label }]) => ({ value, label }));
const CHARTED_ROWS = 6;

const Totals = ({ totals: { cents, visits, detained, dwellMinutes, minutes } }) => (
	<StatTiles>
		<StatTile dense icon="cash-outline" tone="green" value={formatMoney(cents)} caption="Detention" />
		<StatTile dense icon="time-outline" tone="amber" value={formatMinutes(minutes)} caption="Billable time" />
		<StatTile
			dense
			icon="alert-circle-outline"
			tone="red"
			value={`${Math.round((100 * detained) / visits)}%`}
			caption={`Of ${formatCount(visits, "stop")} ran over`}
		/>
		<StatTile
			dense
			icon="hourglass-outline"
			tone="blue"
			value={formatMinutes(dwellMinutes)}
			caption="Average dwell"
		/>
	</StatTiles>
);

function Charts({ view: { charts, nameOf }, rows }) {
	if (!charts) return <WeekChart weeks={rows} />;
	return (
		<Row wrap gap={12} align="stretch">
			{charts.map(chart => (
				<BarChart key={chart.title} {...chart} rows={rows.slice(0, CHARTED_ROWS)} nameOf={nameOf} />
			))}
		</Row>
	);
}

export function ReportsScreen({ navigation, route: { params = {} } }) {
	const [focusedAt, setFocusedAt] = useState(Date.now);
	useFocusEffect(useCallback(() => setFocusedAt(Date.now()), []));
	const period = periodOf(params, focusedAt);
	const { from, to } = period;
	const { value: by } = REPORTS.find(({ value }) => value === params.by) ?? REPORTS[0];
	const view = REPORT_VIEWS[by];
	const utcOffsetMinutes = -new Date(from).getTimezoneOffset();
	const report = usePages(
		`/reports/${by}`,
		{ from, to, utcOffsetMinutes, limit: MAX.pageSize },
		{ placeholderData: undefined },
	);
	const totals = useApi("/reports/totals", { from, to }, { enabled: report.isEnabled });

	const header = (
		<>
			<Row wrap spread>
				<FilterChips
					label="Report by"
					options={REPORTS}
					value={by}
					onChange={value => navigation.setParams({ by: value })}
				/>
				<PeriodChips period={period} onChange={navigation.setParams} />
			</Row>
			{totals.data?.visits > 0 && <Totals totals={totals.data} />}
			{report.data?.length > 0 && <Charts view={view} rows={report.data} />}
		</>
	);

	const renderCard = row => (
		<>
			<Text variant="strong">{view.nameOf(row)}</Text>
			{view.columns.map(({ title, render }) => (
				<FactRow key={title} label={title} value={render(row)} />
			))}
		</>
	);

	return (
		<Screen fixed back={!useIsWide()} title="Reports" subtitle={periodLabel(period)}>
			<RecordList
				query={{ ...report, refetch: () => Promise.all([report.refetch(), totals.refetch()]) }}
				header={header}
				columns={[
					{ title: view.label, flex: 2.4, render: row => <TwoLines title={view.nameOf(row)} /> },
					...view.columns,
				]}
				renderCard={renderCard}
				empty={{ icon: "bar-chart-outline", title: view.empty, message: "Choose a longer period." }}
			/>
		</Screen>
	);
}
