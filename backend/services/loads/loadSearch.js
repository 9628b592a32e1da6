import { Op } from "sequelize";
import { containing } from "../../models/scope.js";
import { plainWords } from "../geocode/addressKey.js";
import { pageOfLoads } from "./loadReader.js";

// Given the ids themselves, PostgreSQL knows a busy driver or customer from a rare one and plans to suit.
// Words that match more records than this are common anyway.
const MOST_IDS = 200;

const NAMED_ON_A_LOAD = Object.entries({
	driver: { find: "SELECT id FROM users WHERE name ILIKE $pattern", match: among => `driver_id ${among}` },
	customer: {
		find: "SELECT id FROM customers WHERE name ILIKE $pattern",
		match: among => `customer_id ${among}`,
	},
	facility: {
		// An imported list of stores that no load goes to must not pass for a common word.
		find: `SELECT id FROM facilities WHERE search_text LIKE $place
			AND (SELECT true FROM stops WHERE facility_id = facilities.id ORDER BY departed_at LIMIT 1)`,
		match: among => `id IN (SELECT load_id FROM stops WHERE facility_id ${among})`,
	},
});

const FIND_NAMED = `SELECT ${NAMED_ON_A_LOAD.map(([kind, { find }]) => `ARRAY(${find} LIMIT ${MOST_IDS}) AS ${kind}`)}`;

const newest = match => `(
	SELECT id FROM loads WHERE (${match})
		AND ($status::text IS NULL OR status = $status) AND ($ids::uuid[] IS NULL OR id = ANY($ids))
		AND ($cursor::uuid IS NULL OR (created_at, id) < (SELECT created_at, id FROM loads WHERE id = $cursor))
	ORDER BY created_at DESC, id DESC LIMIT $limit + 1
)`;

// Each way of matching has its own best plan, which one OR over them all would lose. So each finds its own page.
async function candidateIds(scope, { q, limit, status = null, ids = null, cursor = null }) {
	// A bare number is a load's, and would be lost among street numbers and ZIP codes.
	const words = /\p{L}/u.test(q) && plainWords(q).join(" ");
	const sought = { pattern: containing(q)[Op.iLike], place: words ? `%${words}%` : null };
	const [found] = await scope.wholeCompany.select(FIND_NAMED, sought);
	const matches = NAMED_ON_A_LOAD.filter(([kind]) => found[kind].length).map(([kind, { find, match }]) =>
		match(found[kind].length < MOST_IDS ? `= ANY($${kind})` : `IN (${find})`),
	);
	const sql = ["reference ILIKE $pattern OR customer_reference ILIKE $pattern", ...matches]
		.map(newest)
		.join(" UNION ");
	const rows = await scope.select(sql, { ...found, ...sought, status, ids, cursor, limit });
	return rows.map(row => row.id);
}

/** A page of loads as JSON text. `q` is sought in the reference, broker's number, driver, customer and facilities. */
export async function searchLoads(scope, query) {
	const { status, q, ids } = query;
	const where = q
		? { id: await candidateIds(scope, query) }
		: { ...(status && { status }), ...(ids && { id: ids }) };
	return pageOfLoads(scope, query, { where });
}
