import { useStore } from "zustand";
import { outboxStore, waitingEntries } from "../stores/outboxStore";
import { useUser } from "../stores/sessionStore";
import { useUploads } from "./useUploads";

/** How many `steps` and `photos` of the signed-in user are only on this device. */
export function useUnsentWork() {
	const { entries } = useStore(outboxStore);
	const photos = useUploads().filter(({ failure }) => !failure?.isLost);
	return { steps: waitingEntries(entries, useUser()).length, photos: photos.length };
}
