import { useEffect } from "react";
import { AppState } from "react-native";
import { device } from "../services/device";
import { syncDriver } from "../services/driver/sync";
import { wakeDriver } from "../services/driver/wakeDriver";
import { onLoadsChanged } from "../services/socket";
import { pollWhileOpen } from "../services/tracking/pollWhileOpen";
import { connectionStore } from "../stores/connectionStore";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

function retryAfterFailures() {
	let delayMs = FIRST_RETRY_MS;
	let timer;
	const unsubscribe = connectionStore.subscribe(({ failure }) => {
		clearTimeout(timer);
		// Spread out, so that a fleet does not return to a restarted server all at once.
		if (failure) timer = setTimeout(syncDriver, delayMs * (0.5 + Math.random() / 2));
		delayMs = failure ? Math.min(delayMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
	});
	return () => {
		unsubscribe();
		clearTimeout(timer);
	};
}

/** Syncs on every cue that an open app gets: launch, foreground, the network, the socket and a retry timer. */
export function useDriverSync(enabled) {
	useEffect(() => {
		if (!enabled) return;
		const foreground = AppState.addEventListener("change", state => state === "active" && wakeDriver());
		const stops = [
			device.network.onChange(syncDriver),
			onLoadsChanged(syncDriver),
			retryAfterFailures(),
			pollWhileOpen(),
		];
		wakeDriver();
		return () => {
			foreground.remove();
			stops.forEach(stop => stop());
		};
	}, [enabled]);
}
