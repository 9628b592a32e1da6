import { AGE_BANDS, UNPAID_STATUSES } from "@docktally/rules/claimLedger";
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

/** What is owed in each of the AGE_BANDS, as `{age, count, cents}`. */
export async function claimAgeing(scope) {
	const rows = await scope.select(
		`SELECT width_bucket(date_part('day', now() - sent_at), $2::float[]) - 1 AS band,
			count(*), sum(cents - paid_cents)::bigint AS cents
		FROM claims WHERE status = ANY($1) GROUP BY band`,
		[UNPAID_STATUSES, Object.values(AGE_BANDS).map(band => band.from)],
	);
	return Object.keys(AGE_BANDS).map((age, index) => {
		const { count = 0, cents = 0 } = rows.find(row => row.band === index) ?? {};
		return { age, count, cents };
	});
}
