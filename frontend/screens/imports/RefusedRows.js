import { formatCount } from "@docktally/rules/format";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";

const SHOWN = 10;

export function RefusedRows({ rejected, download }) {
	const { run, busy } = useAction(download);
	if (!rejected.length) return null;
	return (
		<Card title={formatCount(rejected.length, "refused row")}>
			{rejected.slice(0, SHOWN).map(({ row, message }) => (
				<ItemRow key={row} icon="close" tone="red" title={`Row ${row}`} detail={message} />
			))}
			{rejected.length > SHOWN && (
				<Text tone="muted">The download has every refused row, with its reason.</Text>
			)}
			<Button icon="download-outline" label="Download refused rows" busy={busy} onPress={run} />
		</Card>
	);
}
