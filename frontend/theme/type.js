import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { StyleSheet } from "react-native";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

const [regular, semiBold, bold, extraBold] = Object.keys(FONT_FILES).map(fontFamily => ({ fontFamily }));
const figures = { fontVariant: ["tabular-nums"] };

export const TYPE = StyleSheet.create({
	timer: { ...extraBold, ...figures, fontSize: 38, letterSpacing: -1.6 },
	title: { ...extraBold, fontSize: 26, letterSpacing: -0.6 },
	figure: { ...extraBold, ...figures, fontSize: 24, letterSpacing: -0.8 },
	heading: { ...bold, fontSize: 18, letterSpacing: -0.2 },
	strong: { ...bold, fontSize: 15 },
	number: { ...bold, ...figures, fontSize: 15 },
	control: { ...semiBold, fontSize: 15 },
	body: { ...regular, fontSize: 15, lineHeight: 21 },
	small: { ...regular, fontSize: 13.5, lineHeight: 19 },
	smallStrong: { ...semiBold, fontSize: 13.5, lineHeight: 19 },
	pill: { ...bold, fontSize: 12 },
	label: { ...bold, fontSize: 11, letterSpacing: 0.8, textTransform: "uppercase" },
});
