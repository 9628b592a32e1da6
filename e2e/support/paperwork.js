import { paperSheet } from "../../backend/tests/support/photos.js";
import { button } from "./controls.js";

/** On Add document, answers the camera or the library with a file: by default a drawn sheet, as a PNG. */
export async function givePhoto(page, { source = "Take photo", buffer } = {}) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, source).click()]);
	buffer ??= await paperSheet().png().toBuffer();
	await chooser.setFiles({ name: "paper.png", mimeType: "image/png", buffer });
}

/** A `prepare` that allows notifications, and gathers in `window.notifications` those that the page raises. */
export const recordNotifications = page =>
	page.addInitScript(() => {
		window.notifications = [];
		window.Notification = class extends Notification {
			// Headless Chromium has nowhere to show one, and reads as denied.
			static permission = "granted";
			constructor(...message) {
				super(...message);
				window.notifications.push(this);
			}
		};
	});

export const notificationTitles = page => page.evaluate(() => window.notifications.map(({ title }) => title));
