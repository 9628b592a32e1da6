import { errorOf, metersBetween, SATELLITE_ERROR_M } from "./fixes.js";
import { DRIFT_M } from "./outliers.js";

// The truth is within the stated accuracy two times in three, and nearly always within twice that.
const SURE_ERRORS = 2;

function isAtNeighbour(fix, distanceM, neighbour) {
	return Boolean(neighbour) && metersBetween(fix, neighbour) < Math.min(neighbour.radiusM, distanceM / 2);
}

/**
 * Where a fix puts the truck: "inside", "outside", "away" (outside beyond doubt) or "unsure".
 * Where two stops' fences overlap, a truck much nearer to the `neighbour` is at that one.
 */
export function sideOf(fix, { fence, parked, neighbour }) {
	const distanceM = metersBetween(fix, fence);
	const errorM = errorOf(fix);
	if (parked && metersBetween(parked, fix) <= DRIFT_M + Math.min(errorM, SATELLITE_ERROR_M)) return "inside";
	if (distanceM - SURE_ERRORS * errorM > fence.radiusM) return "away";
	if (errorM > SATELLITE_ERROR_M)
		return distanceM + errorM / 2 <= fence.radiusM && !neighbour ? "inside" : "unsure";
	if (isAtNeighbour(fix, distanceM, neighbour)) return "away";
	return distanceM <= fence.radiusM ? "inside" : "outside";
}
