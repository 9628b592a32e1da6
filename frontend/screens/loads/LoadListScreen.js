import { formatMoney } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { ItemRow } from "../../components/ItemRow";
import { RecordList } from "../../components/lists/RecordList";
import { TwoLines } from "../../components/lists/Table";
import { StatusPill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { usePages } from "../../hooks/useApi";

const COLUMNS = [
	{ title: "Load", flex: 2, render: load => <TwoLines title={load.reference} detail={laneLabel(load)} /> },
	{ title: "Status", render: load => <StatusPill status={load.status} /> },
	{ title: "Detention", align: "right", render: load => formatMoney(load.detentionCentsTotal) },
];

const renderCard = load => (
	<ItemRow icon="cube-outline" title={load.reference} detail={laneLabel(load)}>
		<StatusPill status={load.status} />
	</ItemRow>
);

export const LoadListScreen = () => (
	<Screen fixed title="Loads">
		<RecordList
			query={usePages("/loads")}
			columns={COLUMNS}
			renderCard={renderCard}
			empty={{ icon: "cube-outline", title: "No loads yet", message: "Assign a load to a driver." }}
		/>
	</Screen>
);
