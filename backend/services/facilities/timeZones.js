import { offThread } from "../../workers/pools.js";
import findTimeZones from "../../workers/timeZones.worker.js";

/** The time zone of each `{lat, lon}`. A single one is found here, so that a form never waits behind an import. */
export async function timeZonesAt(places) {
	const points = places.map(({ lat, lon }) => ({ lat, lon }));
	return points.length > 1 ? offThread("timeZones", points) : findTimeZones(points);
}
