import { runDuties } from "./duties";
import { queueStep } from "./outbox";
import { syncDriver } from "./sync";

/** Records a step that the driver tapped. Resolves once it is on disk, without waiting for the network. */
export async function takeStep(stopId, kind) {
	await queueStep({ stopId, kind, source: "manual" });
	runDuties();
	syncDriver();
}
