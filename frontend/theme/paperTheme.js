import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { PALETTES } from "./colors";
import { TYPE } from "./type";

function paperTheme(base, palette) {
	const { button, onButton, page, card, well, text, muted, line, outline, red, backdrop } = palette;
	return {
		...base,
		palette,
		fonts: configureFonts({ config: { fontFamily: TYPE.body.fontFamily } }),
		colors: {
			...base.colors,
			primary: button,
			onPrimary: onButton,
			primaryContainer: button,
			onPrimaryContainer: onButton,
			tertiaryContainer: button,
			onTertiaryContainer: onButton,
			background: page,
			surface: card,
			surfaceVariant: well,
			onSurface: text,
			onSurfaceVariant: muted,
			outline,
			outlineVariant: line,
			error: red,
			backdrop,
			elevation: { ...base.colors.elevation, level1: card, level2: card, level3: card },
		},
	};
}

export const THEMES = {
	light: paperTheme(MD3LightTheme, PALETTES.light),
	dark: paperTheme(MD3DarkTheme, PALETTES.dark),
};
