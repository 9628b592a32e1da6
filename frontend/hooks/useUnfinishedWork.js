import { formatCount } from "@docktally/rules/format";
import { isOpen } from "@docktally/rules/loadStatus";
import { useDriverLoads } from "./useDriverLoads";
import { useUnsentWork } from "./useUnsentWork";

/** What a driver should know before leaving. `unsent` is a sentence, or null. */
export function useUnfinishedWork() {
	const { steps, photos } = useUnsentWork();
	const { data: loads = [] } = useDriverLoads();
	const counts = [steps && formatCount(steps, "step"), photos && formatCount(photos, "photo")].filter(
		Boolean,
	);
	return {
		unsent: counts.length ? `This phone has not sent ${counts.join(" and ")} yet.` : null,
		hasOpenLoad: loads.some(isOpen),
	};
}
