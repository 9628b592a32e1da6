import { StatusBar } from "expo-status-bar";
import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { appearanceStore } from "../stores/appearanceStore";
import { THEMES } from "../theme/paperTheme";

const PaletteContext = createContext(THEMES.light.palette);

export const useColors = () => useContext(PaletteContext);

export function ThemeProvider({ children }) {
	const systemScheme = useColorScheme();
	const { scheme } = useStore(appearanceStore);
	const theme = THEMES[scheme] ?? THEMES[systemScheme] ?? THEMES.light;
	return (
		<PaletteContext value={theme.palette}>
			<PaperProvider theme={theme}>
				<StatusBar style={theme.dark ? "light" : "dark"} />
				{children}
			</PaperProvider>
		</PaletteContext>
	);
}
