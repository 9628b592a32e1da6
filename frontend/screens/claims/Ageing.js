import { AGE_BANDS } from "@docktally/rules/claimLedger";
import { formatCount, formatMoney } from "@docktally/rules/format";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { StatTiles } from "../../components/StatTile";
import { Text } from "../../components/Text";
import { useColors } from "../../context/ThemeContext";

/** What is owed by age. Pressing a band shows only its claims, and pressing it again shows them all. */
export function Ageing({ bands, chosen, onChoose }) {
	const tint = useColors().tint("blue");
	return (
		<StatTiles>
			{bands.map(({ age, count, cents }) => (
				<Card
					key={age}
					aria-pressed={age === chosen}
					style={[styles.band, age === chosen && tint]}
					onPress={() => onChoose(age === chosen ? undefined : age)}
				>
					<Text variant="label" tone={age === chosen ? "blue" : "muted"}>
						{AGE_BANDS[age].label}
					</Text>
					<Text variant="heading" tone={count && age !== "current" && age !== chosen ? "red" : "text"}>
						{formatMoney(cents)}
					</Text>
					<Text variant="small" tone={age === chosen ? "blue" : "muted"}>
						{age === chosen && "Showing "}
						{formatCount(count, "claim")}
					</Text>
				</Card>
			))}
		</StatTiles>
	);
}

const styles = StyleSheet.create({ band: { flexGrow: 1, flexBasis: 140, gap: 4 } });
