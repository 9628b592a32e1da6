import { useQueryClient } from "@tanstack/react-query";
import { api } from "../../services/api";

// Sending waits for the packet, which may be 20 photos behind other packets.
const TIMEOUT_MS = 120_000;

/** `post("send", values)` acts on the revision of the claim that is on screen, and shows the next one at once. */
export function useClaimPost({ id, revision }) {
	const queries = useQueryClient();
	const queryKey = [`/claims/${id}`];
	return async (action, values) => {
		try {
			const claim = await api.post(
				`/claims/${id}/${action}`,
				{ revision, ...values },
				{ timeout: TIMEOUT_MS },
			);
			queries.setQueriesData({ queryKey }, claim);
			return claim;
		} finally {
			queries.invalidateQueries({ queryKey });
		}
	};
}
