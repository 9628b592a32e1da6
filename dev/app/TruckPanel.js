import { Button } from "@docktally/frontend/components/Button";
import { ItemRow } from "@docktally/frontend/components/ItemRow";
import { Stack } from "@docktally/frontend/components/Layout";
import { Text } from "@docktally/frontend/components/Text";
import { useDriverLoads } from "@docktally/frontend/hooks/useDriverLoads";
import { useNow } from "@docktally/frontend/hooks/useNow";
import { queueStep } from "@docktally/frontend/services/driver/outbox";
import { syncDriver } from "@docktally/frontend/services/driver/sync";
import { formatDistance } from "@docktally/rules/format";
import { currentStop, isOnSite } from "@docktally/rules/loadStatus";
import { HOUR, toMs } from "@docktally/rules/units";
import { useStore } from "zustand";
import { drive, metersFromPin, truckStore } from "./pretendTruck";

const DOCK_M = 20;
const GATE_M = 60;
const DOWN_THE_ROAD_M = 4000;

const urgency = load =>
	load.status === "active" ? 0 : toMs(currentStop(load).appointmentAt ?? load.createdAt);

async function arriveTwoHoursAgo({ id, facility }) {
	await drive(facility, DOCK_M, DOCK_M);
	await queueStep({
		stopId: id,
		kind: "arrive",
		source: "gps",
		at: Date.now() - 2 * HOUR,
		distanceM: DOCK_M,
	});
	syncDriver();
}

function Trips({ load, onDrive }) {
	const stop = currentStop(load);
	const { facility } = stop;
	const lastDepartedAt = toMs(load.stops[load.stops.indexOf(stop) - 1]?.departedAt ?? 0);
	const hasTwoHours = useNow() - lastDepartedAt >= 2 * HOUR;
	const trip = (label, start) => <Button label={label} onPress={() => start().then(onDrive)} />;
	return (
		<Stack gap={8}>
			{isOnSite(stop)
				? trip(`Drive away from ${facility.name}`, () => drive(facility, DOCK_M, DOWN_THE_ROAD_M))
				: trip(`Drive to ${facility.name}`, () => drive(facility, facility.radiusM + GATE_M, DOCK_M))}
			{!isOnSite(stop) && hasTwoHours && trip("Arrive two hours ago", () => arriveTwoHoursAgo(stop))}
			<Text variant="small" tone="muted">
				{isOnSite(stop)
					? "The departure is recorded after 3 minutes outside the fence."
					: "The arrival shows at the fence, and is sent once the truck has stood for 15 seconds."}
			</Text>
		</Stack>
	);
}

/** Drives the pretend truck to and from a signed-in driver's current stop, and then calls `onDrive`. */
export function TruckPanel({ onDrive }) {
	const { trip } = useStore(truckStore);
	const { data: loads = [] } = useDriverLoads();
	const now = useNow();
	const [load] = loads.filter(currentStop).sort((one, other) => urgency(one) - urgency(other));
	const position = trip && `${formatDistance(metersFromPin(trip, now))} from ${trip.pin.name}`;
	return (
		<Stack>
			<ItemRow
				icon="navigate-outline"
				tone="blue"
				title="Pretend truck"
				detail={load ? (position ?? "Not started") : "No open load to drive to"}
			/>
			{load && <Trips load={load} onDrive={onDrive} />}
		</Stack>
	);
}
