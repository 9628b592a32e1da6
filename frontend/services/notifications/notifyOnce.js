import pLimit from "p-limit";
import { notificationsStore } from "../../stores/notificationsStore";
import { device } from "../device";

const KEYS_REMEMBERED = 500;

const inTurn = pLimit(1);

export const toMessage = ({ key, title, body, loadId }) => ({ title, body, data: { key, loadId } });

export const fromMessage = ({ title, body, data: { key, loadId } }) => ({ key, title, body, loadId });

export const markShown = key =>
	notificationsStore.update(({ shown }) => ({
		shown: [...new Set([...shown, key])].slice(-KEYS_REMEMBERED),
	}));

// Android keeps only the words of a push that it showed by itself.
const isSame = (one, other) =>
	one.key ? one.key === other.key : one.title === other.title && one.body === other.body;

/** Shows `{key, title, body, loadId}` now, unless this phone has already shown that key. */
export const notifyOnce = notification =>
	inTurn(async () => {
		if ((await notificationsStore.read()).shown.includes(notification.key)) return;
		const tray = (await device.push.showing()).map(fromMessage);
		if (!tray.some(showing => isSame(showing, notification))) {
			// A phone or browser that refuses notifications must not fail the work that they tell of.
			await device.push.show(toMessage(notification)).catch(console.warn);
		}
		await markShown(notification.key);
	});
