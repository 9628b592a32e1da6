import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { useColors } from "../context/ThemeContext";
import { useDriverSync } from "../hooks/useDriverSync";
import { usePhotoWatch } from "../hooks/usePhotoWatch";
import { openSocket } from "../services/socket";
import { sessionStore } from "../stores/sessionStore";
import { navigationRef } from "./navigationRef";
import { SCREENS } from "./screens";
import { SideBarFrame } from "./SideBarFrame";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

const getPaths = entries => Object.fromEntries(entries.map(([name, { path }]) => [name, path]));

// On the web every section is a tab, because only tab changes add browser history entries reliably.
const isTab = screen => (Platform.OS === "web" ? Boolean(screen.icon) : Boolean(screen.tab));

function buildNavigationConfig(role) {
	const entries = Object.entries(SCREENS[role]);
	const tabs = entries.filter(([, screen]) => isTab(screen));
	const pages = entries.filter(([, screen]) => !isTab(screen));
	const home = tabs.length ? { Home: { screens: getPaths(tabs) } } : {};
	const screens = { ...home, ...getPaths(pages) };
	const config = { path: "app", initialRouteName: Object.keys(screens)[0], screens };
	return { tabs, pages, linking: { prefixes: ["docktally://"], config } };
}

const documentTitle = {
	formatter: (options, route) => [options?.title ?? route?.name, "Docktally"].filter(Boolean).join(" · "),
};

/** Shows the screens of whoever is signed in, and keeps their socket and sync running. */
export function RoleNavigator() {
	const { token, user } = useStore(sessionStore);
	const role = user?.role ?? "visitor";
	const { tabs, pages, linking } = useMemo(() => buildNavigationConfig(role), [role]);
	const { page, card, text, line, blue } = useColors();
	const colors = { ...DefaultTheme.colors, background: page, card, text, border: line, primary: blue };

	useEffect(() => (token ? openSocket(token) : undefined), [token]);
	useDriverSync(role === "driver");
	usePhotoWatch();

	return (
		<NavigationContainer
			key={user?.id}
			ref={navigationRef}
			linking={linking}
			documentTitle={documentTitle}
			theme={{ ...DefaultTheme, colors }}
		>
			<Stack.Navigator
				screenOptions={{ headerShown: false }}
				layout={frame => <SideBarFrame screens={SCREENS[role]} {...frame} />}
			>
				{tabs.length > 0 && <Stack.Screen name="Home">{() => <Tabs tabs={tabs} />}</Stack.Screen>}
				{pages.map(([name, { component, title }]) => (
					<Stack.Screen key={name} name={name} component={component} options={{ title }} />
				))}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
