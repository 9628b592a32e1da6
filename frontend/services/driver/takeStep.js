import { evidenceOf, isPosition } from "@docktally/rules/tracker/fixes";
import { trackStore } from "../../stores/trackStore";
import { follow, readFix } from "../tracking/follow";
import { loadOfStop, recordedLoads } from "./currentLoads";
import { runDuties } from "./duties";
import { amendStep, queueStep } from "./outbox";
import { beforeNextSync, syncDriver } from "./sync";

const CARRIES_EVIDENCE = ["arrive", "depart"];

/** Lets the screen show a step before it is sent. If the app is suspended first, its next wake-up sends it. */
export const RENDER_DELAY_MS = 100;

async function queueTap(stopId, kind) {
	// A tap shows that the truck has stopped, so an arrival that was held back stands.
	const arrival = (await trackStore.read()).held.find(step => step.stopId === stopId);
	if (arrival) await queueStep(arrival);
	return queueStep({ stopId, kind, source: "manual" });
}

async function addEvidence(event, fix) {
	if (!event || !fix || !isPosition(fix)) return;
	const stop = loadOfStop(await recordedLoads(), event.stopId)?.stops.find(({ id }) => id === event.stopId);
	if (stop) await amendStep(event.id, evidenceOf(fix, stop.facility));
	follow([fix]).catch(console.warn);
}

/** Records a step that the driver tapped. Resolves once it is on disk: only its sending waits for a fix. */
export async function takeStep(stopId, kind) {
	const reading = CARRIES_EVIDENCE.includes(kind) && readFix();
	const queued = queueTap(stopId, kind);
	if (reading) beforeNextSync(async () => addEvidence(await queued, await reading)).catch(console.warn);
	await queued;
	setTimeout(() => {
		runDuties();
		syncDriver();
	}, RENDER_DELAY_MS);
}
