import { formatLocal } from "../localTime.js";

const NEWS = {
	arrive: (name, time, estimated) => [
		`Arrived at ${name}`,
		estimated ? `On site by ${time}, marked as estimated.` : `Recorded by GPS at ${time}.`,
	],
	backOnSite: (name, time) => [`Back at ${name}`, `Recorded at ${time}. Leaving again closes the stop.`],
	depart: (name, time, estimated) => [
		`Departed ${name}`,
		estimated ? `The phone missed the exit, so ${time} is an estimate.` : `Recorded by GPS at ${time}.`,
	],
};

/** The notification for a step that the phone recorded by itself. */
export function stepNews({ kind, at, estimated }, { id, loadId, facility }) {
	const [title, body] = NEWS[kind](facility.name, formatLocal(at, facility.timeZone, "zonedTime"), estimated);
	return { key: `step:${id}:${kind}:${at}`, title, body, loadId };
}
