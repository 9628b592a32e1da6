import { MINUTE } from "@docktally/rules/units";
import pLimit from "p-limit";
import { connectionStore } from "../../stores/connectionStore";
import { loadsStore } from "../../stores/loadsStore";
import { sessionStore } from "../../stores/sessionStore";
import { api } from "../api";
import { runDuties } from "./duties";
import { flushOutbox, SYNC_TIMEOUT_MS } from "./outbox";

const SYNC_INTERVAL_MS = 15 * MINUTE;

// One exchange at a time, so that an older answer never overwrites a newer one.
const inTurn = pLimit(1);
let waiting;
let lastAttemptAt = -Infinity;

async function syncWithServer() {
	waiting = undefined;
	lastAttemptAt = Date.now();
	const session = await sessionStore.read();
	if (session.user?.role !== "driver") return;
	try {
		await flushOutbox(session);
		const { items } = await api.get("/me/loads", undefined, {
			token: session.token,
			timeout: SYNC_TIMEOUT_MS,
		});
		if (sessionStore.getState().token === session.token)
			await loadsStore.update({ userId: session.user.id, loads: items });
		connectionStore.setState({ failure: null });
	} catch (failure) {
		connectionStore.setState({ failure });
	}
}

// The difference is negative after the phone's clock is set back.
export const isSyncDue = () => Math.abs(Date.now() - lastAttemptAt) >= SYNC_INTERVAL_MS;

/** Holds the next exchange back until `work` is done. */
export const beforeNextSync = work => inTurn(work);

/** Sends the outbox, fetches the loads and runs the duties. With no signal it keeps everything and resolves. */
export const syncDriver = () => (waiting ??= inTurn(syncWithServer).then(runDuties));
