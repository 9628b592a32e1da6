import { formatLocal } from "./localTime.js";

export const STATUS_LABELS = {
	assigned: "Assigned",
	active: "Active",
	completed: "Completed",
	cancelled: "Cancelled",
	pending: "Pending",
	arrived: "Arrived",
	checkedIn: "Checked in",
	atDoor: "At door",
	departed: "Departed",
};

export const EVENT_LABELS = {
	arrive: "Arrived",
	checkIn: "Checked in",
	atDoor: "At door",
	depart: "Departed",
	waitOffSite: "Waiting off site",
	backOnSite: "Back on site",
};

export const STOP_TYPE_LABELS = { pickup: "Pickup", delivery: "Delivery" };
export const ROLE_LABELS = { driver: "Driver", dispatcher: "Dispatcher" };

const TOWN_AND_STATE = /(?:^|,)\s*([^,\d]+),\s*([A-Z]{2})\b[\s\d-]*$/;

/** "Tulsa, OK" where the address ends that way, else the facility's name. */
export function placeLabel(facility) {
	const [, town, state] = TOWN_AND_STATE.exec(facility.address) ?? [];
	return town ? `${town.trim()}, ${state}` : facility.name;
}

/** "Tulsa, OK to Dayton, OH" */
export function laneLabel({ stops }) {
	const from = placeLabel(stops[0].facility);
	return stops.length > 1 ? `${from} to ${placeLabel(stops.at(-1).facility)}` : from;
}

/** "Mon, Jan 4, 8:00 AM CST to 10:00 AM", or "No appointment". */
export function appointmentLabel({ appointmentAt, appointmentEndAt, facility }, style = "dayTime") {
	if (!appointmentAt) return "No appointment";
	const local = (time, as) => formatLocal(time, facility.timeZone, as);
	if (!appointmentEndAt) return local(appointmentAt, style);
	const sameDay = local(appointmentAt, "date") === local(appointmentEndAt, "date");
	return `${local(appointmentAt, style)} to ${local(appointmentEndAt, sameDay ? "time" : style)}`;
}
