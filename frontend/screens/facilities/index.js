import { FacilityEditorScreen, NewFacilityScreen } from "./FacilityEditorScreen";
import { FacilityListScreen } from "./FacilityListScreen";
import { PlacePinsScreen } from "./PlacePinsScreen";

const section = "Facilities";

export const facilityScreens = {
	Facilities: { component: FacilityListScreen, path: "facilities", icon: "business", tab: true },
	NewFacility: { component: NewFacilityScreen, path: "facilities/new", title: "New facility", section },
	PlacePins: { component: PlacePinsScreen, path: "facilities/pins", title: "Pins to place", section },
	FacilityEditor: {
		component: FacilityEditorScreen,
		path: "facilities/:facilityId",
		title: "Facility",
		section,
	},
};
