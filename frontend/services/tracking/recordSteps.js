import { stepNews } from "@docktally/rules/tracker/stepNews";
import { dueStep, heldArrivals } from "@docktally/rules/tracker/steps";
import { observe } from "@docktally/rules/tracker/track";
import { watchesOf } from "@docktally/rules/tracker/watches";
import { trackStore } from "../../stores/trackStore";
import { recordedLoads } from "../driver/currentLoads";
import { queueStep } from "../driver/outbox";
import { notifyOnce } from "../notifications/notifyOnce";

const currentWatches = async () => watchesOf(await recordedLoads());

function save(track, watches) {
	const held = heldArrivals(track, watches);
	// Screens redraw when `held` is replaced, so an equal one is left in place.
	const isSame = JSON.stringify(held) === JSON.stringify(trackStore.getState().held);
	return trackStore.update(isSame ? { track } : { track, held });
}

/** Saves the sightings, and then queues each step that they prove. Gives `{track, watches, recorded}`. */
export async function recordSteps(sightings) {
	let watches = await currentWatches();
	let track = observe((await trackStore.read()).track, sightings, watches, Date.now());
	await save(track, watches);

	let recorded = false;
	for (let step; (step = dueStep(track, watches)) && (await queueStep(step)); recorded = true) {
		await notifyOnce(stepNews(step, watches.find(({ stop }) => stop.id === step.stopId).stop));
		watches = await currentWatches();
	}
	if (recorded) {
		track = observe(track, [], watches, Date.now());
		await save(track, watches);
	}
	return { track, watches, recorded };
}
