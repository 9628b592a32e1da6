import { hasRequiredDocument, requiredDocumentType } from "./paperwork.js";

/** The stops that the truck reached and that lack their BOL or POD. */
export const stopsMissingPaperwork = ({ stops, documents }) =>
	stops.filter(stop => stop.arrivedAt && !hasRequiredDocument(stop, documents));

/**
 * The notification for paperwork that a dispatcher has asked for, or null once none is missing.
 * Server and phone both raise it under one `key`, so it shows once.
 */
export function paperworkRequest(load) {
	const stops = load.paperworkAskedAt ? stopsMissingPaperwork(load) : [];
	if (!stops.length) return null;
	const wanted = stops.map(stop => `the ${requiredDocumentType(stop)} from ${stop.facility.name}`);
	return {
		title: `Paperwork needed for ${load.reference}`,
		body: `Your dispatcher needs a photo of ${wanted.join(" and ")}.`,
		data: { key: `paperwork:${load.id}:${load.paperworkAskedAt}`, loadId: load.id },
	};
}
