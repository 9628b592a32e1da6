import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { useOpenClaim } from "../../hooks/useOpenClaim";

export function GoButton({ label, screen, params }) {
	const navigation = useNavigation();
	return <Button label={label} onPress={() => navigation.navigate(screen, params)} />;
}

export function ReviewClaimButton({ loadId }) {
	const { run, busy } = useOpenClaim();
	return <Button label="Review claim" busy={busy} onPress={() => run(loadId)} />;
}
