import { isEditable, isOpen } from "./loadStatus.js";

export const BILLING_FIELDS = ["customerId", "customerReference", "contactName", "contactEmail"];

/** Who is billed for a load. Unlike its plan, this can change at any time and makes no new revision. */
export const billingOf = load =>
	Object.fromEntries(BILLING_FIELDS.map(field => [field, load[field] ?? null]));

/** Why billing that was edited from `billingWas` can't be saved, or null if it can. */
export function billingRefusal(load, billingWas) {
	const moved = billingWas && BILLING_FIELDS.some(field => (billingWas[field] ?? null) !== load[field]);
	return moved ? "Someone else changed who is billed while you were editing." : null;
}

/** Why an edit that set out from this `revision` and billing can't be saved, or null if it can. */
export function editRefusal(load, { revision = load.revision, billingWas }) {
	if (!isOpen(load)) return `This load is ${load.status}, so it can no longer be edited.`;
	if (!isEditable(load))
		return "The driver has arrived at the first stop, so this load can no longer be edited.";
	if (revision !== load.revision) return "Someone else changed this load while you were editing.";
	return billingRefusal(load, billingWas);
}
