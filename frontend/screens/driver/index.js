import { DriverLoadScreen } from "./DriverLoadScreen";
import { DriverLoadsScreen } from "./DriverLoadsScreen";
import { HistoryScreen } from "./HistoryScreen";
import { PrimerScreen } from "./PrimerScreen";
import { StopScreen } from "./StopScreen";

export const driverScreens = {
	Loads: { component: DriverLoadsScreen, path: "loads", icon: "cube", tab: true },
	History: { component: HistoryScreen, path: "history", icon: "time", tab: true },
	Primer: { component: PrimerScreen, path: "permissions", title: "Permissions", section: "Loads" },
	Load: { component: DriverLoadScreen, path: "loads/:loadId", section: "Loads" },
	Stop: { component: StopScreen, path: "loads/:loadId/stops/:stopId", section: "Loads" },
};
