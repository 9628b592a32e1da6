import { claimDeadline } from "./claimDeadline.js";
import { priceLoad } from "./detention.js";
import { currentStop } from "./loadStatus.js";
import { getFirstNoticeTime } from "./notices.js";
import { DAY, HOUR, MINUTE } from "./units.js";

// Time enough to reach the broker, even one who asks for no warning.
const SHORTEST_LEAD_MINUTES = 30;

/** `{stop, freeEndsAt, from}` for a truck on site whose customer won't hear unless a dispatcher calls. */
export function untoldDetention(load) {
	const stop = currentStop(load);
	if (!stop?.arrivedAt || load.customer?.noticesOn || getFirstNoticeTime(load, stop)) return null;
	const { freeEndsAt, forfeited } = priceLoad(load).stops[load.stops.indexOf(stop)];
	const leadMs = Math.max(load.customer?.noticeLeadMinutes ?? 0, SHORTEST_LEAD_MINUTES) * MINUTE;
	return forfeited ? null : { stop, freeEndsAt, from: freeEndsAt - leadMs };
}

function untoldReminder(load) {
	const untold = untoldDetention(load);
	return (
		untold && { stopId: untold.stop.id, kind: "untold", at: untold.from, until: untold.freeEndsAt + HOUR }
	);
}

function deadlineReminder(load) {
	const hours = load.customer?.claimWindowHours;
	const deadline = claimDeadline(load, hours);
	const isUnsent = load.claim ? load.claim.status === "draft" : load.detentionCentsTotal > 0;
	if (!deadline || !isUnsent) return null;
	const leadMs = Math.min(DAY, (hours * HOUR) / 2);
	return { stopId: load.stops.at(-1).id, kind: "claimDeadline", at: deadline - leadMs, until: deadline };
}

/** What dispatchers are mailed about a load, as `{stopId, kind, at, until}`, while it can still help. */
export const reminderPlan = (load, now) =>
	[untoldReminder(load), deadlineReminder(load)].filter(reminder => reminder && now < reminder.until);
