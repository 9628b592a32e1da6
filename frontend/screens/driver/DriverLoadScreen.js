import { dotted } from "@docktally/rules/format";
import { appointmentLabel, laneLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { currentStop } from "@docktally/rules/loadStatus";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { SyncBanner } from "../../components/driver/SyncBanner";
import { Paperwork } from "../../components/documents/Paperwork";
import { LoadedScreen } from "../../components/LoadedScreen";
import { DetentionCard } from "../../components/loads/DetentionCard";
import { StatusPill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { StopHeading } from "../../components/stops/StopHeading";
import { StopTimer } from "../../components/stops/StopTimers";
import { SectionLabel } from "../../components/Text";
import { useDriverLoad } from "../../hooks/useDriverLoad";
import { useNeedsTap } from "../../hooks/useTracking";
import { NextAction } from "./StopActions";
import { StopAdvice } from "./StopAdvice";

function LoadDetail({ load, onRefresh }) {
	const navigation = useNavigation();
	const current = currentStop(load);
	const needsTap = useNeedsTap(current);
	return (
		<Screen
			back
			narrow
			title={load.reference}
			subtitle={laneLabel(load)}
			badge={<StatusPill status={load.status} />}
			footer={needsTap && <NextAction load={load} stop={current} />}
			onRefresh={onRefresh}
		>
			<SyncBanner />
			{load.cancelledAt && (
				<Banner tone="red" message="Your dispatcher cancelled this load. Tracking has stopped." />
			)}
			{current && <StopAdvice stop={current} />}
			<SectionLabel>Stops</SectionLabel>
			{load.stops.map(stop => (
				<Card key={stop.id} onPress={() => navigation.navigate("Stop", { loadId: load.id, stopId: stop.id })}>
					<StopHeading
						stop={stop}
						detail={dotted(STOP_TYPE_LABELS[stop.type], stop.appointmentAt && appointmentLabel(stop))}
					>
						<StatusPill status={stop.status} />
					</StopHeading>
					{stop.arrivedAt && <StopTimer load={load} stop={stop} />}
				</Card>
			))}
			<Paperwork load={load} />
			<DetentionCard load={load} />
		</Screen>
	);
}

export function DriverLoadScreen({ route }) {
	const query = useDriverLoad(route.params.loadId);
	return (
		<LoadedScreen narrow title="Load" query={query}>
			{load => <LoadDetail load={load} onRefresh={query.refetch} />}
		</LoadedScreen>
	);
}
