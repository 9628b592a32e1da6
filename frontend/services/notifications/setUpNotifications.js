import pLimit from "p-limit";
import { sessionStore } from "../../stores/sessionStore";
import { device } from "../device";
import { addDuty } from "../driver/duties";
import { syncDriver } from "../driver/sync";
import { reportStatus } from "../tracking/reportStatus";
import { sendPhotos } from "../uploads/sendPhotos";
import { announceNews } from "./announceNews";
import { fromMessage, notifyOnce } from "./notifyOnce";
import { openTappedLoads } from "./openTappedLoads";
import { planReminders } from "./planReminders";
import { savePushToken } from "./savePushToken";

const isDriving = async () => (await sessionStore.read()).user?.role === "driver";

function oneAtATime(work) {
	const inTurn = pLimit(1);
	return () => inTurn(work);
}

async function hearPush(message) {
	if (!(await isDriving())) return;
	if (message.data.key) await notifyOnce(fromMessage(message));
	await syncDriver();
}

export function setUpNotifications() {
	const replan = oneAtATime(planReminders);
	addDuty(replan);
	addDuty(oneAtATime(announceNews));
	// It needs the network, so it is not waited for, and the next sync tries again.
	addDuty(async () => void savePushToken().catch(() => {}));
	sessionStore.subscribe(
		({ user }, before) => user && before.user && user.remindersOn !== before.user.remindersOn && replan(),
	);

	device.push.onReceive(hearPush);
	openTappedLoads();

	// The spare way in which a closed app hears of a load, and sends what it holds.
	device.backgroundRefresh.onWake(async () => {
		await syncDriver();
		await Promise.all([reportStatus(), sendPhotos()]);
	});
	addDuty(oneAtATime(async () => device.backgroundRefresh.setEnabled(await isDriving())));
}
