import { balanceCents, CLAIM_STATUS_LABELS, daysUnpaid, owedCents } from "@docktally/rules/claimLedger";
import { MINUTE, toIso, toMs } from "@docktally/rules/units";
import { pageOfClaims } from "./claimLists.js";

const BATCH_SIZE = 500;

const dollars = cents => (cents / 100).toFixed(2);

const COLUMNS = {
	Claim: claim => claim.number,
	Status: claim => CLAIM_STATUS_LABELS[claim.status],
	Customer: claim => claim.customer.name,
	Load: claim => claim.load.reference,
	"Customer's load number": claim => claim.customerReference,
	Drafted: (claim, date) => date(claim.createdAt),
	Sent: (claim, date) => date(claim.sentAt),
	"Paid in full": (claim, date) => date(claim.paidAt),
	"Days unpaid": claim => daysUnpaid(claim, Date.now()),
	Amount: claim => dollars(claim.cents),
	Paid: claim => dollars(claim.paidCents),
	"Written off": claim => dollars(claim.status === "writtenOff" ? balanceCents(claim) : 0),
	Owed: claim => dollars(owedCents(claim)),
};

export const LEDGER_HEADINGS = Object.keys(COLUMNS);

/** The claims that match a filter, as batches of CSV rows. */
export async function* ledgerRows(scope, { utcOffsetMinutes, ...filter }) {
	const date = time => time && toIso(toMs(time) + utcOffsetMinutes * MINUTE).slice(0, 10);
	let page = {};
	do {
		page = await pageOfClaims(scope, { ...filter, limit: BATCH_SIZE, cursor: page.nextCursor });
		yield page.items.map(claim => Object.values(COLUMNS).map(cell => cell(claim, date)));
	} while (page.nextCursor);
}
