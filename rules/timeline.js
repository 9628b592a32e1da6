import { EVENT_LABELS } from "./labels.js";
import { toMs } from "./units.js";

/** Where each of the four steps keeps its time on a stop. */
export const STEP_FIELDS = {
	arrive: "arrivedAt",
	checkIn: "checkedInAt",
	atDoor: "atDoorAt",
	depart: "departedAt",
};

const rowFor = (kind, event) => ({
	kind,
	label: kind === "arrive" && event?.estimated ? "On site by" : EVENT_LABELS[kind],
	event,
});

/** A stop's four steps as `{kind, label, event?}`, with any waits off site in their place. */
export function stopTimeline(load, stop) {
	const events = load.events.filter(event => event.stopId === stop.id);
	const rows = Object.keys(STEP_FIELDS).map(kind =>
		rowFor(
			kind,
			events.find(event => event.kind === kind),
		),
	);
	for (const wait of events.filter(({ kind }) => !STEP_FIELDS[kind])) {
		const follows = ({ kind, event }) => kind !== "depart" && event && toMs(event.at) <= toMs(wait.at);
		rows.splice(rows.findLastIndex(follows) + 1, 0, rowFor(wait.kind, wait));
	}
	return rows;
}
