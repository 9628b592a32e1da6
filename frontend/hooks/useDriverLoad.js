import { useApi } from "./useApi";
import { useDriverLoads } from "./useDriverLoads";

/** One of the driver's loads: from the phone where it is kept there, and otherwise from the server. */
export function useDriverLoad(id) {
	const kept = useDriverLoads();
	const load = kept.data?.find(candidate => candidate.id === id);
	const fetched = useApi(`/loads/${id}`, undefined, { enabled: !load, gcTime: 0 });
	return load ? { ...kept, data: load } : fetched;
}
