import { dotted, formatCount, formatMinutes, formatMoney } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { StyleSheet } from "react-native";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { ItemRow } from "../../components/ItemRow";
import { Divider, Row, Stack } from "../../components/Layout";
import { Pill } from "../../components/Pill";
import { Text } from "../../components/Text";
import { IMPORT_KINDS } from "./importKinds";

const termsLabel = ({ freeMinutes, ratePerHourCents }) =>
	`${formatMinutes(freeMinutes)} free, then ${formatMoney(ratePerHourCents)} an hour`;

const pinLabel = ({ lat, lon, approximate }) =>
	approximate ? "Pin to place" : `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

const HEADINGS = {
	loads: ({ reference, driver, customer, policy }) => ({
		title: reference,
		detail: dotted(driver, customer, termsLabel(policy)),
	}),
	facilities: facility => ({ title: facility.name, detail: dotted(facility.address, pinLabel(facility)) }),
};

const PlannedStop = ({ stop }) => (
	<Stack gap={1} style={styles.stop}>
		<Text variant="smallStrong">{dotted(STOP_TYPE_LABELS[stop.type], stop.facility.name)}</Text>
		<Text variant="small">{appointmentLabel(stop, "full")}</Text>
		<Text variant="small" tone="muted">
			{stop.facility.address}
		</Text>
	</Stack>
);

const Additions = ({ plan: { newFacilities, newCustomers, pinsToPlace } }) =>
	newFacilities + newCustomers + pinsToPlace > 0 && (
		<Row wrap gap={6}>
			{newFacilities > 0 && (
				<Pill tone="blue" label={formatCount(newFacilities, "new facility", "new facilities")} />
			)}
			{newCustomers > 0 && <Pill tone="blue" label={formatCount(newCustomers, "new customer")} />}
			{pinsToPlace > 0 && <Pill tone="amber" label={`${formatCount(pinsToPlace, "pin")} to place`} />}
		</Row>
	);

export function PreviewRows({ kind, plan }) {
	const { preview, created, updated } = plan;
	if (!preview.length) return null;
	const unseen = created + updated - preview.length;
	return (
		<Card title="What goes in">
			<Additions plan={plan} />
			{preview.map(item => (
				<Stack key={item.row} gap={10}>
					<Divider />
					<ItemRow {...HEADINGS[kind](item)}>
						<Pill tone={item.changes ? "blue" : "green"} label={item.changes ? "Changed" : "New"} />
					</ItemRow>
					{item.changes && (
						<Text variant="smallStrong" tone="blue">
							Changes the {item.changes.join(", ")}
						</Text>
					)}
					{item.warning && <Banner message={item.warning} />}
					{item.stops && (
						<Row wrap align="flex-start">
							{item.stops.map((stop, index) => (
								<PlannedStop key={index} stop={stop} />
							))}
						</Row>
					)}
				</Stack>
			))}
			{unseen > 0 && <Text tone="muted">And {IMPORT_KINDS[kind].count(unseen)} more.</Text>}
		</Card>
	);
}

const styles = StyleSheet.create({ stop: { flexGrow: 1, flexShrink: 1, flexBasis: 260 } });
