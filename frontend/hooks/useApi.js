import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { api } from "../services/api";

/** A GET, cached under `[path, params]`. */
export const useApi = (path, params, options) =>
	useQuery({
		queryKey: [path, params],
		queryFn: ({ signal }) => api.get(path, params, { signal }),
		...options,
	});

const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

/**
 * A paged list. `data` is every item fetched so far. A refetch costs one request per loaded page, so the
 * query is disabled while its screen is hidden, and refetches on focus if it is stale.
 */
export const usePages = (path, params, options) =>
	useInfiniteQuery({
		queryKey: [path, params, "pages"],
		queryFn: ({ pageParam, signal }) => api.get(path, { ...params, cursor: pageParam }, { signal }),
		initialPageParam: undefined,
		getNextPageParam: page => page.nextCursor,
		select: flattenPages,
		placeholderData: keepPreviousData,
		enabled: useIsFocused(),
		...options,
	});
