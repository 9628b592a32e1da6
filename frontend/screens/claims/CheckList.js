import { Icon } from "../../components/Icon";
import { Row, Stack } from "../../components/Layout";
import { Text } from "../../components/Text";

export const checkPayee = ({ payTo, address }) =>
	payTo || address
		? { ok: true, label: "Says where to pay" }
		: { ok: false, label: "Doesn't say where to pay" };

const Check = ({ ok, label, place }) => (
	<Row align="flex-start">
		<Stack role="img" aria-label={ok ? "Good" : "Warning"} accessible>
			<Icon name={ok ? "checkmark-circle" : "warning"} tone={ok ? "green" : "amber"} size={21} />
		</Stack>
		<Stack grow gap={0}>
			<Text>{label}</Text>
			{place && (
				<Text variant="small" tone="muted">
					{place}
				</Text>
			)}
		</Stack>
	</Row>
);

export const CheckList = ({ checks }) => checks.map((check, index) => <Check key={index} {...check} />);
