import { askForPaperwork, correctClaim, draftClaim } from "../services/claims/claimDrafts.js";
import { pageOfClaims, pageOfReadyLoads } from "../services/claims/claimLists.js";
import { moveClaim, undoPayment } from "../services/claims/claimMoves.js";
import { findClaim } from "../services/claims/claimReader.js";
import { followUpClaim, markClaimSent, sendClaim } from "../services/claims/claimSending.js";
import { claimAgeing, claimTotals } from "../services/claims/claimTotals.js";
import { findCompany, saveCompany } from "../services/claims/companyService.js";
import { LEDGER_HEADINGS, ledgerRows } from "../services/claims/ledgerExport.js";
import { packetOf } from "../services/packet/packetService.js";
import { sendCsv } from "./sendCsv.js";

export const company = ({ scope }) => findCompany(scope);
export const editCompany = ({ scope, body }) => saveCompany(scope, body);

export const list = ({ scope, query }) => pageOfClaims(scope, query);
export const ready = ({ scope, query }) => pageOfReadyLoads(scope, query);
export const totals = async ({ scope }) => ({
	...(await claimTotals(scope)),
	ageing: await claimAgeing(scope),
});
export const read = ({ scope, id }) => findClaim(scope, id);

export const draft = ({ scope, body }) => draftClaim(scope, body.loadId);
export const correct = ({ scope, id, body }) => correctClaim(scope, id, body);
export const askDriver = ({ scope, id, body }) => askForPaperwork(scope, id, body);
export const send = ({ scope, id, body }) => sendClaim(scope, id, body);
export const markSent = ({ scope, id, body }) => markClaimSent(scope, id, body);
export const followUp = ({ scope, id, body }) => followUpClaim(scope, id, body);
export const mark = ({ scope, id, body: { status, ...move } }) =>
	moveClaim(scope, id, { ...move, kind: status });
export const pay = ({ scope, id, body }) => moveClaim(scope, id, { ...body, kind: "payment" });
export const unpay = ({ scope, id, body }) => undoPayment(scope, id, body);

export const exportLedger = ({ scope, query, res }) =>
	sendCsv(res, "claims.csv", LEDGER_HEADINGS, ledgerRows(scope, query));

export async function pdf({ scope, id, res }) {
	const { filename, content } = await packetOf(scope, await findClaim(scope, id));
	res.attachment(filename).send(content);
}
