// A background task has about ten seconds, and the server needs some of them.
const FIX_TIMEOUT_MS = 5000;

/** The tracker's fix from one of expo-location's. */
export const fixOf = ({ timestamp, coords, mocked }) => ({
	at: Math.round(timestamp),
	lat: coords.latitude,
	lon: coords.longitude,
	accuracyM: coords.accuracy,
	speedMps: coords.speed,
	mocked,
});

/** The fix that a request gives, or null if it fails or takes too long. It has no timeout of its own. */
export const fixWithin = request =>
	new Promise(resolve => {
		const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
		request
			.then(fixOf, () => null)
			.then(resolve)
			.finally(() => clearTimeout(timer));
	});
