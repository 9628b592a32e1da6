import { brokerState } from "@docktally/rules/board";
import { dotted, formatMoney, formatTimer } from "@docktally/rules/format";
import { EVENT_LABELS, placeLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { currentStop } from "@docktally/rules/loadStatus";
import { formatLocal } from "@docktally/rules/localTime";
import { stopClock } from "@docktally/rules/stopClock";
import { StyleSheet } from "react-native";
import { ItemRow } from "../../components/ItemRow";
import { Row, Stack } from "../../components/Layout";
import { TwoLines } from "../../components/lists/Table";
import { Pill, StatusPill } from "../../components/Pill";
import { ClockBar, PHASE_TONES } from "../../components/stops/ClockBar";
import { clockNote } from "../../components/stops/StopTimers";
import { Text } from "../../components/Text";
import { useNow } from "../../hooks/useNow";

const BROKER_PILLS = {
	told: { label: "Told", tone: "green", icon: "checkmark" },
	due: { label: "Due" },
	sending: { label: "Sending", tone: "blue" },
	failed: { label: "Mail failed", tone: "red", icon: "alert-circle" },
	toCall: { label: "Not told", tone: "amber", icon: "call" },
	untold: { label: "Not told" },
};

function Timer({ truck, variant = "heading" }) {
	const clock = stopClock(truck, currentStop(truck), useNow());
	const onSite = formatTimer(clock.onSiteMs);
	return (
		<Stack gap={4} role="timer" aria-label={`On site ${onSite}, ${clockNote(clock)}`} accessible>
			<Row spread wrap gap={4} align="baseline">
				<Text variant={variant} tone={PHASE_TONES[clock.phase]} style={styles.figures}>
					{onSite}
				</Text>
				<Text variant="small" tone="muted">
					{clockNote(clock)}
				</Text>
			</Row>
			<ClockBar clock={clock} />
		</Stack>
	);
}

const Amount = ({ truck }) => (
	<Text variant="number">{formatMoney(stopClock(truck, currentStop(truck), useNow()).cents)}</Text>
);

function stopPill(truck) {
	const { offSiteAt, status } = currentStop(truck);
	return offSiteAt ? <Pill label={EVENT_LABELS.waitOffSite} tone="amber" /> : <StatusPill status={status} />;
}

// The truck is fetched again whenever a notice moves on, so this needs no clock of its own.
function brokerPill(truck) {
	const { state, at } = brokerState(truck, Date.now());
	const { label, ...look } = BROKER_PILLS[state];
	return (
		<Pill
			label={at ? `${label} ${formatLocal(at, currentStop(truck).facility.timeZone, "time")}` : label}
			{...look}
		/>
	);
}

function whereabouts(truck) {
	const { type, facility } = currentStop(truck);
	return { title: facility.name, detail: dotted(STOP_TYPE_LABELS[type], placeLabel(facility)) };
}

export const TRUCK_COLUMNS = [
	{
		title: "Driver",
		flex: 1.3,
		render: truck => <TwoLines title={truck.driver.name} detail={truck.reference} />,
	},
	{ title: "Facility", flex: 2.1, render: truck => <TwoLines {...whereabouts(truck)} /> },
	{ title: "Status", flex: 1.3, render: stopPill },
	{ title: "On site", flex: 2.1, align: "stretch", render: truck => <Timer truck={truck} /> },
	{ title: "Detention", flex: 1.1, align: "right", render: truck => <Amount truck={truck} /> },
	{ title: "Broker", flex: 1.5, render: brokerPill },
];

export const renderTruckCard = truck => (
	<>
		<ItemRow
			title={dotted(truck.driver.name, truck.reference)}
			detail={Object.values(whereabouts(truck)).join("\n")}
		>
			{stopPill(truck)}
		</ItemRow>
		<Timer truck={truck} variant="figure" />
		<Row spread wrap>
			<Row gap={6}>
				<Text variant="small" tone="muted">
					Broker
				</Text>
				{brokerPill(truck)}
			</Row>
			<Amount truck={truck} />
		</Row>
	</>
);

const styles = StyleSheet.create({ figures: { fontVariant: ["tabular-nums"] } });
