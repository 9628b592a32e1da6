import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { useColors } from "../context/ThemeContext";

/** An Ionicon. It is decoration, so the text or control around it carries the meaning. */
export const Icon = ({ name, tone = "text", size = 20 }) => (
	<Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />
);

export const IconTile = ({ name, tone = "muted" }) => (
	<View style={[styles.tile, useColors().tint(tone)]}>
		<Icon name={name} tone={tone} />
	</View>
);

const styles = StyleSheet.create({
	tile: {
		width: 42,
		height: 42,
		borderRadius: 13,
		borderWidth: 1,
		alignItems: "center",
		justifyContent: "center",
	},
});
