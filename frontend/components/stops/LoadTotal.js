import { priceLoad } from "@docktally/rules/detention";
import { formatMinutes, formatMoney } from "@docktally/rules/format";
import { useNow } from "../../hooks/useNow";
import { Row } from "../Layout";
import { Text } from "../Text";

/** A load's detention, with what is still running. */
export function LoadTotal({ load }) {
	const { cents, minutes } = priceLoad(load, useNow());
	return (
		<Row spread wrap align="baseline" role="group" aria-label="Load total">
			<Text variant="figure">{formatMoney(cents)}</Text>
			<Text tone="muted">{formatMinutes(minutes)} billable</Text>
		</Row>
	);
}
