import { useQueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import { usePages } from "../../../hooks/useApi";
import { useLoadChanges } from "../../../hooks/useLoadChanges";
import { api } from "../../../services/api";

// A longer list of ids makes a URL that a proxy may reject.
const MAX_IDS_PER_REQUEST = 100;

// Serial, so that a slow response never overwrites a later one.
const runSerially = pLimit(1);

/** Replaces the rows of `changedIds` with `matchingLoads`. A load older than the last loaded row is skipped. */
function mergeChanges(pages, changedIds, matchingLoads) {
	const loadsById = new Map(matchingLoads.map(load => [load.id, load]));
	const lastPage = pages.at(-1);
	const oldest = lastPage.nextCursor ? (lastPage.oldest ?? lastPage.items.at(-1).createdAt) : "";
	const kept = pages
		.flatMap(page => page.items)
		.flatMap(load => (changedIds.includes(load.id) ? (loadsById.get(load.id) ?? []) : load));
	const added = matchingLoads.filter(load => !kept.includes(load) && load.createdAt > oldest);
	const items = [...added, ...kept].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
	return pages.map((page, index) => ({ ...page, oldest, items: index ? [] : items }));
}

/** The loads that match `filter`. While the list is on screen, only the loads that change are fetched again. */
export function useLiveLoads(filter) {
	const queryClient = useQueryClient();
	const queryKey = ["/loads", filter, "pages"];
	const query = usePages("/loads", filter, { gcTime: 0, staleTime: Infinity, structuralSharing: false });

	function reloadFirstPage() {
		queryClient.setQueryData(
			queryKey,
			data => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
		);
		return query.refetch();
	}

	async function patchRows(ids) {
		const { items } = await api.get("/loads", { ...filter, ids: ids.join(), limit: ids.length });
		// An in-flight page request would restore the rows that were cached when it started.
		if (queryClient.isFetching({ queryKey })) await query.refetch({ cancelRefetch: false });
		// setQueryData would clear this flag, and with it the refetch that is due on focus.
		if (queryClient.getQueryState(queryKey)?.isInvalidated)
			return queryClient.invalidateQueries({ queryKey });
		queryClient.setQueryData(
			queryKey,
			data => data && { ...data, pages: mergeChanges(data.pages, ids, items) },
		);
	}

	useLoadChanges(ids => {
		if (!query.isEnabled) queryClient.invalidateQueries({ queryKey });
		else if (!ids || ids.length > MAX_IDS_PER_REQUEST) runSerially(reloadFirstPage);
		else runSerially(() => patchRows(ids).catch(reloadFirstPage));
	});
	return query;
}
