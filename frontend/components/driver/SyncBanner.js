import { formatCount } from "@docktally/rules/format";
import { EVENT_LABELS } from "@docktally/rules/labels";
import { formatLocal } from "@docktally/rules/localTime";
import { useState } from "react";
import { useStore } from "zustand";
import { useAction } from "../../hooks/useAction";
import { useUploads } from "../../hooks/useUploads";
import { dropStep } from "../../services/driver/outbox";
import { syncDriver } from "../../services/driver/sync";
import { dropPhoto } from "../../services/uploads/photoQueue";
import { connectionStore } from "../../stores/connectionStore";
import { outboxStore, refusedEntries, waitingEntries } from "../../stores/outboxStore";
import { useUser } from "../../stores/sessionStore";
import { Banner } from "../Banner";
import { UnsentSheet } from "./UnsentSheet";

const DISCARD_PHOTO = {
	title: "Discard this photo?",
	message: "The server does not have it, so it will be gone for good.",
	yes: "Discard photo",
	no: "Keep it",
	danger: true,
};

const whereAndWhen = ({ name, reference, timeZone }, at) =>
	`at ${name} (${reference}), ${formatLocal(at, timeZone)}`;

function savedText(steps, photos) {
	if (!steps && !photos) return "Your steps will be saved on this phone.";
	const counts = [steps && formatCount(steps, "step"), photos && formatCount(photos, "photo")].filter(
		Boolean,
	);
	return `${counts.join(" and ")} ${steps + photos === 1 ? "is" : "are"} saved on this phone.`;
}

function stateOf(failure, steps, photos) {
	if (!failure)
		return {
			tone: "blue",
			icon: "cloud-upload-outline",
			message: `Sending ${formatCount(photos, "photo")}.`,
		};
	const cause = failure.status ? "The server is having trouble." : "No signal.";
	return { icon: "cloud-offline-outline", message: `${cause} ${savedText(steps, photos)}` };
}

function Waiting({ failure, steps, photos }) {
	const [listing, setListing] = useState(false);
	const view = { label: "View", onPress: () => setListing(true) };
	return (
		<>
			<Banner
				{...stateOf(failure, steps.length, photos.length)}
				action={steps.length || photos.length ? view : { label: "Retry", onPress: syncDriver }}
			/>
			{listing && <UnsentSheet steps={steps} photos={photos} onClose={() => setListing(false)} />}
		</>
	);
}

const RefusedStep = ({ event, place, refusal }) => (
	<Banner
		tone="red"
		message={`"${EVENT_LABELS[event.kind]}" ${whereAndWhen(place, event.at)}, was not accepted. ${refusal}`}
		action={{ label: "Dismiss", onPress: () => dropStep(event.id) }}
	/>
);

function RefusedPhoto({ document, place, failure }) {
	const discard = useAction(() => dropPhoto(document.id), { question: !failure.isLost && DISCARD_PHOTO });
	return (
		<Banner
			tone="red"
			message={`The ${document.type} ${whereAndWhen(place, document.takenAt)}, was not sent. ${failure.message}`}
			action={{ label: failure.isLost ? "Dismiss" : "Discard", onPress: discard.run }}
		/>
	);
}

/** Tells the driver what has not reached the server, and what it refused. */
export function SyncBanner() {
	const user = useUser();
	const { entries } = useStore(outboxStore);
	const uploads = useUploads();
	const photos = uploads.filter(upload => !upload.failure?.isFinal);
	const refusedPhotos = uploads.filter(upload => upload.failure?.isFinal);
	const failure = useStore(connectionStore).failure ?? photos.find(upload => upload.failure)?.failure;
	return (
		<>
			{(failure || photos.length > 0) && (
				<Waiting failure={failure} steps={waitingEntries(entries, user)} photos={photos} />
			)}
			{refusedEntries(entries, user).map(entry => (
				<RefusedStep key={entry.event.id} {...entry} />
			))}
			{refusedPhotos.map(upload => (
				<RefusedPhoto key={upload.document.id} {...upload} />
			))}
		</>
	);
}
