import { priceLoad } from "@docktally/rules/detention";
import { dotted, formatMoney } from "@docktally/rules/format";
import { laneLabel, STATUS_LABELS, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { currentStop, isOnSite } from "@docktally/rules/loadStatus";
import { formatLocal } from "@docktally/rules/localTime";
import { stopClock } from "@docktally/rules/stopClock";
import { PhonePill } from "../../../components/drivers/PhoneStatus";
import { ItemRow } from "../../../components/ItemRow";
import { Divider, Row, Stack } from "../../../components/Layout";
import { TwoLines } from "../../../components/lists/Table";
import { StatusPill } from "../../../components/Pill";
import { PHASE_TONES } from "../../../components/stops/ClockBar";
import { clockNote } from "../../../components/stops/StopTimers";
import { Text } from "../../../components/Text";
import { useNow } from "../../../hooks/useNow";

function RunningDetention({ load, stop }) {
	const now = useNow();
	const clock = stopClock(load, stop, now);
	return (
		<Stack gap={1} align="flex-end">
			<Text variant="number" tone={PHASE_TONES[clock.phase]}>
				{formatMoney(priceLoad(load, now).cents)}
			</Text>
			<Text variant="small" tone="muted" align="right">
				{clockNote(clock)}
			</Text>
		</Stack>
	);
}

function Detention({ load }) {
	const stop = currentStop(load);
	const cents = load.detentionCentsTotal;
	if (stop && isOnSite(stop)) return <RunningDetention load={load} stop={stop} />;
	return (
		<Text variant="number" tone={cents ? "text" : "muted"}>
			{formatMoney(cents)}
		</Text>
	);
}

/** The stop that matters now, or where the load ended. */
function Whereabouts({ load }) {
	const stop = load.stops.find(({ departedAt }) => !departedAt) ?? load.stops.at(-1);
	const local = (time, style) => time && formatLocal(time, stop.facility.timeZone, style);
	const detail =
		local(load.cancelledAt ?? load.completedAt, "date") ??
		(isOnSite(stop)
			? dotted(STATUS_LABELS[stop.status], `stop ${stop.seq} of ${load.stops.length}`)
			: (local(stop.appointmentAt) ?? STOP_TYPE_LABELS[stop.type]));
	return <TwoLines title={stop.facility.name} detail={detail} />;
}

export const LOAD_COLUMNS = [
	{ title: "Load", flex: 2.1, render: load => <TwoLines title={load.reference} detail={laneLabel(load)} /> },
	{
		title: "Driver",
		flex: 1.9,
		render: load => (
			<>
				<TwoLines title={load.driver.name} />
				<PhonePill load={load} />
			</>
		),
	},
	{
		title: "Customer",
		flex: 1.5,
		render: load =>
			load.customer ? (
				<TwoLines title={load.customer.name} detail={load.customerReference} />
			) : (
				<Text variant="small" tone="muted">
					{load.customerReference ?? "Not set"}
				</Text>
			),
	},
	{ title: "Stop", flex: 2, render: load => <Whereabouts load={load} /> },
	{ title: "Status", render: load => <StatusPill status={load.status} /> },
	{ title: "Detention", flex: 1.15, align: "right", render: load => <Detention load={load} /> },
];

export const renderLoadCard = load => (
	<>
		<ItemRow title={load.reference} detail={dotted(load.driver.name, laneLabel(load))}>
			<StatusPill status={load.status} />
		</ItemRow>
		<Divider />
		<Row>
			<Stack grow gap={1}>
				<Whereabouts load={load} />
			</Stack>
			<Detention load={load} />
		</Row>
		{currentStop(load) && (
			<Row>
				<PhonePill load={load} />
			</Row>
		)}
	</>
);
