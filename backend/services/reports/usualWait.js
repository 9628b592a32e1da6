// Fewer visits say more about one bad day than about the place, and older ones about how it used to be run.
const VISITS = { fewest: 5, most: 50 };

/** The median stay of a facility's latest visits, by any of the company's trucks: `{visits, detained, minutes}`. */
export async function usualWait(scope, facilityId) {
	await scope.facilities.find(facilityId, { attributes: ["id"] });
	const [wait] = await scope.wholeCompany.select(
		`SELECT count(*) AS visits, count(*) FILTER (WHERE detained) AS detained,
			round(percentile_cont(0.5) WITHIN GROUP (ORDER BY minutes)) AS minutes
		FROM (
			SELECT extract(epoch FROM departed_at - arrived_at) / 60 AS minutes,
				detention_minutes + detention_cents > 0 AS detained
			FROM stops WHERE facility_id = $1 AND departed_at IS NOT NULL ORDER BY departed_at DESC LIMIT $2
		) latest`,
		[facilityId, VISITS.most],
	);
	return { ...wait, minutes: wait.visits < VISITS.fewest ? null : wait.minutes };
}
