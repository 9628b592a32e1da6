import { STATUS_LABELS } from "@docktally/rules/labels";
import { LOAD_STATUSES } from "@docktally/rules/limits";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { FilterChips } from "../../../components/FilterChips";
import { SearchBox } from "../../../components/forms/SearchBox";
import { Row } from "../../../components/Layout";
import { RecordList } from "../../../components/lists/RecordList";
import { Screen } from "../../../components/Screen";
import { useIsWide } from "../../../hooks/useIsWide";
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
	const wide = useIsWide();
	const named = label => (wide ? { label } : { "aria-label": label });

	const actions = (
		<>
			<Button
				icon="cloud-upload-outline"
				{...named("Import")}
				onPress={() => navigation.navigate("ImportLoads")}
			/>
			<ExportButton filter={filter} {...named("Export")} />
			<Button kind="primary" icon="add" label="New load" onPress={() => navigation.navigate("NewLoad")} />
		</>
	);

	return (
		<Screen fixed title="Loads" actions={actions}>
			<Row wrap>
				<SearchBox
					label="Search loads"
					words={filter.q}
					style={styles.search}
					onSearch={q => q !== filter.q && navigation.setParams({ q })}
				/>
				<FilterChips
					label="Status"
					options={STATUSES}
					value={filter.status}
					onChange={status => navigation.setParams({ status })}
				/>
			</Row>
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

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 240 } });
