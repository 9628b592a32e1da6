import { SECOND } from "@docktally/rules/units";
import * as Location from "expo-location";
import { waitForFix } from "./fixes";

/** A browser has no fences and no background, so the open page does all of the asking. */
export const location = {
	pollMs: { settling: 2 * SECOND, near: 3 * SECOND, far: 5 * SECOND },
	status: async () => ((await Location.getForegroundPermissionsAsync()).granted ? "browser" : "denied"),
	hasAsked: async () => (await Location.getForegroundPermissionsAsync()).status !== "undetermined",

	async requestForeground() {
		await Location.requestForegroundPermissionsAsync();
		return (await Location.getForegroundPermissionsAsync()).granted;
	},

	onWake() {},
	async setFences() {},
	async setPace() {},

	async currentFix() {
		const fix = await waitForFix(
			Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 }),
		);
		// A browser that has not moved answers with the time at which it first found the place.
		return fix && { ...fix, at: Date.now() };
	},
};
