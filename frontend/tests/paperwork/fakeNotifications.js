import { Platform } from "react-native";

const IS_ANDROID = Platform.OS === "android";

// Android's list of the tray has lost the data of a push.
const asListed = ({ request }) => ({ request: IS_ANDROID ? { ...request, trigger: null } : request });

/** The system's side of expo-notifications, which outlives the app. `alerts` lists each title that it showed. */
export function fakeNotifications() {
	const channels = new Set();
	let app = {};
	let lastResponse = null;

	async function present(request) {
		const channelId = request.trigger?.channelId;
		if (IS_ANDROID && channelId && !channels.has(channelId)) return;
		// An open app shows nothing unless its handler says so.
		if (app.isOpen && !(await app.handleNotification?.({ request }))?.shouldShowBanner) return;
		system.tray.set(request.identifier, { request });
		system.alerts.push(request.content.title);
	}

	async function scheduleNotificationAsync(request) {
		const date = request.trigger?.date;
		if (!date) return present(request);
		if (date > Date.now()) system.scheduled.set(request.identifier, request);
		else if (!IS_ANDROID) throw new Error("The date is in the past");
	}

	const system = {
		alerts: [],
		tray: new Map(),
		scheduled: new Map(),
		pushToken: null,
		setAppOpen: isOpen => (app = { isOpen }),
		forceStop: () => system.scheduled.forEach(request => (request.hasLostAlarm = true)),

		async fireDue() {
			for (const request of system.scheduled.values()) {
				if (request.hasLostAlarm || request.trigger.date > Date.now()) continue;
				system.scheduled.delete(request.identifier);
				await present(request);
			}
		},

		receivePush({ title, body, data }) {
			const trigger = { type: "push", ...(IS_ANDROID ? { remoteMessage: { data } } : { payload: data }) };
			return present({ identifier: title, content: { title, body }, trigger });
		},

		tapLatest() {
			const [identifier, notification] = [...system.tray].at(-1);
			system.tray.delete(identifier);
			lastResponse = { notification };
			app.onResponse?.(lastResponse);
		},

		module: {
			AndroidImportance: { HIGH: 6 },
			SchedulableTriggerInputTypes: { DATE: "date" },
			scheduleNotificationAsync,
			setNotificationChannelAsync: async id => void channels.add(id),
			requestPermissionsAsync: async () => ({ granted: !IS_ANDROID || channels.size > 0 }),
			setNotificationHandler: handler => Object.assign(app, handler),
			addNotificationResponseReceivedListener: listener => (app.onResponse = listener),
			getLastNotificationResponse: () => lastResponse,
			clearLastNotificationResponse: () => (lastResponse = null),
			cancelScheduledNotificationAsync: async id => void system.scheduled.delete(id),
			dismissNotificationAsync: async id => void system.tray.delete(id),
			getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
			getPresentedNotificationsAsync: async () => [...system.tray.values()].map(asListed),
			getDevicePushTokenAsync: async () =>
				system.pushToken ? { data: system.pushToken } : Promise.reject(new Error("E_REGISTRATION_FAILED")),
		},
	};
	return system;
}
