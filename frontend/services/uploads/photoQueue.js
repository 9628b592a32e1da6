import { toIso } from "@docktally/rules/units";
import { sessionStore } from "../../stores/sessionStore";
import { documentsOf, uploadsOf, uploadsStore } from "../../stores/uploadsStore";
import { device } from "../device";
import { currentLoads } from "../driver/currentLoads";
import { newId } from "../newId";

/** The driver's loads as they will be once the photos on their way have arrived. */
export async function loadsWithUploads() {
	const loads = await currentLoads();
	const uploads = uploadsOf(uploadsStore.getState().entries, sessionStore.getState().user);
	const onTheirWay = uploads.filter(({ failure }) => !failure?.isFinal);
	return loads.map(load => ({ ...load, documents: documentsOf(load, onTheirWay) }));
}

async function queuePhoto(entry, uri) {
	const document = { ...entry.document, id: newId(), takenAt: toIso(Date.now()) };
	await device.photos.keep(document.id, uri);
	await uploadsStore.update(({ entries }) => ({
		entries: [...entries, { ...entry, document }],
		picking: null,
	}));
}

/** Opens the "camera" or "library" and queues the photo. Resolves once it is on disk, to whether one was chosen. */
export async function pickPhoto(source, { load, stop, type }) {
	const { name, timeZone } = stop.facility;
	const picking = {
		userId: load.driverId,
		place: { reference: load.reference, name, timeZone },
		document: { loadId: load.id, stopId: stop.id, type },
	};
	await uploadsStore.update({ picking });
	const uri = await device.photos.pick(source);
	await (uri ? queuePhoto(picking, uri) : uploadsStore.update({ picking: null }));
	return Boolean(uri);
}

/** Queues the photo that was being taken when Android closed the app, if there is one. */
export async function recoverInterruptedPick() {
	const { picking } = await uploadsStore.read();
	const uri = picking && (await device.photos.interruptedPick());
	if (uri) await queuePhoto(picking, uri);
}

/** `failure` is `{message, status?, isFinal?, isLost?}`. Leaving it out puts the photo back in line. */
export const setFailure = (id, failure) =>
	uploadsStore.update(({ entries }) => ({
		entries: entries.map(entry => (entry.document.id === id ? { ...entry, failure } : entry)),
	}));

export async function dropPhoto(id) {
	await uploadsStore.update(({ entries }) => ({
		entries: entries.filter(entry => entry.document.id !== id),
	}));
	await device.photos.discard(id);
}
