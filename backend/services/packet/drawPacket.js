import { buffer } from "node:stream/consumers";
import { claimedLoad } from "@docktally/rules/corrections";
import { loadNumber } from "./claimWording.js";
import { newDocument, numberPages } from "./pageLayout.js";
import { drawPhotos, drawRecord } from "./recordPages.js";
import { drawSummary } from "./summaryPage.js";

/** The PDF of a claim dated `at`, with its load's `photos` in the order of its documents. */
export function drawPacket({ claim, contact, photos, at }) {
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
