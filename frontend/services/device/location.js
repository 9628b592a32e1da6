import { MINUTE, SECOND } from "@docktally/rules/units";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Linking, Platform } from "react-native";
import { toFix, waitForFix } from "./fixes";

// The system keeps these names across updates, and drops a task that the app no longer defines.
const FENCES_TASK = "docktally.fences";
const FIXES_TASK = "docktally.fixes";

const { High, Balanced } = Location.Accuracy;
const FAR_OPTIONS = { accuracy: Balanced, timeInterval: 15 * MINUTE, distanceInterval: 5000 };

const UPDATE_OPTIONS = {
	// Without a distanceInterval of 0, a parked truck gets no fixes.
	android: {
		settling: { accuracy: High, timeInterval: 5 * SECOND, distanceInterval: 0 },
		near: { accuracy: High, timeInterval: 5 * MINUTE, distanceInterval: 0 },
		far: FAR_OPTIONS,
	},
	// iOS may suspend an app that sets a distanceInterval. It ignores timeInterval, so High would drain the battery.
	ios: {
		settling: { accuracy: High },
		near: { accuracy: Balanced, deferredUpdatesInterval: 5 * MINUTE },
		far: FAR_OPTIONS,
	},
};

function cuesOf({ eventType, region }) {
	// iOS reports losing track of a fence as an Exit.
	if (region.state === Location.GeofencingRegionState.Unknown) return [];
	return [
		{ at: Date.now(), stopId: region.identifier, inside: eventType === Location.GeofencingEventType.Enter },
	];
}

// expo-location's own way to stop rejects once the permission is gone.
async function unregister(task) {
	if (await TaskManager.isTaskRegisteredAsync(task)) await TaskManager.unregisterTaskAsync(task);
}

export const location = {
	/** How often the open app asks for a fix, at each pace. */
	pollMs: { settling: 2 * SECOND, near: 30 * SECOND, far: 5 * MINUTE },

	/** A key of TRACKING_STATES. */
	async status() {
		if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
		const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
		if (!granted) return "denied";
		if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") return "approximate";
		return (await Location.getBackgroundPermissionsAsync()).granted ? "on" : "foregroundOnly";
	},

	/** Until the app has asked once, Settings has no switch to offer. */
	hasAsked: async () => (await Location.getForegroundPermissionsAsync()).status !== "undetermined",
	requestForeground: async () => (await Location.requestForegroundPermissionsAsync()).granted,
	requestBackground: async () => (await Location.requestBackgroundPermissionsAsync()).granted,

	openSettings: status =>
		status === "servicesOff" && Platform.OS === "android"
			? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
			: Linking.openSettings(),

	/** Hands over each wake-up as `{fixes}`, `{cues}` or `{error}`, and stays awake until the handler is done. */
	onWake(handler) {
		TaskManager.defineTask(FENCES_TASK, ({ data, error }) =>
			handler(error ? { error } : { cues: cuesOf(data) }),
		);
		TaskManager.defineTask(FIXES_TASK, ({ data, error }) =>
			handler(error ? { error } : { fixes: data.locations.map(toFix) }),
		);
	},

	/** Replaces the fences that the system watches. */
	setFences(fences) {
		if (!fences.length) return unregister(FENCES_TASK);
		const regions = fences.map(({ stopId, lat, lon, radiusM }) => ({
			identifier: stopId,
			latitude: lat,
			longitude: lon,
			radius: radiusM,
		}));
		return Location.startGeofencingAsync(FENCES_TASK, regions);
	},

	/** Sets how often fixes come in the background, or with null ends them. */
	setPace(pace) {
		if (!pace) return unregister(FIXES_TASK);
		// Left out, iOS pauses at the first long stop and never resumes.
		const options = { ...UPDATE_OPTIONS[Platform.OS][pace], pausesUpdatesAutomatically: false };
		return Location.startLocationUpdatesAsync(FIXES_TASK, options);
	},

	/** A fresh fix, or null. */
	currentFix: () =>
		waitForFix(
			Location.getCurrentPositionAsync({
				accuracy: Location.Accuracy.High,
				mayShowUserSettingsDialog: false,
			}),
		),
};
