import { STATUS_LABELS } from "@docktally/rules/labels";
import { StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const STATUS_TONES = {
	active: "blue",
	arrived: "blue",
	checkedIn: "blue",
	atDoor: "blue",
	departed: "green",
	completed: "green",
	cancelled: "red",
};

export const Pill = ({ label, tone = "muted", icon }) => (
	<Row gap={5} style={[styles.pill, useColors().tint(tone)]}>
		{icon && <Icon name={icon} tone={tone} size={13} />}
		<Text variant="pill" tone={tone}>
			{label}
		</Text>
	</Row>
);

/** The status of a load or a stop. */
export const StatusPill = ({ status }) => <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;

const styles = StyleSheet.create({
	pill: { maxWidth: "100%", borderRadius: 14, borderWidth: 1, paddingHorizontal: 10, paddingVertical: 4 },
});
