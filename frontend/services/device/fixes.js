// iOS answers only after 10 seconds when it cannot reach the requested accuracy. Android ends a task at 15.
const FIX_TIMEOUT_MS = 11_000;

/** The tracker's fix from an expo-location `LocationObject`. */
export const toFix = ({ timestamp, coords, mocked }) => ({
	at: Math.round(timestamp),
	lat: coords.latitude,
	lon: coords.longitude,
	accuracyM: coords.accuracy,
	speedMps: coords.speed,
	mocked,
});

/** Resolves to the fix from `request`, or to null if it rejects or exceeds FIX_TIMEOUT_MS. */
export const waitForFix = request =>
	new Promise(resolve => {
		const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
		request
			.then(toFix, () => null)
			.then(resolve)
			.finally(() => clearTimeout(timer));
	});
