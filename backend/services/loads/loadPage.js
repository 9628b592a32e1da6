/**
 * Returns SQL that selects `columns` from one page of the loads matching `condition`, by `sortColumn` descending.
 * It selects one row beyond the limit, which shows that a next page exists.
 */
export const buildPageSql = ({ columns, condition = "true", sortColumn = "created_at" }) => `
	SELECT ${columns} FROM loads
	WHERE (${condition})
		AND ($status::text IS NULL OR status = $status)
		AND ($ids::uuid[] IS NULL OR id = ANY($ids))
		AND ($cursor::uuid IS NULL OR (${sortColumn}, id) < (SELECT ${sortColumn}, id FROM loads WHERE id = $cursor))
	ORDER BY ${sortColumn} DESC, id DESC LIMIT $limit + 1`;

/** Returns the bind parameters of `buildPageSql`. */
export const getPageParameters = ({ limit, status = null, ids = null, cursor = null }) => ({
	limit,
	status,
	ids,
	cursor,
});

/** Returns `{items, nextCursor}` as JSON text. Each item comes from PostgreSQL already serialised. */
export async function findLoadPageJson(scope, query, sortColumn) {
	const pageSql = buildPageSql({ columns: "loads::public.loads", sortColumn });
	const rows = await scope.select(
		`SELECT load_id AS id, load_json AS json FROM build_load_page_json(ARRAY(${pageSql}))`,
		getPageParameters(query),
	);
	const pageRows = rows.slice(0, query.limit);
	const nextCursor = rows.length > query.limit ? pageRows.at(-1).id : null;
	return `{"items":[${pageRows.map(row => row.json).join(",")}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
