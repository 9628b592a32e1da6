/** A facility as the API shows it, here and in sql/loadJson.sql. */
export function facilityJson({ pastFences, searchText, ...facility }) {
	return { ...facility, fenceVersion: pastFences.length };
}
