import { StyleSheet, View } from "react-native";
import { Text } from "../../components/Text";
import { useColors } from "../../context/ThemeContext";

function initialsOf(name) {
	const [first, ...rest] = name.split(/\s+/).map(word => [...word][0]);
	return (first + (rest.at(-1) ?? "")).toUpperCase();
}

export const Initials = ({ name, large }) => (
	<View aria-hidden style={[styles.disc, large && styles.large, useColors().tint("blue")]}>
		<Text variant={large ? "title" : "strong"} tone="blue" allowFontScaling={false}>
			{initialsOf(name)}
		</Text>
	</View>
);

const styles = StyleSheet.create({
	disc: {
		width: 42,
		height: 42,
		borderRadius: 38,
		borderWidth: 1,
		alignItems: "center",
		justifyContent: "center",
	},
	large: { width: 76, height: 76 },
});
