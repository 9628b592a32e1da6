import { currentStop } from "@docktally/rules/loadStatus";
import { toMs } from "@docktally/rules/units";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { RefusedPermissions } from "../../components/driver/RefusedPermissions";
import { SyncBanner } from "../../components/driver/SyncBanner";
import { EmptyState } from "../../components/EmptyState";
import { Loaded } from "../../components/Loaded";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/Text";
import { useDriverLoads } from "../../hooks/useDriverLoads";
import { primerStore } from "../../stores/primerStore";
import { ActiveLoadCard, UpcomingLoadCard } from "./LoadCards";
import { PaperworkBanners } from "./PaperworkBanners";
import { TrackingBanner, TrackingPill } from "./TrackingStatus";

const dueAt = load => toMs(currentStop(load).appointmentAt ?? load.createdAt);

const soonestFirst = (loads, status) =>
	loads.filter(load => load.status === status).sort((one, other) => dueAt(one) - dueAt(other));

function OpenLoads({ loads }) {
	const active = soonestFirst(loads, "active");
	const upcoming = soonestFirst(loads, "assigned");
	if (!active.length && !upcoming.length) {
		return (
			<EmptyState
				icon="cube-outline"
				title="No loads assigned yet."
				message="When your dispatcher assigns you a load, it appears here by itself."
			/>
		);
	}
	return (
		<>
			{active.length > 0 && <SectionLabel>Now</SectionLabel>}
			{active.map(load => (
				<ActiveLoadCard key={load.id} load={load} />
			))}
			{upcoming.length > 0 && <SectionLabel>Upcoming</SectionLabel>}
			{upcoming.map((load, index) => (
				<UpcomingLoadCard key={load.id} load={load} isNext={index === 0} />
			))}
		</>
	);
}

export function DriverLoadsScreen({ navigation }) {
	const query = useDriverLoads();
	useFocusEffect(
		useCallback(() => {
			primerStore.read().then(({ seen }) => seen || navigation.navigate("Primer"));
		}, [navigation]),
	);
	return (
		<Screen narrow title="Loads" badge={<TrackingPill />} onRefresh={query.refetch}>
			<TrackingBanner />
			<RefusedPermissions />
			{query.data && <SyncBanner />}
			{query.data && <PaperworkBanners loads={query.data} />}
			<Loaded query={query}>{loads => <OpenLoads loads={loads} />}</Loaded>
		</Screen>
	);
}
