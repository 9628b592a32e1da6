import { outboxStore, waitingEntries } from "../../stores/outboxStore";
import { sessionStore } from "../../stores/sessionStore";
import { registrationStore, trackingStore } from "../../stores/trackStore";
import { device } from "../device";
import { addDuty } from "../driver/duties";
import { isSyncDue, syncDriver } from "../driver/sync";
import { follow, lookAround } from "./follow";
import { reportStatus } from "./reportStatus";

async function handleLocationTask({ error, fixes = [], cues = [] }) {
	// The next wake-up or sync registers again. Doing so now would loop on an error that lasts.
	if (error) return registrationStore.reset();
	const hadUnsent = waitingEntries(
		(await outboxStore.read()).entries,
		(await sessionStore.read()).user,
	).length;
	await follow([...cues, ...fixes]);
	// A background refresh can be hours away, so this is how a closed app learns of new and cancelled loads.
	const needsSync = hadUnsent || isSyncDue();
	await Promise.all([cues.length && lookAround(), needsSync && syncDriver()]);
}

export function setUpTracking() {
	device.location.onWake(handleLocationTask);
	addDuty(async () => {
		await follow();
		// Not awaited, because it needs the network.
		reportStatus();
	});
	trackingStore.subscribe((now, before) => now.status !== before.status && reportStatus());
}
