const METERS_PER_DEGREE = 111_320;
const MARGIN = 1.25;
const SEARCH_REACH_M = 1200;

/** How many metres a map shows on each side of the pin. Around a guess it shows more, to find the dock in. */
export const reachOf = ({ radiusM, approximate }) =>
	MARGIN * Math.max(radiusM, approximate ? SEARCH_REACH_M : 0);

/** The point so many metres north and east of another. */
export const shifted = ({ lat, lon }, northM, eastM) => ({
	lat: lat + northM / METERS_PER_DEGREE,
	lon: lon + eastM / (METERS_PER_DEGREE * Math.max(Math.cos((lat * Math.PI) / 180), 0.01)),
});
