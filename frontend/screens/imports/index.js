import { ImportFacilitiesScreen, ImportLoadsScreen } from "./ImportScreen";

export const importScreens = {
	ImportLoads: {
		component: ImportLoadsScreen,
		path: "import/loads",
		title: "Import loads",
		section: "Loads",
	},
	ImportFacilities: {
		component: ImportFacilitiesScreen,
		path: "import/facilities",
		title: "Import facilities",
		section: "Facilities",
	},
};
