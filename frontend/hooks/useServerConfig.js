import { useApi } from "./useApi";

/** The server's `{mapboxToken, mail}`. Mail is assumed to be available until the response arrives. */
export const useServerConfig = () =>
	useApi("/config", undefined, { staleTime: Infinity }).data ?? { mail: true };
