import pLimit from "p-limit";
import { trackingStore } from "../../stores/trackStore";
import { device } from "../device";
import { runDuties } from "../driver/duties";
import { syncDriver } from "../driver/sync";
import { recordSteps } from "./recordSteps";
import { register } from "./register";

// Tasks overlap. Nothing in this queue waits on the receiver or the network.
const inTurn = pLimit(1);

let reading;

async function readIfAllowed() {
	const isOff = ["denied", "servicesOff"].includes(await device.location.status());
	return isOff ? null : device.location.currentFix();
}

/** A fresh fix, or null. It never prompts, and callers at one moment share a request. */
export const readFix = () => (reading ??= readIfAllowed().finally(() => (reading = undefined)));

/** Runs new sightings through the tracker, records what they prove, and keeps the fences in line with the loads. */
export async function follow(sightings = []) {
	const { recorded, hasNewFences } = await inTurn(async () => {
		const { plan, recorded } = await recordSteps(sightings);
		return { recorded, hasNewFences: await register(plan) };
	});
	// A new fence may say nothing of a truck that is already inside it.
	await Promise.all([recorded && runDuties(), recorded && syncDriver(), hasNewFences && lookAround()]);
}

/** Takes a fix and follows it, unless there is nothing to watch. */
export async function lookAround() {
	if (!trackingStore.getState().pace) return;
	const fix = await readFix();
	await follow(fix ? [fix] : []);
}
