import { SECOND } from "@docktally/rules/units";
import { useEffect } from "react";
import { useStore } from "zustand";
import { device } from "../services/device";
import { sendPhotos } from "../services/uploads/sendPhotos";
import { uploadsStore } from "../stores/uploadsStore";
import { useAskBeforeClosing } from "./useAskBeforeClosing";

const FIRST_RETRY_MS = 15 * SECOND;
const LONGEST_RETRY_MS = 600 * SECOND;

/** While a photo is unsent, an open app keeps trying it, and a browser asks before closing, signed in or not. */
export function usePhotoWatch() {
	const anyUnsent = useStore(uploadsStore, ({ entries }) =>
		entries.some(({ document }) => device.photos.uriOf(document.id)),
	);
	useAskBeforeClosing(anyUnsent);

	useEffect(() => {
		if (!anyUnsent) return;
		let timer;
		function retryAfter(delayMs) {
			timer = setTimeout(() => {
				sendPhotos();
				retryAfter(Math.min(delayMs * 2, LONGEST_RETRY_MS));
			}, delayMs);
		}
		retryAfter(FIRST_RETRY_MS);
		return () => clearTimeout(timer);
	}, [anyUnsent]);
}
