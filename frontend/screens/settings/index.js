import { SettingsScreen } from "./SettingsScreen";

export const settingsScreens = {
	Settings: { component: SettingsScreen, path: "settings", icon: "settings", tab: true },
};

export const officeSettingsScreens = {};
