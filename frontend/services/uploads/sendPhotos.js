import pLimit from "p-limit";
import { loadsStore } from "../../stores/loadsStore";
import { sessionStore } from "../../stores/sessionStore";
import { uploadProgressStore, uploadsOf, uploadsStore } from "../../stores/uploadsStore";
import { device } from "../device";
import { syncDriver } from "../driver/sync";
import { queryClient } from "../queryClient";
import { dropPhoto, setFailure } from "./photoQueue";
import { uploadPhoto } from "./uploadPhoto";

const LOST = { message: "The photo is no longer on this device. Add it again.", isFinal: true, isLost: true };

// Photos have a line of their own, so that a stuck one never holds up a step.
const inTurn = pLimit(1);
let waiting;

const withStored = stored => load =>
	load.id === stored.loadId && !load.documents.some(({ id }) => id === stored.id)
		? { ...load, documents: [...load.documents, stored] }
		: load;

// The load must list the document before the queue lets go of it, or it would seem missing for a moment.
async function showOnLoad(stored) {
	await Promise.all([syncDriver(), queryClient.invalidateQueries({ queryKey: [`/loads/${stored.loadId}`] })]);
	await loadsStore.update(({ loads }) => ({ loads: loads.map(withStored(stored)) }));
}

async function send(document, token) {
	const { id } = document;
	if (!device.photos.uriOf(id)) return setFailure(id, LOST);
	uploadProgressStore.setState({ id, fraction: 0 });
	try {
		await showOnLoad(
			await uploadPhoto(document, token, fraction => uploadProgressStore.setState({ fraction })),
		);
		await dropPhoto(id);
	} catch ({ message, status, isFinal }) {
		await setFailure(id, { message, status, isFinal });
	} finally {
		uploadProgressStore.setState({ id: null });
	}
}

async function tryEach() {
	waiting = undefined;
	const tried = new Set();
	for (;;) {
		const [{ user, token }, { entries }] = await Promise.all([sessionStore.read(), uploadsStore.read()]);
		const next = uploadsOf(entries, user).find(
			entry => !entry.failure?.isFinal && !tried.has(entry.document.id),
		);
		if (!next) return;
		tried.add(next.document.id);
		await send(next.document, token);
	}
}

/** Gives each of the signed-in driver's photos one try, except those that the server has refused. */
export const sendPhotos = () => (waiting ??= inTurn(tryEach).catch(console.warn));

export const retryPhoto = id => setFailure(id).then(sendPhotos);
