/**
 * The SQL condition for a load that is ready to claim: closed, with detention, and with no claim beyond a draft.
 * `unclaimed_cents` is its draft's amount, or else its own, and is indexed with `closed_at`.
 */
export const CLAIMABLE = "loads.unclaimed_cents > 0";
