import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { useAction } from "../../hooks/useAction";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { api } from "../../services/api";

export function GoButton({ label, screen, params }) {
	const navigation = useNavigation();
	return <Button label={label} onPress={() => navigation.navigate(screen, params)} />;
}

export function ReviewClaimButton({ loadId }) {
	const { run, busy } = useOpenClaim();
	return <Button label="Review claim" busy={busy} onPress={() => run(loadId)} />;
}

export function FollowUpButton({ claimId }) {
	const { run, busy } = useAction(() => api.post(`/claims/${claimId}/follow-up`), {
		success: "Follow-up sent",
	});
	return <Button label="Send follow-up" busy={busy} onPress={run} />;
}
