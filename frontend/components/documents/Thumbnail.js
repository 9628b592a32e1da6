import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { DocumentImage } from "./DocumentImage";

/** The icon shows until the picture covers it, and stays where the picture can't be fetched. */
export function Thumbnail({ document, onPress }) {
	const { well, line } = useColors();
	const { title, uploadState } = document;
	const isUnsent = uploadState !== "done";
	return (
		<Tappable
			aria-label={`View ${title}${isUnsent ? ", not sent yet" : ""}`}
			onPress={onPress}
			style={styles.tile}
		>
			<View style={[styles.frame, { backgroundColor: well, borderColor: line }]}>
				<Icon name="document-text-outline" tone="muted" size={28} />
				<DocumentImage document={document} size="thumbnail" accessibilityLabel={title} />
			</View>
			<Row gap={4} align="flex-start">
				{isUnsent && <Icon name="cloud-upload-outline" tone="amber" size={16} />}
				<Text variant="pill" tone={isUnsent ? "amber" : "muted"}>
					{title}
				</Text>
			</Row>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	tile: { width: 91, gap: 6, borderRadius: 12 },
	frame: {
		height: 116,
		borderRadius: 12,
		borderWidth: 1,
		overflow: "hidden",
		alignItems: "center",
		justifyContent: "center",
	},
});
