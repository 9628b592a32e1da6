import { ReportsScreen } from "./ReportsScreen";

export const reportScreens = {
	Reports: { component: ReportsScreen, path: "reports", icon: "bar-chart" },
};
