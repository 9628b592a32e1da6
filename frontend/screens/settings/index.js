import { ApiKeysScreen } from "./ApiKeysScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { InvitesScreen } from "./InvitesScreen";
import { SettingsScreen } from "./SettingsScreen";
import { TeamScreen } from "./TeamScreen";

const section = "Settings";

export const settingsScreens = {
	Settings: { component: SettingsScreen, path: "settings", icon: "settings", tab: true },
	DeleteAccount: { component: DeleteAccountScreen, path: "delete-account", title: "Delete account", section },
};

export const officeSettingsScreens = {
	Invites: { component: InvitesScreen, path: "settings/invites", title: "Invite codes", section },
	Team: { component: TeamScreen, path: "settings/team", section },
	ApiKeys: { component: ApiKeysScreen, path: "settings/keys", title: "API keys", section },
};
