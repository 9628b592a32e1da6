import { StyleSheet } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

/** One choice among a few `options: [{value, label}]`. */
export function Chips({ label, options, value, wrap = true, onChange }) {
	const colors = useColors();
	const defaultStyle = { backgroundColor: colors.card, borderColor: colors.line };
	const selectedStyle = { ...colors.tint("blue"), borderColor: colors.blue };

	// Pressable handles the space bar only for role="button".
	function selectOnSpace(event, optionValue) {
		if (event.key !== " ") return;
		event.preventDefault();
		onChange(optionValue);
	}

	return (
		<Row wrap={wrap} gap={8} role="radiogroup" aria-label={label} style={wrap && styles.group}>
			{options.map(option => {
				const isSelected = option.value === value;
				return (
					<Tappable
						key={option.label}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						onKeyDown={event => selectOnSpace(event, option.value)}
						style={[styles.chip, isSelected ? selectedStyle : defaultStyle]}
					>
						{isSelected && <Icon name="checkmark" tone="blue" size={15} />}
						<Text variant="smallStrong" tone={isSelected ? "blue" : "text"}>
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
