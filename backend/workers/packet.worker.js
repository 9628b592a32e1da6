import { buffer } from "node:stream/consumers";
import { claimedLoad } from "@docktally/rules/corrections";
import { loadNumber } from "../services/packet/claimWording.js";
import { newDocument, numberPages } from "../services/packet/pageLayout.js";
import { drawPhotos, drawRecord } from "../services/packet/recordPages.js";
import { drawSummary } from "../services/packet/summaryPage.js";

/** The PDF of a claim dated `at`, with its load's `photos` in the order of its documents. */
export default function drawPacket({ claim, contact, photos, at }) {
	const name = `Detention claim ${claim.number}, load ${loadNumber(claim.load)}`;
	const doc = newDocument({ Title: name, Author: claim.company.name, Creator: "Docktally" });
	const packet = { claim, load: claimedLoad(claim), contact, photos, at };
	drawSummary(doc, packet);
	drawRecord(doc, packet);
	drawPhotos(doc, packet);
	numberPages(doc, name);
	doc.end();
	return buffer(doc);
}
