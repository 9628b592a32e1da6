import { UNPAID_STATUSES } from "@docktally/rules/claimLedger";
import { DAY } from "@docktally/rules/units";
import { CLAIMABLE } from "./claimable.js";

const PAID_DAYS = 30;

/** `{unclaimed: {count, cents}, unpaid: {count, cents}, paid: {days, cents}}` */
export async function claimTotals(scope) {
	const [totals] = await scope.select(
		`SELECT
			(SELECT json_build_object('count', count(*), 'cents', coalesce(sum(unclaimed_cents), 0))
				FROM loads WHERE ${CLAIMABLE}) AS unclaimed,
			(SELECT json_build_object('count', count(*), 'cents', coalesce(sum(cents - paid_cents), 0))
				FROM claims WHERE status = ANY($1)) AS unpaid,
			(SELECT json_build_object('days', ${PAID_DAYS}, 'cents', coalesce(sum(cents), 0))
				FROM claim_entries WHERE kind = 'payment' AND at >= $2) AS paid`,
		[UNPAID_STATUSES, new Date(Date.now() - PAID_DAYS * DAY)],
	);
	return totals;
}
