import { StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** One choice among a few `options: [{value, label}]`. */
export function Chips({ label, options, value, onChange }) {
	const colors = useColors();
	const resting = { backgroundColor: colors.card, borderColor: colors.line };
	return (
		<Row wrap gap={8} role="radiogroup" aria-label={label} style={styles.group}>
			{options.map(option => {
				const chosen = option.value === value;
				return (
					<Tappable
						key={option.label}
						role="radio"
						aria-checked={chosen}
						onPress={() => onChange(option.value)}
						style={[styles.chip, chosen ? colors.tint("blue") : resting]}
					>
						{chosen && <Icon name="checkmark" tone="blue" size={15} />}
						<Text variant="smallStrong" tone={chosen ? "blue" : "text"}>
							{option.label}
						</Text>
					</Tappable>
				);
			})}
		</Row>
	);
}

/** Options from an object of labels. */
export const optionsOf = labels => Object.entries(labels).map(([value, label]) => ({ value, label }));

const styles = StyleSheet.create({
	group: { maxWidth: "100%" },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		maxWidth: "100%",
		minHeight: 48,
		paddingHorizontal: 14,
		paddingVertical: 8,
		borderRadius: 14,
		borderWidth: 1,
	},
});
