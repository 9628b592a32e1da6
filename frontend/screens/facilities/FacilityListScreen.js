import { formatCoordinates } from "@docktally/rules/coordinates";
import { formatCount } from "@docktally/rules/format";
import { zoneName } from "@docktally/rules/localTime";
import { useState } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { SearchBox } from "../../components/forms/SearchBox";
import { HeaderButton } from "../../components/HeaderButton";
import { ItemRow } from "../../components/ItemRow";
import { RecordList } from "../../components/lists/RecordList";
import { TwoLines } from "../../components/lists/Table";
import { Pill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { useApi, usePages } from "../../hooks/useApi";
import { useIsWide } from "../../hooks/useIsWide";

const fencePill = ({ approximate, radiusM }) =>
	approximate ? <Pill tone="amber" label="Place pin" /> : <Pill label={`${radiusM} m`} />;

const COLUMNS = [
	{ title: "Facility", flex: 4, render: ({ name, address }) => <TwoLines title={name} detail={address} /> },
	{ title: "Pin", flex: 2, render: formatCoordinates },
	{ title: "Time zone", render: ({ timeZone }) => zoneName(Date.now(), timeZone) },
	{ title: "Geofence", align: "right", render: fencePill },
];

const renderCard = facility => (
	<ItemRow icon="business-outline" title={facility.name} detail={facility.address}>
		{fencePill(facility)}
	</ItemRow>
);

const NO_MATCH = {
	icon: "search-outline",
	title: "No match",
	message: "Try part of a name, a street, a town or a ZIP.",
};

const NONE_YET = {
	icon: "business-outline",
	title: "No facilities yet",
	message: "Add the places where your trucks load and unload, or import them from a spreadsheet.",
};

export function FacilityListScreen({ navigation }) {
	const wide = useIsWide();
	const [q, setQ] = useState();
	const unplaced = useApi("/facilities/pins-to-place").data?.count;

	const actions = (
		<>
			<HeaderButton
				icon="cloud-upload-outline"
				label="Import"
				onPress={() => navigation.navigate("ImportFacilities")}
			/>
			<Button
				kind="primary"
				icon="add"
				label={wide ? "New facility" : "New"}
				aria-label="New facility"
				onPress={() => navigation.navigate("NewFacility")}
			/>
		</>
	);

	return (
		<Screen fixed title="Facilities" actions={actions}>
			<SearchBox label="Search facilities" onSearch={setQ} />
			<RecordList
				query={usePages("/facilities", { q })}
				columns={COLUMNS}
				renderCard={renderCard}
				onOpen={({ id }) => navigation.navigate("FacilityEditor", { facilityId: id })}
				empty={q ? NO_MATCH : NONE_YET}
				header={
					unplaced > 0 && (
						<Banner
							icon="location-outline"
							message={`${formatCount(unplaced, "pin")} to place. Until then, drivers record those arrivals by hand.`}
							action={{ label: "Place pins", onPress: () => navigation.navigate("PlacePins") }}
						/>
					)
				}
			/>
		</Screen>
	);
}
