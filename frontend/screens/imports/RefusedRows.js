import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";

const SHOWN = 10;

export function RefusedRows({ faults, download }) {
	const { run, busy } = useAction(download);
	return (
		<Card title="Refused rows">
			{faults.slice(0, SHOWN).map(({ row, message }) => (
				<ItemRow key={row} icon="close" tone="red" title={`Row ${row}`} detail={message} />
			))}
			<Text variant="small" tone="muted">
				The download has every row that stays out, with its reason. Correct it, and import it as it is.
			</Text>
			<Button icon="download-outline" label="Download refused rows" busy={busy} onPress={run} />
		</Card>
	);
}
