import { LoadListScreen } from "./LoadListScreen";

export const loadScreens = {
	Loads: { component: LoadListScreen, path: "loads", icon: "cube", tab: true },
};
