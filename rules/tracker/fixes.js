// A fix is `{at, lat, lon, accuracyM, speedMps, mocked}`, with `at` in epoch ms.

const EARTH_RADIUS_M = 6_371_000;
// Anything rougher comes from cell towers, which can be kilometres further out than they say.
const ROUGHEST_M = 150;
// What a receiver under open sky manages, for a fix that does not say.
const USUAL_ERROR_M = 20;

/** The worst accuracy of a satellite fix. Anything less accurate comes from Wi-Fi. */
export const SATELLITE_ERROR_M = 50;

/** 100 mph, which no truck keeps up. */
export const TOP_SPEED_MPS = 45;

const { asin, cos, min, PI, sin, sqrt } = Math;
const radians = degrees => (degrees * PI) / 180;
const haversine = degrees => sin(radians(degrees) / 2) ** 2;

export function metersBetween(one, other) {
	const narrowing = cos(radians(one.lat)) * cos(radians(other.lat));
	const chord = haversine(one.lat - other.lat) + narrowing * haversine(one.lon - other.lon);
	return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(chord)));
}

export const errorOf = ({ accuracyM }) => (accuracyM > 0 ? accuracyM : USUAL_ERROR_M);

/** Whether the receiver lost its satellites between `reference` and `fix`. */
export const isDegraded = (fix, reference) =>
	errorOf(reference) <= SATELLITE_ERROR_M && errorOf(fix) > SATELLITE_ERROR_M;

/** Whether a fix names a place at all. A receiver with no lock reports 0, 0. */
export const isPosition = ({ at, lat, lon }) =>
	[at, lat, lon].every(Number.isFinite) &&
	Math.abs(lat) <= 90 &&
	Math.abs(lon) <= 180 &&
	Math.hypot(lat, lon) > 0.01;

export const isUsable = fix => isPosition(fix) && errorOf(fix) <= ROUGHEST_M;

/** All that the server ever learns of a fix. */
export const evidenceOf = (fix, pin) => ({
	distanceM: Math.round(metersBetween(fix, pin)),
	accuracyM: fix.accuracyM > 0 ? Math.round(min(fix.accuracyM, EARTH_RADIUS_M)) : null,
	mocked: Boolean(fix.mocked),
});
