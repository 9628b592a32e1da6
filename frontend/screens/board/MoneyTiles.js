import { runningDetention } from "@docktally/rules/board";
import { formatCount, formatMoney } from "@docktally/rules/format";
import { useNavigation } from "@react-navigation/native";
import { StatTile, StatTiles } from "../../components/StatTile";
import { useNow } from "../../hooks/useNow";

function RunningTile({ trucks }) {
	const { cents, count } = runningDetention(trucks, useNow());
	const caption = count ? `Running now, at ${formatCount(count, "dock")}` : "Running now";
	return <StatTile dense icon="stopwatch-outline" tone="red" value={formatMoney(cents)} caption={caption} />;
}

export function MoneyTiles({ trucks, money: { unclaimed, unpaid, paid } }) {
	const navigation = useNavigation();
	const openClaims = view => navigation.navigate("Claims", { view });
	return (
		<StatTiles>
			<RunningTile trucks={trucks} />
			<StatTile
				dense
				icon="receipt-outline"
				tone="amber"
				value={formatMoney(unclaimed.cents)}
				caption={
					unclaimed.count ? `Ready to claim, ${formatCount(unclaimed.count, "load")}` : "Ready to claim"
				}
				onPress={() => openClaims("ready")}
			/>
			<StatTile
				dense
				icon="mail-outline"
				tone="blue"
				value={formatMoney(unpaid.cents)}
				caption="Sent and unpaid"
				onPress={() => openClaims("unpaid")}
			/>
			<StatTile
				dense
				icon="cash-outline"
				tone="green"
				value={formatMoney(paid.cents)}
				caption={`Paid in the last ${paid.days} days`}
				onPress={() => openClaims("paid")}
			/>
		</StatTiles>
	);
}
