import { toIso } from "../units.js";
import { evidenceOf } from "./fixes.js";
import { predictVisits } from "./track.js";

const stepAt = ({ at, fix, estimated }, kind, stop) => ({
	stopId: stop.id,
	kind,
	at: toIso(at),
	source: "gps",
	estimated,
	...evidenceOf(fix, stop.facility),
});

function dueAt(stop, { entry, stayed, exit, gone, wentToWait }) {
	if (stop.status === "pending") return stayed && stepAt(entry, "arrive", stop);
	if (stop.offSiteAt) return wentToWait && stayed && stepAt(entry, "backOnSite", stop);
	return gone && stepAt(exit, "depart", stop);
}

/** The next step that the track proves and the loads lack. It stays due until recorded, so no kill loses it. */
export function dueStep({ visits }, watches) {
	return watches.map(({ key, stop }) => dueAt(stop, visits[key])).find(Boolean);
}

/** Arrivals that the phone shows, but holds back until the truck has evidently stopped. */
export function heldArrivals(state, watches) {
	const awaited = watches.filter(({ stop }) => stop.status === "pending");
	const visits = predictVisits(state, awaited);
	return awaited
		.filter(({ key }) => visits[key].entry && !visits[key].exit)
		.map(({ key, stop }) => stepAt(visits[key].entry, "arrive", stop));
}
