import { useMemo } from "react";
import { useStore } from "zustand";
import { deriveLoads } from "../services/driver/currentLoads";
import { syncDriver } from "../services/driver/sync";
import { connectionStore } from "../stores/connectionStore";
import { loadsStore } from "../stores/loadsStore";
import { outboxStore } from "../stores/outboxStore";
import { useUser } from "../stores/sessionStore";
import { trackStore } from "../stores/trackStore";

/** The loads on this phone, shaped like a query: `data` is missing only until the very first sync. */
export function useDriverLoads() {
	const user = useUser();
	const kept = useStore(loadsStore);
	const { entries } = useStore(outboxStore);
	const held = useStore(trackStore, state => state.held);
	const hasSynced = kept.userId === user?.id;
	const error = useStore(connectionStore, ({ failure }) => (hasSynced ? null : failure));
	const loads = useMemo(() => deriveLoads(user, kept, entries, held), [user, kept, entries, held]);
	return { data: hasSynced ? loads : undefined, error, refetch: syncDriver };
}
