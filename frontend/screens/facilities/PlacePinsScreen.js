import { formatCount } from "@docktally/rules/format";
import { useState } from "react";
import { EmptyState } from "../../components/EmptyState";
import { LoadedScreen } from "../../components/LoadedScreen";
import { Screen } from "../../components/Screen";
import { useApi } from "../../hooks/useApi";
import { PinToPlace } from "./PinToPlace";

const TITLE = "Pins to place";

/** Leads the dispatcher through the facilities whose pin is a guess, one at a time. */
export function PlacePinsScreen({ navigation }) {
	const [cursor, setCursor] = useState();
	const query = useApi("/facilities", { approximate: true, limit: 1, cursor }, { gcTime: 0 });
	const left = useApi("/facilities/pins-to-place").data?.count;

	const skipped = {
		icon: "location-outline",
		tone: "amber",
		title: "That leaves the ones you skipped",
		message: "Drivers record those arrivals by hand until the pins are placed.",
		action: { label: "Go through them", onPress: () => setCursor(undefined) },
	};
	const finished = {
		icon: "checkmark-circle-outline",
		tone: "green",
		title: "Every pin is placed",
		message: "Arrivals at all of your facilities record by themselves.",
		action: { kind: "primary", label: "Done", onPress: navigation.goBack },
	};
	const header = { title: TITLE, subtitle: left > 0 && `${formatCount(left, "pin")} left` };

	return (
		<LoadedScreen narrow {...header} query={query}>
			{({ items: [facility] }) =>
				facility ? (
					<PinToPlace
						key={facility.id}
						{...header}
						facility={facility}
						onSkip={() => setCursor(facility.id)}
						onSaved={() => query.refetch()}
					/>
				) : (
					<Screen back narrow {...header}>
						<EmptyState {...(cursor ? skipped : finished)} />
					</Screen>
				)
			}
		</LoadedScreen>
	);
}
