import { claimDeadline, deadlineLabel, deadlineUrgency } from "@docktally/rules/claimDeadline";

/** `{label, tone}` for when a load's claim is due, or null where its customer sets no limit. */
export function deadlineNote(load, customer, now) {
	const deadline = claimDeadline(load, customer?.claimWindowHours);
	if (!deadline) return null;
	const urgency = deadlineUrgency(deadline, now);
	return {
		label: `${urgency === "passed" ? "Was due" : "Send by"} ${deadlineLabel(deadline, now)}`,
		tone: urgency === "far" ? "muted" : "red",
	};
}
