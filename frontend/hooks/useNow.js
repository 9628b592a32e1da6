import { SECOND } from "@docktally/rules/units";
import { useSyncExternalStore } from "react";

const listeners = new Set();
let now = Date.now();
let ticker;

function tick() {
	now = Date.now();
	listeners.forEach(listener => listener());
}

function subscribe(listener) {
	listeners.add(listener);
	if (listeners.size === 1) {
		now = Date.now();
		ticker = setInterval(tick, SECOND);
	}
	return () => {
		listeners.delete(listener);
		if (!listeners.size) clearInterval(ticker);
	};
}

/** The one clock behind every timer. Call it in the smallest component that shows the time. */
export const useNow = () => useSyncExternalStore(subscribe, () => now);
