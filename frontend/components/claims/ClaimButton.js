import { isOpen } from "@docktally/rules/loadStatus";
import { useOpenClaim } from "../../hooks/useOpenClaim";
import { Button } from "../Button";

function faceFor({ claim, detentionCentsTotal }) {
	if (claim) return { label: `Open claim ${claim.number}` };
	return detentionCentsTotal ? { label: "Start claim", kind: "primary" } : { label: "Correct and claim" };
}

/** Starts or opens a closed load's claim. An open load has no button. */
export function ClaimButton({ load, ...button }) {
	const { run, busy } = useOpenClaim();
	if (isOpen(load)) return null;
	return (
		<Button icon="receipt-outline" {...faceFor(load)} busy={busy} onPress={() => run(load.id)} {...button} />
	);
}
