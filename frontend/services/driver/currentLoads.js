import { applyEvent, eventRefusal } from "@docktally/rules/stopOrder";
import { loadsStore } from "../../stores/loadsStore";
import { outboxStore, waitingEntries } from "../../stores/outboxStore";
import { loadStores } from "../../stores/persistedStore";
import { sessionStore } from "../../stores/sessionStore";
import { trackStore } from "../../stores/trackStore";

/** A load as it will be once the server has this event, which its `events` list as `unsent`. */
function withUnsent(load, event) {
	if (load.events.some(({ id }) => id === event.id) || eventRefusal(load, event)) return load;
	return { ...applyEvent(load, event), events: [...load.events, { ...event, unsent: true }] };
}

/** The last loads from the server with the outbox applied, so being offline is no separate mode. */
export function deriveLoads(user, kept, entries, held) {
	if (!user || kept.userId !== user.id) return [];
	const events = [
		...waitingEntries(entries, user).map(entry => entry.event),
		...held.map(arrival => ({ ...arrival, held: true })),
	];
	return kept.loads.map(load => events.reduce(withUnsent, load));
}

async function readLoads(held) {
	await loadStores();
	return deriveLoads(
		sessionStore.getState().user,
		loadsStore.getState(),
		outboxStore.getState().entries,
		held,
	);
}

/** The signed-in driver's loads as the phone shows them; none for a dispatcher or when signed out. */
export const currentLoads = async () => readLoads((await trackStore.read()).held);

/** The same without the arrivals that the tracker may yet withdraw. */
export const recordedLoads = () => readLoads([]);

export const loadOfStop = (loads, stopId) => loads.find(load => load.stops.some(stop => stop.id === stopId));
