import { outboxStore, waitingEntries } from "../../stores/outboxStore";
import { sessionStore } from "../../stores/sessionStore";
import { registrationStore, trackingStore } from "../../stores/trackStore";
import { device } from "../device";
import { addDuty } from "../driver/duties";
import { syncDriver } from "../driver/sync";
import { follow, lookAround } from "./follow";
import { reportStatus } from "./reportStatus";

async function hearWake({ error, fixes = [], cues = [] }) {
	// The next wake-up or sync registers again. Doing so now would loop on an error that lasts.
	if (error) return registrationStore.reset();
	const hadUnsent = waitingEntries(
		(await outboxStore.read()).entries,
		(await sessionStore.read()).user,
	).length;
	await follow([...cues, ...fixes]);
	await Promise.all([cues.length && lookAround(), hadUnsent && syncDriver()]);
}

export function setUpTracking() {
	device.location.onWake(hearWake);
	addDuty(() => follow().then(reportStatus));
	trackingStore.subscribe((now, before) => now.status !== before.status && reportStatus());
}
