import { StyleSheet } from "react-native";
import { Icon, IconTile } from "./Icon";
import { Row, Stack } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** An icon tile, two lines of text, and children at the end. With `onPress` and no children, a chevron. */
export function ItemRow({ icon, tone, title, detail, onPress, children }) {
	const row = (
		<Row gap={12}>
			{icon && <IconTile name={icon} tone={tone} />}
			<Stack grow gap={2}>
				<Text variant="strong">{title}</Text>
				{Boolean(detail) && (
					<Text variant="small" tone="muted">
						{detail}
					</Text>
				)}
			</Stack>
			{children ?? (onPress && <Icon name="chevron-forward" tone="muted" size={18} />)}
		</Row>
	);
	if (!onPress) return row;
	return (
		<Tappable onPress={onPress} style={styles.target}>
			{row}
		</Tappable>
	);
}

/** A muted label with its value at the end of the line. */
export const FactRow = ({ label, value, tone }) => (
	<Row spread align="flex-start">
		<Text tone="muted" grow>
			{label}
		</Text>
		<Text variant="number" tone={tone} align="right" style={styles.value}>
			{value}
		</Text>
	</Row>
);

const styles = StyleSheet.create({
	target: { minHeight: 48, justifyContent: "center", borderRadius: 12 },
	value: { maxWidth: "65%", lineHeight: 21 },
});
