const LOCATION_USE =
	"Docktally uses your location to record when you arrive at and leave the facilities on your loads";

module.exports = {
	name: "Docktally",
	slug: "docktally",
	scheme: "docktally",
	version: require("./package.json").version,
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	ios: { bundleIdentifier: "com.docktally.app", supportsTablet: true },
	android: {
		package: "com.docktally.app",
		adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: "#1A6BFF" },
		// Only for an operator whose push relay sends through FCM.
		googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
		// A restored backup would bring an old session and an old queue to another phone.
		allowBackup: false,
		// Task jobs outlive a reboot, and crash the app without this.
		permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
		blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
	},
	web: { favicon: "./assets/logo.png" },
	experiments: { baseUrl: "/app" },
	extra: { hasGoogleMapsKey: Boolean(process.env.ANDROID_GOOGLE_MAPS_KEY) },
	plugins: [
		[
			"expo-location",
			{
				locationWhenInUsePermission: `${LOCATION_USE}.`,
				locationAlwaysPermission: `${LOCATION_USE}, even when the app is closed.`,
				locationAlwaysAndWhenInUsePermission: `${LOCATION_USE}, even when the app is closed.`,
				motionUsagePermission: false,
				isIosBackgroundLocationEnabled: true,
				isAndroidBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: false,
			},
		],
		[
			"expo-image-picker",
			{
				cameraPermission: "Docktally uses the camera to photograph bills of lading and proofs of delivery.",
				photosPermission: "Docktally attaches the paperwork photos that you choose to your loads.",
				microphonePermission: false,
			},
		],
		["expo-notifications", { icon: "./assets/mark.png", color: "#1A6BFF", defaultChannel: "loads" }],
		[
			"expo-splash-screen",
			{
				image: "./assets/logo.png",
				imageWidth: 120,
				backgroundColor: "#F0EDE7",
				dark: { backgroundColor: "#060B18" },
			},
		],
		["react-native-maps", { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_KEY }],
		"expo-background-task",
	],
};
