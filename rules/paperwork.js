/** The document that a stop must end with. */
export const requiredDocumentType = stop => (stop.type === "pickup" ? "BOL" : "POD");

export const hasRequiredDocument = (stop, documents) =>
	documents.some(({ stopId, type }) => stopId === stop.id && type === requiredDocumentType(stop));
