import { authScreens } from "../screens/auth";
import { boardScreens } from "../screens/board";
import { claimScreens } from "../screens/claims";
import { customerScreens } from "../screens/customers";
import { documentScreens } from "../screens/documents";
import { driverScreens } from "../screens/driver";
import { facilityScreens } from "../screens/facilities";
import { importScreens } from "../screens/imports";
import { loadScreens } from "../screens/loads";
import { reportScreens } from "../screens/reports";
import { officeSettingsScreens, settingsScreens } from "../screens/settings";

/**
 * Each role's screens by name: `{component, path, title?, icon?, tab?, section?}`. One with an `icon` is in
 * the side bar, and with `tab` in a phone's tab bar too. Any other names the `section` that it sits under.
 */
export const SCREENS = {
	visitor: authScreens,
	driver: { ...driverScreens, ...documentScreens, ...settingsScreens },
	dispatcher: {
		...loadScreens,
		...importScreens,
		...boardScreens,
		...claimScreens,
		...facilityScreens,
		...customerScreens,
		...reportScreens,
		...settingsScreens,
		...officeSettingsScreens,
	},
};
