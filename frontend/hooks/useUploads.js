import { useStore } from "zustand";
import { useUser } from "../stores/sessionStore";
import { uploadsOf, uploadsStore } from "../stores/uploadsStore";

/** The signed-in user's entries in the upload queue. */
export function useUploads() {
	const entries = useStore(uploadsStore, uploads => uploads.entries);
	return uploadsOf(entries, useUser());
}
