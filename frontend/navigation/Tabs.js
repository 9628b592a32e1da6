import { BottomTabBar, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/Icon";
import { useColors } from "../context/ThemeContext";
import { useIsWide } from "../hooks/useIsWide";
import { TYPE } from "../theme/type";

const Tab = createBottomTabNavigator();

// On the web a tab that is behind another would still take the keyboard's focus.
const TabPage = ({ children }) => (
	<View style={[styles.page, !useIsFocused() && styles.behind]}>{children}</View>
);

export function Tabs({ tabs }) {
	const wide = useIsWide();
	const options = {
		headerShown: false,
		tabBarInactiveTintColor: useColors().muted,
		tabBarLabelPosition: "below-icon",
		tabBarLabelStyle: styles.label,
		tabBarStyle: { height: 60 + useSafeAreaInsets().bottom, paddingTop: 3 },
	};
	return (
		<Tab.Navigator
			backBehavior="fullHistory"
			screenOptions={options}
			screenLayout={({ children }) => <TabPage>{children}</TabPage>}
			tabBar={bar => !wide && <BottomTabBar {...bar} />}
		>
			{tabs.map(([name, { component, icon, tab }]) => (
				<Tab.Screen
					key={name}
					name={name}
					component={component}
					options={{
						tabBarItemStyle: !tab && styles.hiddenItem,
						tabBarIcon: ({ focused }) => (
							<Icon name={focused ? icon : `${icon}-outline`} tone={focused ? "blue" : "muted"} size={24} />
						),
					}}
				/>
			))}
		</Tab.Navigator>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1 },
	hiddenItem: { display: "none" },
	behind: { visibility: "hidden" },
	label: { fontFamily: TYPE.control.fontFamily, fontWeight: "normal", fontSize: 11, lineHeight: 15 },
});
