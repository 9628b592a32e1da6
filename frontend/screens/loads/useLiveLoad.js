import { useApi } from "../../hooks/useApi";
import { useLoadChanges } from "../../hooks/useLoadChanges";

/** A load with its record, fetched again whenever the server says that it changed. */
export function useLiveLoad(id) {
	const query = useApi(`/loads/${id}`, undefined, { gcTime: 0 });
	useLoadChanges(ids => (!ids || ids.includes(id)) && query.refetch());
	return query;
}
