import { navigationRef } from "./navigationRef";

/** Navigates to the side bar section `name`, whether it is registered as a tab or as a stack screen. */
export function openSection(name) {
	const isStackScreen = navigationRef.getRootState().routeNames.includes(name);
	if (isStackScreen) navigationRef.navigate(name, undefined, { pop: true });
	else navigationRef.navigate("Home", { screen: name }, { pop: true });
}
