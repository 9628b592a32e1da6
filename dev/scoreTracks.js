import { SECOND, toMs } from "@docktally/rules/units";

const TOLERANCE_MS = 120 * SECOND;

function isWithinTolerance(actual, expected) {
	if (!actual || !expected) return actual === expected;
	return Math.abs(toMs(actual) - toMs(expected)) <= TOLERANCE_MS;
}

const hasCorrectTimes = ({ actual, expected }) =>
	isWithinTolerance(actual.arrivedAt, expected.arrivedAt) &&
	isWithinTolerance(actual.departedAt, expected.departedAt);

const getDurationMs = ({ arrivedAt, departedAt }) => toMs(departedAt) - toMs(arrivedAt);

const hasCorrectDuration = ({ actual, expected }) =>
	Boolean(actual.arrivedAt) && Math.abs(getDurationMs(actual) - getDurationMs(expected)) <= TOLERANCE_MS;

/** Counts the `results`, each `{actual, expected}`, for the table in docs/tracking.md. */
export function scoreTracks(results) {
	const visits = results.filter(({ expected }) => expected.arrivedAt);
	const passes = results.filter(({ expected }) => !expected.arrivedAt);
	const formatShare = (tracks, predicate) => `${tracks.filter(predicate).length}/${tracks.length}`;
	return {
		visitsFound: formatShare(visits, ({ actual }) => actual.arrivedAt),
		timesCorrect: formatShare(visits, hasCorrectTimes),
		durationCorrect: formatShare(visits, hasCorrectDuration),
		passesIgnored: formatShare(passes, hasCorrectTimes),
	};
}
