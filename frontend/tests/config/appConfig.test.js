import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { Platform } from "react-native";

const { ios, android } = JSON.parse(
	execFileSync(
		process.execPath,
		[require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
		{
			cwd: join(__dirname, "../.."),
			env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		},
	),
)._internal.modResults;

if (Platform.OS === "ios") {
	test("iOS is asked for location, the camera and the library, each with its reason, and nothing else", () => {
		const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
		const inBackground = expect.stringMatching(/^Docktally .*location.*arrive at and leave.*app is closed/);
		expect(Object.fromEntries(reasons)).toEqual({
			NSLocationWhenInUseUsageDescription: expect.stringMatching(
				/^Docktally .*location.*arrive at and leave/,
			),
			NSLocationAlwaysAndWhenInUseUsageDescription: inBackground,
			NSLocationAlwaysUsageDescription: inBackground,
			NSCameraUsageDescription: expect.stringMatching(/^Docktally .*bills of lading/),
			NSPhotoLibraryUsageDescription: expect.stringMatching(/^Docktally .*paperwork/),
		});
		expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "processing"]));
	});
} else {
	// CAMERA and POST_NOTIFICATIONS come from the libraries' own manifests, which are merged in by the build.
	test("Android is asked for background location, with no foreground service and no microphone", () => {
		const { "uses-permission": permissions, application } = android.manifest.manifest;
		const named = node =>
			permissions
				.filter(({ $ }) => $["tools:node"] === node)
				.map(({ $ }) => $["android:name"].replace("android.permission.", ""))
				.sort();
		expect(named(undefined)).toEqual([
			"ACCESS_BACKGROUND_LOCATION",
			"ACCESS_COARSE_LOCATION",
			"ACCESS_FINE_LOCATION",
			"INTERNET",
			"READ_EXTERNAL_STORAGE",
			"RECEIVE_BOOT_COMPLETED",
			"VIBRATE",
			"WRITE_EXTERNAL_STORAGE",
		]);
		expect(named("remove")).toEqual(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]);
		expect(application[0].$["android:allowBackup"]).toBe("false");
	});
}
