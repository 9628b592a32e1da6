import { StyleSheet } from "react-native";
import { useIsWide } from "../hooks/useIsWide";
import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Row, Stack } from "./Layout";
import { Text } from "./Text";

// A longer value overflows a half-width tile on a 360-point screen at the full font size.
const MAX_FULL_SIZE_LENGTH = 9;

/** At phone width a `dense` tile omits its icon, which leaves room for the list below. */
export function StatTile({ icon, tone, value, caption, dense, onPress }) {
	const wide = useIsWide();
	const isLong = !wide && value.length > MAX_FULL_SIZE_LENGTH;
	return (
		<Card style={styles.tile} onPress={onPress}>
			{(wide || !dense) && <IconTile name={icon} tone={tone} />}
			<Stack gap={2}>
				<Text variant="figure" tone={dense && !wide ? tone : "text"} style={isLong && styles.long}>
					{value}
				</Text>
				<Text variant="small" tone="muted">
					{caption}
				</Text>
			</Stack>
		</Card>
	);
}

/** Tiles two to a line on a phone, and all on one at a desk. */
export const StatTiles = props => <Row wrap gap={12} align="stretch" {...props} />;

const styles = StyleSheet.create({
	tile: { flexGrow: 1, flexBasis: 140 },
	long: { fontSize: 19, lineHeight: 29 },
});
