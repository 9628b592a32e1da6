import { formatCount } from "@docktally/rules/format";

/** As brokers write it: "48 hours" and "72 hours", but "30 days". */
export function claimWindowLabel(hours) {
	if (!hours) return "No limit";
	return hours > 72 && hours % 24 === 0 ? formatCount(hours / 24, "day") : formatCount(hours, "hour");
}
