import { isDraft } from "@docktally/rules/claimLedger";
import { claimedLoad } from "@docktally/rules/corrections";

/** What lists and totals read of a draft, worked out from its load. */
export const draftColumns = ({ number, corrections }, load) => ({
	cents: claimedLoad({ load, corrections }).detentionCentsTotal,
	customerId: load.customerId,
	customerReference: load.customerReference,
	searchText: [number, load.reference, load.customerReference, load.customer?.name].filter(Boolean).join(" "),
});

/** Keeps a draft in step with its load, whose late steps and billing can still change. */
export async function followLoad(tx, load) {
	if (!load.claim || !isDraft(load.claim)) return;
	const { claims } = tx.wholeCompany;
	const claim = await claims.find(load.claim.id, { raw: true });
	const columns = draftColumns(claim, load);
	if (Object.keys(columns).every(name => columns[name] === claim[name])) return;
	await claims.update({ ...columns, revision: claim.revision + 1 }, { id: claim.id });
}
