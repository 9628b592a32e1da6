import { StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** A tinted message, with at most one `action: {label, onPress}`. */
export const Banner = ({ message, tone = "amber", icon = "alert-circle-outline", action }) => (
	<Row role="alert" style={[styles.banner, useColors().tint(tone)]}>
		<Icon name={icon} tone={tone} />
		<Text variant="smallStrong" tone={tone} grow style={styles.message}>
			{message}
		</Text>
		{action && (
			<Tappable onPress={action.onPress} style={styles.action}>
				<Text variant="strong" tone={tone} align="right" style={styles.underlined}>
					{action.label}
				</Text>
			</Tappable>
		)}
	</Row>
);

const styles = StyleSheet.create({
	banner: { borderRadius: 14, borderWidth: 1, paddingHorizontal: 12 },
	message: { paddingVertical: 10 },
	action: { minHeight: 48, minWidth: 48, maxWidth: "35%", justifyContent: "center" },
	underlined: { textDecorationLine: "underline" },
});
