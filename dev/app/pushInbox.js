import { device } from "@docktally/frontend/services/device";
import { push } from "@docktally/frontend/services/device/push";
import { newId } from "@docktally/frontend/services/newId";
import { createStore } from "zustand/vanilla";

const POLL_MS = 3000;
const MOST_KEPT = 20;

const token = `inbox-${newId()}`;

/** What was shown or is scheduled, latest first: `{title, body, data, at}`. */
export const inboxStore = createStore(() => ({ messages: [] }));

const without = key => inboxStore.getState().messages.filter(({ data }) => data.key !== key);

const file = (message, at) =>
	inboxStore.setState({ messages: [{ ...message, at }, ...without(message.data.key)].slice(0, MOST_KEPT) });

// While the dev server restarts there is simply nothing new.
const newPushes = () =>
	fetch(`${device.apiUrl}/dev/pushes?token=${token}`)
		.then(response => (response.ok ? response.json() : []))
		.catch(() => []);

/** A PushService that needs no vendor: it collects its pushes from the dev server, and keeps an inbox. */
export const inboxPush = {
	...push,
	register: async () => token,

	onReceive(handler) {
		push.onReceive(handler);
		setInterval(async () => (await newPushes()).forEach(message => handler(message)), POLL_MS);
	},

	show(message) {
		file(message, Date.now());
		return push.show(message);
	},

	schedule(message, at) {
		file(message, at);
		return push.schedule(message, at);
	},

	withdraw(key) {
		inboxStore.setState({ messages: without(key) });
		return push.withdraw(key);
	},
};
