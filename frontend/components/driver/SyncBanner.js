import { formatCount } from "@docktally/rules/format";
import { EVENT_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { useStore } from "zustand";
import { dropStep } from "../../services/driver/outbox";
import { syncDriver } from "../../services/driver/sync";
import { connectionStore } from "../../stores/connectionStore";
import { outboxStore, refusedEntries, waitingEntries } from "../../stores/outboxStore";
import { useUser } from "../../stores/sessionStore";
import { Banner } from "../Banner";

const refusalText = ({ event, place, refusal }) =>
	`"${EVENT_LABELS[event.kind]}" at ${place.name} (${place.reference}), ${formatLocal(event.at, place.timeZone)}, was not accepted. ${refusal}`;

/** Tells the driver what has not reached the server, and what it refused. */
export function SyncBanner() {
	const user = useUser();
	const { entries } = useStore(outboxStore);
	const { failure } = useStore(connectionStore);
	const waiting = waitingEntries(entries, user).length;
	const saved = waiting
		? `${formatCount(waiting, "step is", "steps are")} saved on this phone.`
		: "Your steps will be saved on this phone.";
	return (
		<>
			{failure && (
				<Banner
					icon="cloud-offline-outline"
					message={`No signal. ${saved}`}
					action={{ label: "Retry", onPress: syncDriver }}
				/>
			)}
			{refusedEntries(entries, user).map(entry => (
				<Banner
					key={entry.event.id}
					tone="red"
					message={refusalText(entry)}
					action={{ label: "Dismiss", onPress: () => dropStep(entry.event.id) }}
				/>
			))}
		</>
	);
}
