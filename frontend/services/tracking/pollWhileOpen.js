import { AppState } from "react-native";
import { trackingStore } from "../../stores/trackStore";
import { device } from "../device";
import { lookAround } from "./follow";

const poll = () => AppState.currentState === "active" && lookAround().catch(console.warn);

/** Asks for fixes at the tracker's pace, since time passing proves nothing. Returns a way to stop. */
export function pollWhileOpen() {
	let timer;

	function keepPace({ pace }) {
		clearInterval(timer);
		if (pace) timer = setInterval(poll, device.location.pollMs[pace]);
	}

	keepPace(trackingStore.getState());
	const unsubscribe = trackingStore.subscribe((now, before) => now.pace !== before.pace && keepPace(now));
	return () => {
		unsubscribe();
		clearInterval(timer);
	};
}
