import { useQueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import { usePages } from "../../../hooks/useApi";
import { useLoadChanges } from "../../../hooks/useLoadChanges";
import { api } from "../../../services/api";

// More ids than this make an address that a proxy may refuse.
const MOST_CHANGES = 100;

// One change at a time, so that a slow answer never overwrites a later one.
const inTurn = pLimit(1);

/** The pages with `matching` in place of the `changedIds`. A load older than them all waits for its page. */
function withChanges(pages, changedIds, matching) {
	const shown = pages.flatMap(page => page.items);
	const fresh = new Map(matching.map(load => [load.id, load]));
	const last = pages.at(-1);
	const oldest = last.nextCursor ? (last.oldest ?? last.items.at(-1).createdAt) : "";
	const kept = shown.flatMap(load => (changedIds.includes(load.id) ? (fresh.get(load.id) ?? []) : load));
	const added = matching.filter(load => !kept.includes(load) && load.createdAt > oldest);
	const items = [...added, ...kept].sort(
		(one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
	);
	return pages.map((page, index) => ({ ...page, oldest, items: index ? [] : items }));
}

/** The loads that match a filter. When some change, only those are fetched again. */
export function useLiveLoads(filter) {
	const queries = useQueryClient();
	const queryKey = ["/loads", filter, "pages"];
	const query = usePages("/loads", filter, {
		gcTime: 0,
		refetchOnWindowFocus: false,
		structuralSharing: false,
	});

	function startOver() {
		queries.setQueryData(
			queryKey,
			data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
		);
		return query.refetch();
	}

	async function patch(ids) {
		const { items } = await api.get("/loads", { ...filter, ids: ids.join(), limit: ids.length });
		// A page that is on its way would put back the rows that it set out with.
		if (queries.isFetching({ queryKey })) await query.refetch({ cancelRefetch: false });
		queries.setQueryData(queryKey, data => data && { ...data, pages: withChanges(data.pages, ids, items) });
	}

	useLoadChanges(ids =>
		inTurn(() => (ids?.length <= MOST_CHANGES ? patch(ids).catch(startOver) : startOver())),
	);
	return query;
}
