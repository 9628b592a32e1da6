import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "loads";
const TOKEN_TIMEOUT_MS = 5000;

// Android shows neither a notification nor the permission prompt until a channel exists.
async function openChannel() {
	if (Platform.OS !== "android") return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: "Loads and reminders",
		importance: Notifications.AndroidImportance.HIGH,
	});
}

const isRemote = ({ request }) => request.trigger?.type === "push";

// A push that came straight from APNs or FCM carries its data on the trigger.
const messageOf = ({ request: { content, trigger } }) => ({
	title: content.title,
	body: content.body,
	data: { ...trigger?.payload, ...trigger?.remoteMessage?.data, ...content.data },
});

async function raise(message, trigger) {
	await openChannel();
	const content = { ...message, sound: true };
	await Notifications.scheduleNotificationAsync({ identifier: message.data.key, content, trigger });
}

/** The PushService. A message is `{title, body, data: {key, loadId}}`. */
export const push = {
	/** Resolves to whether notifications may be shown. */
	async requestPermission() {
		await openChannel();
		return (await Notifications.requestPermissionsAsync()).granted;
	},

	isRefused: async () => (await Notifications.getPermissionsAsync()).status === "denied",

	/** The phone's APNs or FCM token, or null in a build with neither or with no signal. */
	register: () =>
		new Promise(resolve => {
			const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
			Notifications.getDevicePushTokenAsync()
				.then(
					token => resolve(token.data),
					() => resolve(null),
				)
				.finally(() => clearTimeout(timer));
		}),

	/** Hands over each remote push that reaches the open app, unshown. Local ones show by themselves. */
	onReceive(handler) {
		Notifications.setNotificationHandler({
			async handleNotification(notification) {
				const shows = !isRemote(notification);
				if (!shows) handler(messageOf(notification));
				return {
					shouldShowBanner: shows,
					shouldShowList: shows,
					shouldPlaySound: shows,
					shouldSetBadge: false,
				};
			},
		});
	},

	/** Hands over each message that is tapped, starting with the one that launched the app. */
	onOpen(handler) {
		function open(response) {
			if (!response) return;
			Notifications.clearLastNotificationResponse();
			handler(messageOf(response.notification));
		}
		Notifications.addNotificationResponseReceivedListener(open);
		open(Notifications.getLastNotificationResponse());
	},

	show: message => raise(message, { channelId: CHANNEL_ID }),

	/** `at` must be in the future: iOS rejects a past date, and Android drops it. */
	schedule: (message, at) =>
		raise(message, {
			type: Notifications.SchedulableTriggerInputTypes.DATE,
			date: at,
			channelId: CHANNEL_ID,
		}),

	/** Whether a message was scheduled and has not been shown. */
	isPending: async key =>
		(await Notifications.getAllScheduledNotificationsAsync()).some(({ identifier }) => identifier === key),

	/** Takes a message back, whether it is still scheduled or already showing. */
	async withdraw(key) {
		await Notifications.cancelScheduledNotificationAsync(key);
		await Notifications.dismissNotificationAsync(key);
	},

	/** The messages in the tray, with the pushes that the system showed while the app was closed. */
	showing: async () => (await Notifications.getPresentedNotificationsAsync()).map(messageOf),
};
