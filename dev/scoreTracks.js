import { SECOND, toMs } from "@docktally/rules/units";

const TOLERANCE_MS = 120 * SECOND;

const isClose = (actual, expected) =>
	expected && actual ? Math.abs(toMs(actual) - toMs(expected)) <= TOLERANCE_MS : actual === expected;

const isCorrect = ({ actual, expected }) =>
	isClose(actual.arrivedAt, expected.arrivedAt) && isClose(actual.departedAt, expected.departedAt);

const getDurationMs = ({ arrivedAt, departedAt }) => toMs(departedAt) - toMs(arrivedAt);

const hasCorrectDuration = ({ actual, expected }) =>
	Math.abs(getDurationMs(actual) - getDurationMs(expected)) <= TOLERANCE_MS;

/** Counts the `results`, each `{actual, expected}`, for the table in docs/tracking.md. */
export function scoreTracks(results) {
	const visits = results.filter(({ expected }) => expected.arrivedAt);
	const passes = results.filter(({ expected }) => !expected.arrivedAt);
	const formatShare = (tracks, predicate) => `${tracks.filter(predicate).length}/${tracks.length}`;
	return {
		visitsFound: formatShare(visits, ({ actual }) => actual.arrivedAt),
		timesCorrect: formatShare(visits, isCorrect),
		durationCorrect: formatShare(visits, hasCorrectDuration),
		passesIgnored: formatShare(passes, isCorrect),
	};
}
