import { Linking, StyleSheet } from "react-native";
import { Tappable } from "../Tappable";
import { Text } from "../Text";

export const CreditLink = ({ label, url }) => (
	<Tappable role="link" hitSlop={12} style={styles.link} onPress={() => Linking.openURL(url)}>
		<Text variant="small" tone="muted" style={styles.underlined}>
			{label}
		</Text>
	</Tappable>
);

const styles = StyleSheet.create({
	link: { minHeight: 24, justifyContent: "center" },
	underlined: { textDecorationLine: "underline" },
});
