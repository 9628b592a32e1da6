import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

export const StatTile = ({ icon, tone, value, caption, onPress }) => (
	<Card style={styles.tile} onPress={onPress}>
		<IconTile name={icon} tone={tone} />
		<Stack gap={2}>
			<Text
				variant="figure"
				numberOfLines={1}
				adjustsFontSizeToFit
				style={value.replaceAll(" ", "").length > 9 && styles.long}
			>
				{value}
			</Text>
			<Text variant="small" tone="muted">
				{caption}
			</Text>
		</Stack>
	</Card>
);

/** Tiles two to a line on a phone, and all on one at a desk. */
export const StatTiles = props => <Row wrap gap={12} align="stretch" {...props} />;

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 140 }, long: { fontSize: 20 } });
