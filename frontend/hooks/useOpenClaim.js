import { useNavigation } from "@react-navigation/native";
import { api } from "../services/api";
import { useAction } from "./useAction";

const findOrDraft = async loadId =>
	(await api.get(`/loads/${loadId}`)).claim ?? api.post("/claims", { loadId });

/** `run(loadId)` opens a closed load's claim, and drafts it first if there is none. */
export function useOpenClaim() {
	const navigation = useNavigation();
	return useAction(findOrDraft, { onDone: claim => navigation.navigate("Claim", { claimId: claim.id }) });
}
