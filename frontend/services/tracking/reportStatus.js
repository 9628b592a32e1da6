import pLimit from "p-limit";
import { sessionStore } from "../../stores/sessionStore";
import { trackingStore } from "../../stores/trackStore";
import { api } from "../api";
import { SYNC_TIMEOUT_MS } from "../driver/outbox";

const inTurn = pLimit(1);
let reported = {};
let lastReport;

async function report() {
	const { user, token } = await sessionStore.read();
	const { status } = trackingStore.getState();
	if (user?.role !== "driver" || !status || (reported.token === token && reported.status === status)) return;
	await api.patch("/me/phone", { tracking: status }, { token, timeout: SYNC_TIMEOUT_MS });
	reported = { token, status };
}

/** Tells the server whether this phone can track. With no signal, the next sync tries again. */
export function reportStatus() {
	if (!inTurn.pendingCount) lastReport = inTurn(report).catch(() => {});
	return lastReport;
}
