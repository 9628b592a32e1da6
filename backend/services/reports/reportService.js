// A stop counts once its price is settled, by its departure or by a cancellation that left detention on it.
const VISITS = `(
	SELECT *, detention_minutes + detention_cents > 0 AS detained FROM stops
	WHERE arrived_at >= $from AND arrived_at < $to
) visit`;
const SETTLED = "(departed_at IS NOT NULL OR detained)";

const VISIT_TOTALS = `count(*) AS visits, count(*) FILTER (WHERE detained) AS detained,
	round(extract(epoch FROM avg(departed_at - arrived_at)) / 60)::bigint AS "dwellMinutes",
	coalesce(sum(detention_minutes), 0)::bigint AS minutes, coalesce(sum(detention_cents), 0)::bigint AS cents`;

const named = (table, totals, order) =>
	`SELECT totals.*, name FROM (${totals}) totals LEFT JOIN ${table} USING (id) ORDER BY ${order} DESC, name, id`;

const REPORTS = {
	facilities: named(
		"facilities",
		`SELECT facility_id AS id, ${VISIT_TOTALS} FROM ${VISITS} WHERE ${SETTLED} GROUP BY 1`,
		"cents",
	),
	drivers: named(
		"users",
		// A subquery forces one index lookup per stop. A join is planned as a scan of all the company's loads.
		`SELECT (SELECT driver_id FROM loads WHERE loads.id = load_id) AS id, ${VISIT_TOTALS} FROM ${VISITS}
		WHERE ${SETTLED} GROUP BY 1`,
		"cents",
	),
	weeks: `SELECT date_trunc('week', arrived_at AT TIME ZONE make_interval(mins => $utcOffsetMinutes))::date AS id, ${VISIT_TOTALS}
		FROM ${VISITS} WHERE ${SETTLED} GROUP BY 1 ORDER BY 1 DESC`,
	customers: named(
		"customers",
		`SELECT customer_id AS id, count(*) AS "claimCount",
			sum(cents)::bigint AS "billedCents", sum(paid_cents)::bigint AS "paidCents",
			round(avg(greatest(0, extract(epoch FROM paid_at - sent_at))) FILTER (WHERE paid_at IS NOT NULL) / 86400)::integer AS "daysToPay"
		FROM claims WHERE status <> 'void' AND sent_at >= $from AND sent_at < $to GROUP BY 1`,
		'"billedCents"',
	),
};

/** A page of one of the reports. Its rows are totals, so a cursor is the number of rows before it. */
export async function pageOfReport(scope, name, { limit, cursor, ...period }) {
	const rows = await scope.select(`${REPORTS[name]} LIMIT $limit OFFSET $cursor`, {
		...period,
		cursor,
		limit: limit + 1,
	});
	return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(cursor + limit) : null };
}

export async function periodTotals(scope, period) {
	const [totals] = await scope.select(`SELECT ${VISIT_TOTALS} FROM ${VISITS} WHERE ${SETTLED}`, period);
	return totals;
}
