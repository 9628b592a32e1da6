import { STATUS_LABELS } from "@docktally/rules/labels";
import { LOAD_STATUSES } from "@docktally/rules/limits";
import { Button } from "../../../components/Button";
import { HeaderButton } from "../../../components/HeaderButton";
import { FilterBar } from "../../../components/lists/FilterBar";
import { RecordList } from "../../../components/lists/RecordList";
import { Screen } from "../../../components/Screen";
import { ExportButton } from "./ExportButton";
import { FirstSteps } from "./FirstSteps";
import { LOAD_COLUMNS, renderLoadCard } from "./LoadRows";
import { useLiveLoads } from "./useLiveLoads";

const STATUSES = [{ label: "All" }, ...LOAD_STATUSES.map(value => ({ value, label: STATUS_LABELS[value] }))];

const NO_LOADS = {
	icon: "cube-outline",
	title: "No loads yet",
	message: "Assign a load, and the driver's phone records each arrival and departure.",
};
const NO_MATCH = {
	icon: "search-outline",
	title: "No loads match",
	message: "Choose another status, or search for a reference, broker's number, driver, customer or facility.",
};

export function LoadListScreen({ navigation, route: { params } }) {
	const filter = { status: LOAD_STATUSES.find(status => status === params?.status), q: params?.q };
	const isFiltered = Boolean(filter.status || filter.q);
	const query = useLiveLoads(filter);

	const actions = (
		<>
			<HeaderButton
				icon="cloud-upload-outline"
				label="Import"
				onPress={() => navigation.navigate("ImportLoads")}
			/>
			<ExportButton filter={filter} />
			<Button kind="primary" icon="add" label="New load" onPress={() => navigation.navigate("NewLoad")} />
		</>
	);

	return (
		<Screen fixed title="Loads" actions={actions}>
			<FilterBar
				search={{
					label: "Search loads",
					words: filter.q,
					onSearch: q => q !== filter.q && navigation.setParams({ q }),
				}}
				label="Status"
				options={STATUSES}
				value={filter.status}
				onChange={status => navigation.setParams({ status })}
			/>
			<RecordList
				query={query}
				columns={LOAD_COLUMNS}
				renderCard={renderLoadCard}
				empty={isFiltered ? NO_MATCH : NO_LOADS}
				footer={!isFiltered && !query.isPlaceholderData && query.data?.length === 0 && <FirstSteps />}
				onOpen={load => navigation.navigate("Load", { loadId: load.id })}
			/>
		</Screen>
	);
}
