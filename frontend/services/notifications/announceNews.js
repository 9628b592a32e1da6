import { loadSummary, newsSince } from "@docktally/rules/newsSince";
import { paperworkRequest } from "@docktally/rules/paperworkRequest";
import { loadsStore } from "../../stores/loadsStore";
import { notificationsStore } from "../../stores/notificationsStore";
import { sessionStore } from "../../stores/sessionStore";
import { loadsWithUploads } from "../uploads/photoQueue";
import { fromMessage, notifyOnce } from "./notifyOnce";

/** Raises a notification for each change to the loads since the last look, and each request for paperwork. */
export async function announceNews() {
	const [{ userId }, { known }] = await Promise.all([loadsStore.read(), notificationsStore.read()]);
	const loads = await loadsWithUploads();
	if (userId !== sessionStore.getState().user?.id) return;
	const changes = newsSince(known?.userId === userId ? known.loads : null, loads);
	const requests = loads.map(paperworkRequest).filter(Boolean);
	for (const message of [...changes, ...requests]) await notifyOnce(fromMessage(message));
	await notificationsStore.update({ known: { userId, loads: loads.map(loadSummary) } });
}
