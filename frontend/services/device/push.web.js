// A longer delay overflows, and the timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map();
const raised = new Map();
let openHandler;

// A timer dies with its page, so this note lets the next page tell that a reminder was missed.
const pendingNote = key => `docktally.pending.${key}`;

async function show(message) {
	localStorage.removeItem(pendingNote(message.data.key));
	if (window.Notification?.permission !== "granted") return;
	const { title, body, data } = message;
	const notification = new Notification(title, { body, tag: data.key });
	notification.onclick = () => {
		window.focus();
		notification.close();
		openHandler(message);
	};
	raised.set(data.key, notification);
}

/** The PushService of a browser, which has no remote pushes and notifies only while the page is open. */
export const push = {
	requestPermission: async () => (await window.Notification?.requestPermission()) === "granted",
	register: async () => null,
	onReceive() {},
	onOpen: handler => void (openHandler = handler),
	show,

	async schedule(message, at) {
		const delayMs = at - Date.now();
		clearTimeout(timers.get(message.data.key));
		localStorage.setItem(pendingNote(message.data.key), at);
		if (delayMs > LONGEST_TIMER_MS) return;
		timers.set(
			message.data.key,
			setTimeout(() => show(message).catch(console.warn), delayMs),
		);
	},

	isPending: async key => pendingNote(key) in localStorage,

	async withdraw(key) {
		localStorage.removeItem(pendingNote(key));
		clearTimeout(timers.get(key));
		raised.get(key)?.close();
	},

	showing: async () => [],
};
