import { isUsable, metersBetween } from "@docktally/rules/tracker/fixes";
import { MINUTE } from "@docktally/rules/units";

const GAP_MS = 15 * MINUTE;

/** What a background Android app would see of a track: four fixes an hour, and late fence events with a fix each. */
export function thinTrack(track, { stop, fence }, lateMs) {
	const fixes = track.filter(isUsable);
	if (!fixes.length) return [];
	// The recorder fell silent while parked, where a phone that is asked would answer with the same place.
	const fixAt = at => ({ ...fixes.findLast(fix => fix.at <= at), at, speedMps: null });
	const isInside = fix => metersBetween(fix, fence) <= fence.radiusM;
	const cues = fixes
		.filter((fix, index) => index > 0 && isInside(fix) !== isInside(fixes[index - 1]))
		.map(fix => ({ at: fix.at + lateMs, stopId: stop.id, inside: isInside(fix) }));
	const length = Math.ceil((fixes.at(-1).at - fixes[0].at) / GAP_MS) + 1;
	const regular = Array.from({ length }, (_, index) => fixAt(fixes[0].at + index * GAP_MS));
	return [...cues, ...cues.map(({ at }) => fixAt(at)), ...regular];
}
