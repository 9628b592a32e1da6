import { eventRefusal, previousStepAt } from "@docktally/rules/stopOrder";
import { toIso, toMs } from "@docktally/rules/units";
import pLimit from "p-limit";
import { loadsStore } from "../../stores/loadsStore";
import { outboxStore, waitingEntries } from "../../stores/outboxStore";
import { api } from "../api";
import { newId } from "../newId";
import { loadOfStop, recordedLoads } from "./currentLoads";

// A background task has about ten seconds in all.
export const SYNC_TIMEOUT_MS = 8000;

const inTurn = pLimit(1);

/** Saves a step to the phone's disk. Resolves to its event, or to null if the stop order has no place for it. */
export const queueStep = ({ at = Date.now(), ...step }) =>
	inTurn(async () => {
		const load = loadOfStop(await recordedLoads(), step.stopId);
		if (!load) return null;
		const { name, timeZone, fenceVersion } = load.stops.find(stop => stop.id === step.stopId).facility;
		const datedAt = Math.max(toMs(at), previousStepAt(load, step.stopId));
		const event = { id: newId(), fenceVersion, ...step, at: toIso(datedAt) };
		if (eventRefusal(load, event)) return null;
		const entry = { userId: load.driverId, place: { reference: load.reference, name, timeZone }, event };
		await outboxStore.update(({ entries }) => ({ entries: [...entries, entry] }));
		return event;
	});

export const dropStep = id =>
	outboxStore.update(({ entries }) => ({ entries: entries.filter(entry => entry.event.id !== id) }));

const changeEntry = (id, change) =>
	outboxStore.update(({ entries }) => ({
		entries: entries.map(entry => (entry.event.id === id ? { ...entry, ...change(entry) } : entry)),
	}));

/** Adds to a step that has not been sent yet. */
export const amendStep = (id, fields) => changeEntry(id, ({ event }) => ({ event: { ...event, ...fields } }));

const markRefused = (id, refusal) => changeEntry(id, () => ({ refusal }));

async function sendStep({ stopId, ...event }, token) {
	try {
		const body = { ...event, sentAt: toIso(Date.now()) };
		const saved = await api.post(`/stops/${stopId}/events`, body, { token, timeout: SYNC_TIMEOUT_MS });
		await loadsStore.update(({ loads }) => ({
			loads: loads.map(load => (load.id === saved.id ? saved : load)),
		}));
		await dropStep(event.id);
	} catch (error) {
		if (!error.isFinal) throw error;
		await markRefused(event.id, error.fields?.at ?? error.message);
	}
}

/** Sends this session's steps in order. Rejects at the first that may yet get through. */
export async function flushOutbox({ user, token }) {
	for (;;) {
		const [next] = waitingEntries((await outboxStore.read()).entries, user);
		if (!next) return;
		await sendStep(next.event, token);
	}
}
