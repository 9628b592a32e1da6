import { formatCount, formatMinutes } from "@docktally/rules/format";
import { useApi } from "../../hooks/useApi";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Text } from "../Text";

/** How long the company's trucks tend to stay at a facility. It shows nothing until that is known. */
export function UsualWait({ facilityId }) {
	const { data } = useApi(`/facilities/${facilityId}/wait`, undefined, { enabled: Boolean(facilityId) });
	if (!data || data.minutes === null) return null;
	return (
		<Row gap={8}>
			<Icon name="hourglass-outline" tone="muted" size={16} />
			<Text variant="small" tone="muted">
				Usual wait {formatMinutes(data.minutes)}, with detention on {data.detained} of the last{" "}
				{formatCount(data.visits, "visit")}
			</Text>
		</Row>
	);
}
