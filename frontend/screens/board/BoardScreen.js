import { currentStop } from "@docktally/rules/loadStatus";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Chips, optionsOf } from "../../components/Chips";
import { SearchBox } from "../../components/forms/SearchBox";
import { Row } from "../../components/Layout";
import { RecordList } from "../../components/lists/RecordList";
import { Loaded } from "../../components/Loaded";
import { CallSheet } from "../../components/notices/CallSheet";
import { Screen } from "../../components/Screen";
import { useIsWide } from "../../hooks/useIsWide";
import { listNeeds } from "./listNeeds";
import { MoneyTiles } from "./MoneyTiles";
import { NeedsYou } from "./NeedsYou";
import { renderTruckCard, TRUCK_COLUMNS } from "./TruckCells";
import { useBoard } from "./useBoard";

// With more trucks than this, "Needs you" would be out of sight below them, so it gets a view of its own.
const MAX_TRUCKS_IN_SINGLE_VIEW = { desktop: 5, phone: 0 };

const NO_TRUCKS = {
	icon: "pulse-outline",
	title: "No trucks on site",
	message: "A truck shows here, with its clock running, as soon as it arrives at a stop.",
};
const NO_MATCH = { icon: "search", title: "No match", message: "Try a driver, load, facility or customer." };

const namesOf = truck => [
	truck.driver.name,
	truck.reference,
	currentStop(truck).facility.name,
	truck.customer?.name,
];
const matching = (trucks, q) =>
	trucks.filter(truck => namesOf(truck).join(" ").toLowerCase().includes(q.toLowerCase()));

function LoadButtons() {
	const navigation = useNavigation();
	return (
		<>
			<Button icon="cloud-upload-outline" label="Import" onPress={() => navigation.navigate("ImportLoads")} />
			<Button kind="primary" icon="add" label="New load" onPress={() => navigation.navigate("NewLoad")} />
		</>
	);
}

export function BoardScreen({ navigation }) {
	const wide = useIsWide();
	const board = useBoard();
	const [view, setView] = useState("trucks");
	const [searchText, setSearchText] = useState();
	// Kept here, because the row that opened it goes when the truck leaves.
	const [call, setCall] = useState();
	const { trucks, money, needs } = board.data ?? {};
	const groups = trucks ? listNeeds(board.data, setCall) : [];
	const hasViews = trucks?.length > MAX_TRUCKS_IN_SINGLE_VIEW[wide ? "desktop" : "phone"];
	const showsNeeds = hasViews && view === "needs";
	const searchable = hasViews && wide && !showsNeeds;
	const q = searchable && searchText;
	const views = {
		trucks: `On site (${trucks?.length})`,
		needs: `Needs you (${groups.flatMap(group => group.items).length + needs?.unlistedCount})`,
	};
	const needsList = needs && <NeedsYou groups={groups} unlistedCount={needs.unlistedCount} />;

	return (
		<>
			<Screen fixed={!showsNeeds} title="Board" actions={wide && <LoadButtons />} onRefresh={board.refetch}>
				{hasViews && (
					<Row spread>
						<Chips label="Show" options={optionsOf(views)} value={view} onChange={setView} />
						{searchable && <SearchBox label="Find a truck" onSearch={setSearchText} style={styles.search} />}
					</Row>
				)}
				{showsNeeds ? (
					<Loaded query={board}>{() => needsList}</Loaded>
				) : (
					<RecordList
						query={{ ...board, data: q ? matching(trucks, q) : trucks }}
						columns={TRUCK_COLUMNS}
						renderCard={renderTruckCard}
						onOpen={({ id }) => navigation.navigate("Load", { loadId: id })}
						empty={q ? NO_MATCH : NO_TRUCKS}
						header={trucks && <MoneyTiles trucks={trucks} money={money} />}
						footer={!hasViews && needsList}
					/>
				)}
			</Screen>
			{call && <CallSheet {...call} onClose={() => setCall()} />}
		</>
	);
}

const styles = StyleSheet.create({ search: { width: 300 } });
