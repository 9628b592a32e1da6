import assert from "node:assert/strict";
import { applyEvent, eventRefusal } from "../stopOrder.js";
import { dueStep } from "../tracker/steps.js";
import { addObservations, flushBuffer, NO_TRACK } from "../tracker/track.js";
import { watchesOf } from "../tracker/watches.js";
import { at, makeLoad } from "./loadFixtures.js";
import { stepLine, stopAt } from "./trackFixtures.js";

export const loadTo = (...stops) => makeLoad({ stops });

export const tap = (clock, stopId, kind) => ({ at: at(clock), stopId, kind, source: "manual" });

/** The steps recorded as sightings and taps come one by one. A sighting comes at its own time or its `heardAt`. */
export function tracked(happenings, loads = [loadTo(stopAt("dock", 0))]) {
	const steps = [];
	let track = NO_TRACK;
	let now = 0;

	function record(step) {
		const event = { ...step, id: `event ${steps.push(stepLine(step))}` };
		const load = loads.find(({ stops }) => stops.some(({ id }) => id === step.stopId));
		assert.equal(eventRefusal(load, event), null);
		loads = loads.with(loads.indexOf(load), { ...applyEvent(load, event), events: [...load.events, event] });
	}

	const nextStep = (watches = watchesOf(loads)) => dueStep(flushBuffer(track, watches), watches);

	for (const happening of happenings.flat()) {
		if (happening.kind) record(happening);
		else {
			now = Math.max(now, happening.heardAt ?? happening.at);
			track = addObservations(track, [happening], watchesOf(loads), now);
		}
		for (let step; (step = nextStep());) record(step);
	}
	return steps;
}
