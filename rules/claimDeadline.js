import { formatLocal } from "./localTime.js";
import { DAY, HOUR, toMs } from "./units.js";

/** When the customer stops taking a claim for this load, in epoch ms: null while it is open, or with no limit. */
export function claimDeadline({ completedAt, cancelledAt }, claimWindowHours) {
	const closedAt = cancelledAt ?? completedAt;
	return closedAt && claimWindowHours ? toMs(closedAt) + claimWindowHours * HOUR : null;
}

/** "passed", "near" within a day of it, or "far". */
export function deadlineUrgency(deadline, now) {
	const leftMs = toMs(deadline) - toMs(now);
	if (leftMs < 0) return "passed";
	return leftMs <= DAY ? "near" : "far";
}

/** "4:10 PM today" or "Tue, Jan 5, 4:10 PM CST"; with no zone, as this device reads it. */
export function deadlineLabel(deadline, now, timeZone) {
	const isToday = formatLocal(deadline, timeZone, "date") === formatLocal(now, timeZone, "date");
	return isToday ? `${formatLocal(deadline, timeZone, "time")} today` : formatLocal(deadline, timeZone);
}
