import { MAX } from "./limits.js";

/** Why a load with these documents can take no other, or null if it can. */
export const documentRefusal = documents =>
	documents.length < MAX.documentsPerLoad
		? null
		: `A load holds at most ${MAX.documentsPerLoad} documents. Withdraw one to add another.`;
