import { dotted } from "@docktally/rules/format";
import { appointmentLabel, STOP_TYPE_LABELS } from "@docktally/rules/labels";
import { currentStop } from "@docktally/rules/loadStatus";
import { Card } from "../../components/Card";
import { SyncBanner } from "../../components/driver/SyncBanner";
import { EmptyState } from "../../components/EmptyState";
import { ItemRow } from "../../components/ItemRow";
import { LoadedScreen } from "../../components/LoadedScreen";
import { FacilityCard } from "../../components/map/FacilityCard";
import { StopNotices } from "../../components/notices/StopNotices";
import { StatusPill } from "../../components/Pill";
import { Screen } from "../../components/Screen";
import { StopTimeline } from "../../components/stops/StopTimeline";
import { StopTimers } from "../../components/stops/StopTimers";
import { UsualWait } from "../../components/stops/UsualWait";
import { LiveWorking } from "../../components/stops/Working";
import { useDriverLoad } from "../../hooks/useDriverLoad";
import { StopActions } from "./StopActions";
import { StopAdvice } from "./StopAdvice";

function StopDetail({ load, stopId, onRefresh }) {
	const stop = load.stops.find(({ id }) => id === stopId);
	if (!stop) {
		return (
			<Screen back narrow title={load.reference}>
				<EmptyState
					icon="flag-outline"
					title="This stop was removed"
					message="Your dispatcher changed the load. Go back to see its stops."
				/>
			</Screen>
		);
	}
	const isCurrent = currentStop(load)?.id === stop.id;
	return (
		<Screen
			back
			narrow
			title={stop.facility.name}
			subtitle={dotted(
				STOP_TYPE_LABELS[stop.type],
				`stop ${stop.seq} of ${load.stops.length}`,
				load.reference,
			)}
			badge={<StatusPill status={load.cancelledAt && !stop.departedAt ? load.status : stop.status} />}
			footer={(isCurrent || stop.departedAt) && <StopActions load={load} stop={stop} />}
			onRefresh={onRefresh}
		>
			<SyncBanner />
			{isCurrent && <StopAdvice stop={stop} />}
			<Card>
				{stop.arrivedAt ? (
					<StopTimers load={load} stop={stop} />
				) : (
					<>
						<ItemRow
							icon="calendar-outline"
							title={appointmentLabel(stop)}
							detail="Your time on site shows here once you arrive."
						/>
						<UsualWait facilityId={stop.facilityId} />
					</>
				)}
			</Card>
			<Card>
				<StopTimeline load={load} stop={stop} />
				<StopNotices load={load} stop={stop} />
			</Card>
			<FacilityCard facility={stop.facility} />
			{stop.arrivedAt && (
				<Card title="How it adds up">
					<LiveWorking load={load} stop={stop} />
				</Card>
			)}
		</Screen>
	);
}

export function StopScreen({ route: { params } }) {
	const query = useDriverLoad(params.loadId);
	return (
		<LoadedScreen narrow title="Stop" query={query}>
			{load => <StopDetail load={load} stopId={params.stopId} onRefresh={query.refetch} />}
		</LoadedScreen>
	);
}
