import { dotted, formatCount, formatMinutes, formatMoney } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { toMs } from "@docktally/rules/units";
import { FactRow, ItemRow } from "../../components/ItemRow";
import { Divider } from "../../components/Layout";
import { RecordList } from "../../components/lists/RecordList";
import { Screen } from "../../components/Screen";
import { StatTile, StatTiles } from "../../components/StatTile";
import { SectionLabel, Text } from "../../components/Text";
import { useApi, usePages } from "../../hooks/useApi";
import { useDriverLoads } from "../../hooks/useDriverLoads";
import { useLoadChanges } from "../../hooks/useLoadChanges";

const EMPTY = {
	icon: "time-outline",
	title: "No completed loads yet",
	message: "Each load moves here, with its detention, when you leave its last stop.",
};

const renderCard = load => (
	<>
		<ItemRow
			title={load.reference}
			detail={dotted(
				formatLocal(load.completedAt, load.stops.at(-1).facility.timeZone, "day"),
				laneLabel(load),
			)}
		>
			<Text variant="heading">{formatMoney(load.detentionCentsTotal)}</Text>
		</ItemRow>
		<Divider />
		{load.stops.map(
			({ id, facility, detentionMinutes, detentionCents, arrivalEstimated, departureEstimated }) => (
				<FactRow
					key={id}
					label={dotted(facility.name, (arrivalEstimated || departureEstimated) && "estimated")}
					value={detentionCents && !detentionMinutes ? "Layover" : `${detentionMinutes} min`}
					tone={detentionMinutes || detentionCents ? "red" : "muted"}
				/>
			),
		)}
	</>
);

const Totals = ({ totals: { days, cents, minutes, loadCount } }) => (
	<>
		<SectionLabel>Last {days} days</SectionLabel>
		<StatTiles>
			<StatTile icon="cash-outline" tone="green" value={formatMoney(cents)} caption="Detention" />
			<StatTile
				icon="time-outline"
				tone="amber"
				value={formatMinutes(minutes)}
				caption={`Billable, on ${formatCount(loadCount, "load")}`}
			/>
		</StatTiles>
		<SectionLabel>Completed</SectionLabel>
	</>
);

/** The completed loads among `loads`, most recently completed first. */
const listCompletedLoads = loads =>
	loads.filter(load => load.status === "completed").sort((a, b) => toMs(b.completedAt) - toMs(a.completedAt));

export function HistoryScreen({ navigation }) {
	const loads = usePages("/me/history");
	const totals = useApi("/me/totals");
	const refetch = () => Promise.all([loads.refetch(), totals.refetch()]);
	useLoadChanges(refetch);
	const storedHistory = listCompletedLoads(useDriverLoads().data ?? []);
	const offlineLoads = loads.error && storedHistory.length > 0 ? storedHistory : undefined;
	return (
		<Screen fixed narrow title="History">
			<RecordList
				query={{ ...loads, data: loads.data ?? offlineLoads, refetch }}
				header={totals.data && <Totals totals={totals.data} />}
				renderCard={renderCard}
				empty={EMPTY}
				onOpen={load => navigation.navigate("Load", { loadId: load.id })}
			/>
		</Screen>
	);
}
