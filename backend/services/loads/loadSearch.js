import { Op } from "sequelize";
import { containing } from "../../models/scope.js";
import { plainWords } from "../geocode/addressKey.js";
import { buildPageSql, findLoadPageJson, getPageParameters } from "./loadPage.js";

// Up to this many matching ids are bound as values, so the planner can estimate their selectivity.
const MAX_BOUND_IDS = 200;

const REFERENCE_CONDITION = "reference ILIKE $pattern OR customer_reference ILIKE $pattern";

const SEARCHED_RELATIONS = [
	{
		name: "driver",
		idSql: "SELECT id FROM users WHERE name ILIKE $pattern",
		buildCondition: idTest => `driver_id ${idTest}`,
	},
	{
		name: "customer",
		idSql: "SELECT id FROM customers WHERE name ILIKE $pattern",
		buildCondition: idTest => `customer_id ${idTest}`,
	},
	{
		name: "facility",
		// Facilities with no stops are excluded, so an imported store list does not count toward MAX_BOUND_IDS.
		idSql: `SELECT id FROM facilities WHERE search_text LIKE $facilityPattern
			AND (SELECT true FROM stops WHERE facility_id = facilities.id ORDER BY departed_at LIMIT 1)`,
		buildCondition: idTest => `id IN (SELECT load_id FROM stops WHERE facility_id ${idTest})`,
	},
];

const RELATED_ID_COLUMNS = SEARCHED_RELATIONS.map(
	({ name, idSql }) => `ARRAY(${idSql} LIMIT ${MAX_BOUND_IDS}) AS ${name}`,
).join(", ");

function buildPatterns(searchText) {
	// Digits alone mean a reference. They would also match street numbers and ZIP codes.
	const facilityText = /\p{L}/u.test(searchText) && plainWords(searchText).join(" ");
	return {
		pattern: containing(searchText)[Op.iLike],
		facilityPattern: facilityText ? `%${facilityText}%` : null,
	};
}

// Each condition gets its own page query, because one OR over all of them cannot use their separate indexes.
async function findCandidateIds(scope, query) {
	const patterns = buildPatterns(query.q);
	const [relatedIds] = await scope.wholeCompany.select(`SELECT ${RELATED_ID_COLUMNS}`, patterns);

	const conditions = [REFERENCE_CONDITION];
	for (const { name, idSql, buildCondition } of SEARCHED_RELATIONS) {
		const idCount = relatedIds[name].length;
		if (idCount === 0) continue;
		conditions.push(buildCondition(idCount < MAX_BOUND_IDS ? `= ANY($${name})` : `IN (${idSql})`));
	}

	const sql = conditions.map(condition => `(${buildPageSql({ columns: "id", condition })})`).join(" UNION ");
	const rows = await scope.select(sql, { ...relatedIds, ...patterns, ...getPageParameters(query) });
	return rows.map(row => row.id);
}

/** Returns a page of loads as JSON text. `query.q` matches references, drivers, customers and facilities. */
export async function searchLoads(scope, query) {
	const ids = query.q ? await findCandidateIds(scope, query) : query.ids;
	return findLoadPageJson(scope, { ...query, ids });
}
