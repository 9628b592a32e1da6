import { MOST_TRUCKS_BY_ID, mostUrgentFirst } from "@docktally/rules/board";
import { MINUTE, SECOND } from "@docktally/rules/units";
import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import { useEffect, useRef } from "react";
import { useApi } from "../../hooks/useApi";
import { useLoadChanges } from "../../hooks/useLoadChanges";
import { api } from "../../services/api";

const TRUCKS = "/board/trucks";
const SUMMARY_PAUSE_MS = 10 * SECOND;

// One read at a time, so that an older answer never lands on top of a newer one.
const inTurn = pLimit(1);
const fetchTrucks = ids => inTurn(async () => (await api.get(TRUCKS, { ids: ids?.join() })).items);

/** The trucks on site. After the first read, only the loads that change are fetched. */
function useTrucks(enabled) {
	const queries = useQueryClient();
	const query = useApi(TRUCKS, undefined, {
		enabled,
		queryFn: () => fetchTrucks(),
		// Sharing goes by position, so one new row would make a copy of every row below it.
		structuralSharing: false,
		refetchInterval: ({ state }) => Boolean(state.error) && SUMMARY_PAUSE_MS,
	});

	async function refresh(ids) {
		const changed = await fetchTrucks(ids);
		queries.setQueryData(
			[TRUCKS, undefined],
			trucks => trucks && mostUrgentFirst([...trucks.filter(({ id }) => !ids.includes(id)), ...changed]),
		);
	}

	useLoadChanges(ids => {
		if (!enabled) return;
		if (!ids || ids.length > MOST_TRUCKS_BY_ID || query.error) query.refetch();
		else refresh(ids).catch(() => query.refetch());
	});
	return query;
}

/** The money and the needs, read again after changes but with a pause between reads, however busy the fleet. */
function useSummary(enabled) {
	const query = useApi("/board", undefined, { enabled, refetchInterval: MINUTE });
	const waiting = useRef();
	useEffect(() => () => clearTimeout(waiting.current), []);

	function refresh() {
		waiting.current = undefined;
		query.refetch();
	}

	useLoadChanges(() => {
		const readAt = query.isFetching ? Date.now() : Math.max(query.dataUpdatedAt, query.errorUpdatedAt);
		if (enabled) waiting.current ??= setTimeout(refresh, readAt + SUMMARY_PAUSE_MS - Date.now());
	});
	return query;
}

/** The board, shaped like one query of `{trucks, money, needs, readAt}`. It rests while out of sight. */
export function useBoard() {
	const focused = useIsFocused();
	const trucks = useTrucks(focused);
	const summary = useSummary(focused);
	const readAt = Math.max(trucks.dataUpdatedAt, summary.dataUpdatedAt);
	return {
		data: trucks.data && summary.data && { ...summary.data, trucks: trucks.data, readAt },
		error: trucks.error ?? summary.error,
		refetch: () => Promise.all([trucks.refetch(), summary.refetch()]),
	};
}
