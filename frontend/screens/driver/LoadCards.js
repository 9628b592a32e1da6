import { dotted, formatCount } from "@docktally/rules/format";
import { appointmentLabel, laneLabel, placeLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { currentStop, isOnSite } from "@docktally/rules/loadStatus";
import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card";
import { Divider, Stack } from "../../components/Layout";
import { StatusPill } from "../../components/Pill";
import { StopHeading } from "../../components/stops/StopHeading";
import { StopTimer } from "../../components/stops/StopTimers";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { useNeedsTap } from "../../hooks/useTracking";
import { NextAction } from "./StopActions";
import { StopAdvice } from "./StopAdvice";

const Plan = ({ stop, place }) => (
	<>
		<Divider />
		<Text variant="small" tone="muted">
			{dotted(stop.appointmentAt && appointmentLabel(stop), place)}
		</Text>
	</>
);

/** A card whose `children` open the load. `hasActions` adds the current stop's advice and next step. */
function LoadCard({ load, hasActions, children }) {
	const navigation = useNavigation();
	const stop = currentStop(load);
	const needsTap = useNeedsTap(stop);
	return (
		<Card>
			<Tappable onPress={() => navigation.navigate("Load", { loadId: load.id })}>
				<Stack>{children}</Stack>
			</Tappable>
			{hasActions && <StopAdvice stop={stop} />}
			{hasActions && needsTap && <NextAction load={load} stop={stop} />}
		</Card>
	);
}

export function ActiveLoadCard({ load }) {
	const stop = currentStop(load);
	return (
		<LoadCard hasActions load={load}>
			<StopHeading stop={stop} tone="blue" detail={dotted(load.reference, STOP_TYPE_LABELS[stop.type])}>
				<StatusPill status={isOnSite(stop) ? stop.status : load.status} />
			</StopHeading>
			{isOnSite(stop) ? (
				<StopTimer load={load} stop={stop} />
			) : (
				<Plan stop={stop} place={placeLabel(stop.facility)} />
			)}
		</LoadCard>
	);
}

export function UpcomingLoadCard({ load, isNext }) {
	const [stop] = load.stops;
	return (
		<LoadCard hasActions={isNext} load={load}>
			<StopHeading stop={stop} detail={dotted(load.reference, formatCount(load.stops.length, "stop"))}>
				<StatusPill status={load.status} />
			</StopHeading>
			<Plan stop={stop} place={laneLabel(load)} />
		</LoadCard>
	);
}
