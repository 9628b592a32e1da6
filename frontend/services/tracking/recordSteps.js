import { trackingPlan } from "@docktally/rules/tracker/plan";
import { stepNews } from "@docktally/rules/tracker/stepNews";
import { dueStep, heldArrivals } from "@docktally/rules/tracker/steps";
import { addObservations, flushBuffer } from "@docktally/rules/tracker/track";
import { watchesOf } from "@docktally/rules/tracker/watches";
import { trackStore } from "../../stores/trackStore";
import { recordedLoads } from "../driver/currentLoads";
import { queueStep } from "../driver/outbox";
import { notifyOnce } from "../notifications/notifyOnce";

function save(track, held) {
	// Screens redraw when `held` is replaced, so an equal one is left in place.
	const isSame = JSON.stringify(held) === JSON.stringify(trackStore.getState().held);
	return trackStore.update(isSame ? { track } : { track, held });
}

/** Saves the sightings, and then queues each step that they prove. Gives `{plan, recorded}`. */
export async function recordSteps(sightings) {
	const watches = watchesOf(await recordedLoads());
	const track = addObservations(trackStore.getState().track, sightings, watches, Date.now());
	const state = flushBuffer(track, watches);
	await save(track, heldArrivals(state, watches));

	const step = dueStep(state, watches);
	const event = step && (await queueStep(step));
	if (!event) return { plan: trackingPlan(state, watches, Date.now()), recorded: false };
	const { stop } = watches.find(watch => watch.stop.id === event.stopId);
	await notifyOnce(stepNews(event, stop)).catch(console.warn);
	return { ...(await recordSteps([])), recorded: true };
}
