import { dotted } from "@docktally/rules/format";
import { laneLabel } from "@docktally/rules/labels";
import { unfinishedStops } from "@docktally/rules/loadCopy";
import { formatLocal } from "@docktally/rules/localTime";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../components/Banner";
import { Paperwork } from "../../../components/documents/Paperwork";
import { Columns, Row } from "../../../components/Layout";
import { LoadedScreen } from "../../../components/LoadedScreen";
import { DetentionCard } from "../../../components/loads/DetentionCard";
import { StopNotices } from "../../../components/notices/StopNotices";
import { StatusPill } from "../../../components/Pill";
import { Screen } from "../../../components/Screen";
import { StopRecordCard } from "../../../components/stops/StopRecordCard";
import { useIsWide } from "../../../hooks/useIsWide";
import { useLiveLoad } from "../useLiveLoad";
import { LoadActions } from "./LoadActions";
import { LoadFacts } from "./LoadFacts";

function Cancellation({ load }) {
	const navigation = useNavigation();
	const [next] = unfinishedStops(load);
	const { timeZone } = (next ?? load.stops.at(-1)).facility;
	const handOver = {
		label: "Give to another driver",
		onPress: () => navigation.navigate("HandOver", { loadId: load.id }),
	};
	const priced = next?.arrivedAt ? " The open stop is priced up to then." : "";
	return (
		<Banner
			tone="red"
			message={`Cancelled ${formatLocal(load.cancelledAt, timeZone)}.${priced}`}
			action={next && handOver}
		/>
	);
}

function LoadReview({ load, onRefresh }) {
	const wide = useIsWide();
	const aside = (
		<>
			<DetentionCard load={load} />
			{wide && <LoadFacts load={load} />}
		</>
	);
	return (
		<Screen
			back
			title={load.reference}
			subtitle={dotted(load.driver.name, load.customer?.name, laneLabel(load))}
			badge={<StatusPill status={load.status} />}
			actions={wide && <LoadActions load={load} />}
			footer={
				!wide && (
					<Row wrap gap={8}>
						<LoadActions grow load={load} />
					</Row>
				)
			}
			onRefresh={onRefresh}
		>
			{load.cancelledAt && <Cancellation load={load} />}
			<Columns aside={aside}>
				{load.stops.map(stop => (
					<StopRecordCard
						key={stop.id}
						load={load}
						stop={stop}
						action={
							(wide || !stop.arrivedAt) && (
								<StatusPill status={load.cancelledAt && !stop.departedAt ? load.status : stop.status} />
							)
						}
					>
						<StopNotices load={load} stop={stop} />
					</StopRecordCard>
				))}
				<Paperwork load={load} />
				{!wide && <LoadFacts load={load} />}
			</Columns>
		</Screen>
	);
}

export function LoadReviewScreen({ route }) {
	const query = useLiveLoad(route.params.loadId);
	return (
		<LoadedScreen title="Load" query={query}>
			{load => <LoadReview load={load} onRefresh={query.refetch} />}
		</LoadedScreen>
	);
}
